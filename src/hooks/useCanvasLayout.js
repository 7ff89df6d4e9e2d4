/** The Canvas's layout for the current window and the user's drawing hand. */
import { useMemo } from 'react';
import { getCanvasLayout } from '../components/canvas/getCanvasLayout';
import { useScreenLayout } from './useScreenLayout';
import { useSetting } from './useSetting';

export function useCanvasLayout() {
  const { width, height, isWide } = useScreenLayout();
  const [isLeftHanded] = useSetting('leftHanded');
  return useMemo(
    () => ({ ...getCanvasLayout({ width, height, isWide }), isLeftHanded }),
    [width, height, isWide, isLeftHanded],
  );
}
