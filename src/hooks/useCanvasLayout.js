/** The Canvas's layout for the current window and the user's drawing hand. */
import { useMemo } from 'react';
import { getCanvasLayout } from '../components/canvas/getCanvasLayout';
import { useScreenLayout } from './useScreenLayout';
import { useSetting } from './useSetting';
import { useFingerDrawing } from './useStylus';

export function useCanvasLayout() {
  const { width, height, isWide } = useScreenLayout();
  const [isLeftHanded] = useSetting('leftHanded');
  const hasFingerSwitch = !useFingerDrawing().isAutomatic;
  return useMemo(
    () => ({ ...getCanvasLayout({ width, height, isWide, hasFingerSwitch }), isLeftHanded }),
    [width, height, isWide, hasFingerSwitch, isLeftHanded],
  );
}
