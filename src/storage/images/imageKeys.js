/** The keys that tell whether a cached image is current, and the file names that hold them. */
import { getBlotKey } from '../../drawing/getBlotKey';

/** Increment when a release changes the pixels of a brush or a blot. */
const RENDERER_VERSION = 1;
const NAME_SEPARATOR = '_';

export function getStrokeLayerKey({ strokesKey }) {
  return `v${RENDERER_VERSION}-${strokesKey}`;
}

/** Covers all that shows on the page, so a new title or sync state leaves the key unchanged. */
export function getPageKey(summary) {
  return `${getStrokeLayerKey(summary)}-${getBlotKey(summary)}`;
}

export function formatEntryName(drawingId, key) {
  return `${drawingId}${NAME_SEPARATOR}${key}`;
}

export function parseEntryName(entryName) {
  const [drawingId, key] = entryName.split(NAME_SEPARATOR);
  return { drawingId, key };
}
