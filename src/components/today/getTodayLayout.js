/** Sizes Today's card so that its "Draw" button is visible without scrolling. */
import { SIZE, SPACING, getContentWidth } from '../../theme';

export const CARD_PADDING = SPACING.md;
export const CARD_ACCENT_WIDTH = SPACING.xs;

const CARD_FRAME_WIDTH = 2 * CARD_PADDING + CARD_ACCENT_WIDTH + 1;
const WIDE_CARD_FRACTION = 0.58;
const MAX_PORTRAIT_WIDTH = 680;
const MIN_SIDE_COLUMN_WIDTH = 280;
const MIN_PAGE_SIZE = 120;
// The header, the card's padding and its footer.
const RESERVED_HEIGHT = 180;
const LARGE_TEXT_RESERVED_HEIGHT = 340;

/** The paper is `paperWidth` by `pageSize`: wider than the square page on a short screen. */
export function getTodayLayout({ width, height, isWide, isTablet, hasLargeText }) {
  const maxWidth = isWide ? SIZE.wideContentMaxWidth : MAX_PORTRAIT_WIDTH;
  const contentWidth = getContentWidth(width, maxWidth);
  const cardWidth = isWide
    ? Math.min(contentWidth * WIDE_CARD_FRACTION, contentWidth - MIN_SIDE_COLUMN_WIDTH, height)
    : contentWidth;
  const paperWidth = Math.floor(cardWidth - CARD_FRAME_WIDTH);
  const availableHeight = height - (hasLargeText ? LARGE_TEXT_RESERVED_HEIGHT : RESERVED_HEIGHT);
  const pageSize = Math.min(paperWidth, Math.max(availableHeight, MIN_PAGE_SIZE));
  return { maxWidth, paperWidth, pageSize, hasRecentDays: isWide && isTablet && !hasLargeText };
}
