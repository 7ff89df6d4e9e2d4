/** Fits the Unlock screen to its window. */
import { SIZE } from '../../theme';
import { BENEFITS } from './benefits';

const MIN_TABLET_SIDE = 600;
/** Below this height a fixed purchase panel would cover most of the benefits. */
const MIN_FIXED_PANEL_HEIGHT = 500;

function getTileColumnCount({ isWide, hasLargeText }, isTablet) {
  if (hasLargeText) return isTablet || isWide ? 2 : 1;
  return isWide ? BENEFITS.length : 3;
}

/** `screenLayout` is the result of `useScreenLayout`. `tileWidth` is undefined for a list of rows. */
export function getUnlockLayout(screenLayout) {
  const { width, height, hasLargeText } = screenLayout;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const maxWidth = isTablet && !hasLargeText ? SIZE.wideContentMaxWidth : SIZE.contentMaxWidth;
  const columnCount = getTileColumnCount(screenLayout, isTablet);
  const contentWidth = Math.min(width, maxWidth) - 2 * SIZE.screenPadding;
  const tileWidth = Math.floor((contentWidth - (columnCount - 1) * SIZE.cardGap) / columnCount);
  return {
    maxWidth,
    isTablet,
    tileWidth: isTablet || hasLargeText ? tileWidth : undefined,
    hasFixedPanel: !hasLargeText && height >= MIN_FIXED_PANEL_HEIGHT,
  };
}
