/** Sizes Result's page so that it is as large as fits beside or above the controls. */
import { SIZE, SPACING } from '../../theme';

export const COLUMN_GAP = SPACING.section;
/** The title bar and the bottom padding. */
const FRAME_HEIGHT = 92;
/** The title field and two rows of buttons. */
const CONTROLS_HEIGHT = 216;
const SIDE_COLUMN_WIDTH = 320;
const MIN_PAGE_SIZE = 200;

/** Takes `useScreenLayout()`. Returns `{ pageSize, controlsWidth }` in points. */
export function getResultLayout({ width, height, isWide }) {
  const contentWidth = Math.min(width, SIZE.wideContentMaxWidth) - 2 * SIZE.screenPadding;
  const freeHeight = height - FRAME_HEIGHT - (isWide ? 0 : CONTROLS_HEIGHT);
  const maxPageSize = Math.max(freeHeight, MIN_PAGE_SIZE);
  if (isWide) {
    const controlsWidth = Math.min(SIDE_COLUMN_WIDTH, contentWidth / 2);
    const pageSize = Math.min(contentWidth - controlsWidth - COLUMN_GAP, maxPageSize);
    return { pageSize, controlsWidth };
  }
  const pageSize = Math.min(contentWidth, maxPageSize);
  return { pageSize, controlsWidth: Math.min(contentWidth, Math.max(pageSize, SIDE_COLUMN_WIDTH)) };
}
