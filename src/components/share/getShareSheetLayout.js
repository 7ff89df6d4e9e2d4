/** Sizes the Share sheet's preview so that every button shows without scrolling. */
import { SIZE, getContentWidth } from '../../theme';

/** The sheet's handle, title and margins. */
const FRAME_HEIGHT = 122;
const DRAWING_CONTROLS_HEIGHT = 254;
const GRID_CONTROLS_HEIGHT = 118;
const MIN_PREVIEW_HEIGHT = 160;
const PREVIEW_COLUMN_WIDTH = 210;

/** Takes `useScreenLayout()`. A phone in landscape gets the preview beside the controls. */
export function getShareSheetLayout({ width, height, isWide }, isDrawing) {
  const bodyHeight = height - FRAME_HEIGHT;
  const freeHeight = bodyHeight - (isDrawing ? DRAWING_CONTROLS_HEIGHT : GRID_CONTROLS_HEIGHT);
  if (isWide && freeHeight < PREVIEW_COLUMN_WIDTH) {
    return { hasColumns: true, previewSize: { width: PREVIEW_COLUMN_WIDTH, height: bodyHeight } };
  }
  const contentWidth = getContentWidth(width, SIZE.sheetMaxWidth);
  const previewHeight = Math.max(MIN_PREVIEW_HEIGHT, Math.min(freeHeight, contentWidth));
  return { hasColumns: false, previewSize: { width: contentWidth, height: previewHeight } };
}
