/** Fits the Unlock screen to its window. */
import { SIZE, getContentWidth } from '../../theme';
import { BENEFITS } from './benefits';

/** Below this height a fixed purchase panel would cover most of the benefits. */
const MIN_FIXED_PANEL_HEIGHT = 500;

function getTileColumnCount({ isWide, isTablet, hasLargeText }) {
  if (hasLargeText) return isTablet || isWide ? 2 : 1;
  return isWide ? BENEFITS.length : 3;
}

/** `screenLayout` is the result of `useScreenLayout`. `tileWidth` is undefined for a list of rows. */
export function getUnlockLayout(screenLayout) {
  const { width, height, isWide, isTablet, hasLargeText } = screenLayout;
  const maxWidth =
    (isTablet || isWide) && !hasLargeText ? SIZE.wideContentMaxWidth : SIZE.contentMaxWidth;
  const columnCount = getTileColumnCount(screenLayout);
  const contentWidth = getContentWidth(width, maxWidth);
  const tileWidth = Math.floor((contentWidth - (columnCount - 1) * SIZE.cardGap) / columnCount);
  const hasFixedPanel = !hasLargeText && height >= MIN_FIXED_PANEL_HEIGHT;
  return {
    maxWidth,
    isTablet,
    tileWidth: isTablet || hasLargeText ? tileWidth : undefined,
    hasFixedPanel,
    hasColumns: isWide && !hasLargeText && !hasFixedPanel,
  };
}
