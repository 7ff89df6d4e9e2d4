/** Sizes Result's page so that it is as large as fits beside or above the controls. */
import { SIZE, SPACING, getContentWidth } from '../../theme';

export const COLUMN_GAP = SPACING.section;
/** The title bar and the bottom padding. */
const FRAME_HEIGHT = 92;
/** The title field and two rows of buttons. */
const CONTROLS_HEIGHT = 216;
/** The original blot's card and its gap. */
const BLOT_CARD_HEIGHT = 98;
const SIDE_COLUMN_WIDTH = 320;
const MIN_PAGE_SIZE = 200;

/** Takes `useScreenLayout()`. Sizes are in dp. The blot's card shows where there is room. */
export function getResultLayout({ width, height, isWide, hasLargeText }) {
  const contentWidth = getContentWidth(width, SIZE.wideContentMaxWidth);
  const freeHeight = height - FRAME_HEIGHT - (isWide ? 0 : CONTROLS_HEIGHT);
  const maxPageSize = Math.max(freeHeight, MIN_PAGE_SIZE);
  if (isWide) {
    const controlsWidth = Math.min(SIDE_COLUMN_WIDTH, contentWidth / 2);
    const pageSize = Math.min(contentWidth - controlsWidth - COLUMN_GAP, maxPageSize);
    const hasBlotCard = !hasLargeText && freeHeight - CONTROLS_HEIGHT >= BLOT_CARD_HEIGHT;
    return { pageSize, controlsWidth, hasBlotCard };
  }
  const pageSize = Math.min(contentWidth, maxPageSize);
  const controlsWidth = Math.min(contentWidth, Math.max(pageSize, SIDE_COLUMN_WIDTH));
  const hasBlotCard = !hasLargeText && freeHeight - pageSize >= BLOT_CARD_HEIGHT;
  return { pageSize, controlsWidth, hasBlotCard };
}
