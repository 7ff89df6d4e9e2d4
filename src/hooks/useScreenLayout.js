/** The space that a screen has inside the safe area. */
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_FONT_SCALE = 1.3;

export function useScreenLayout() {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  return {
    width,
    height,
    isWide: width > height && width >= MIN_TWO_COLUMN_WIDTH,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isNarrow: width < MIN_REGULAR_WIDTH,
    hasLargeText: windowSize.fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
