/** The drawing that Result shows, which sync can change or delete while the screen is open. */
import { getDrawingFileName } from '../drawing/drawingFormat';
import { useDrawingSummaries, useUnreadableFiles } from './useDrawingSummaries';

/** `summary` is undefined once the drawing is gone; `errorCode` is set if its file was refused. */
export function useResultDrawing(drawingId) {
  const summary = useDrawingSummaries().find(({ id }) => id === drawingId);
  const fileName = getDrawingFileName(drawingId);
  const unreadableFile = useUnreadableFiles().find((file) => file.fileName === fileName);
  return { summary, errorCode: unreadableFile?.errorCode };
}
