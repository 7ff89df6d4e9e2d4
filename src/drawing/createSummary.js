/** Reduces a drawing to what lists and sync need, so that neither reads strokes. */
import { getStrokesKey } from './getStrokesKey';
import { getHeadRevisionId } from './revisions';

export function createSummary(drawing) {
  const { strokes, revisionIds, ...fields } = drawing;
  return {
    ...fields,
    strokeCount: strokes.length,
    strokesKey: getStrokesKey(strokes),
    rootRevisionId: revisionIds[0],
    headRevisionId: getHeadRevisionId(drawing),
  };
}
