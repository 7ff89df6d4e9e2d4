/** Builds a drawing that has no strokes and is not stored yet. */
import { getDayKey } from '../calendar/getDayKey';
import { FORMAT_VERSION } from './constants';

/** How a blot starts on a new page. A black pen and a white pen both show on this ink. */
export const DEFAULT_BLOT_SETTINGS = {
  rotationDeg: 0,
  flipH: false,
  flipV: false,
  blotStyle: { colour: '#2f4f9e', opacity: 0.85, mode: 'filled' },
  blotLayer: 'below',
};

export const THUMBNAIL_DIRECTORY_PATH = 'thumbnails';

/** Returns the path relative to the documents directory, whose absolute path can change. */
export function getThumbnailPath(drawingId) {
  return `${THUMBNAIL_DIRECTORY_PATH}/${drawingId}.jpg`;
}

/** `blot` is `{ blotNumber }` or `{ randomSeed }`; `creationDate` is a Date. */
export function createDrawing({ id, blot, creationDate }) {
  return {
    formatVersion: FORMAT_VERSION,
    id,
    blotKind: blot.randomSeed ? 'random' : 'daily',
    blotNumber: blot.blotNumber ?? null,
    randomSeed: blot.randomSeed ?? null,
    dayKey: getDayKey(creationDate),
    title: '',
    ...DEFAULT_BLOT_SETTINGS,
    strokes: [],
    thumbnailPath: getThumbnailPath(id),
    createdAt: creationDate.toISOString(),
    updatedAt: creationDate.toISOString(),
    deleted: false,
    syncState: 'local',
    revisionIds: [],
  };
}
