/**
 * Thumbnails at each drawing's `thumbnailPath`. The page that a thumbnail shows is recorded in the
 * name of an empty key file, so one directory listing at startup tells which ones are current.
 */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { THUMBNAIL_DIRECTORY_PATH, getThumbnailPath } from '../../drawing/createDrawing';
import { writeFileAtomically } from '../atomicFiles';
import { tryCacheUpdate } from '../tryCacheUpdate';
import { formatEntryName, getPageKey, parseEntryName } from './imageKeys';
import { isCompleteThumbnail } from './thumbnailFormat';

const KEY_DIRECTORY_PATH = 'index/thumbnails';

function getKeyPath(drawingId, pageKey) {
  return `${KEY_DIRECTORY_PATH}/${formatEntryName(drawingId, pageKey)}`;
}

export function createThumbnailCache(documents) {
  const mutex = new Mutex();
  const pageKeys = new Map();
  const { setState, subscribe } = createStore(() => ({ changedDrawingId: null }));

  function isCurrent(summary) {
    return pageKeys.get(summary.id) === getPageKey(summary);
  }

  // A key is removed before its image changes and written after, so a kill leaves no stale key.
  async function removeKey(drawingId) {
    if (!pageKeys.has(drawingId)) return;
    await documents.removeFile(getKeyPath(drawingId, pageKeys.get(drawingId)));
    pageKeys.delete(drawingId);
  }

  function updateFiles(operation) {
    return tryCacheUpdate(() => mutex.runExclusive(operation));
  }

  return {
    subscribe,

    loadKeys: () =>
      updateFiles(async () => {
        for (const fileName of await documents.listFileNames(KEY_DIRECTORY_PATH)) {
          const { drawingId, key } = parseEntryName(fileName);
          pageKeys.set(drawingId, key);
        }
      }),

    getUri(summary) {
      if (!isCurrent(summary)) return null;
      return documents.getFileUri(getThumbnailPath(summary.id), getPageKey(summary));
    },

    /** Resolves to null when the file is stale, missing, unreadable or incomplete. */
    readBytes: (summary) =>
      mutex.runExclusive(async () => {
        if (!isCurrent(summary)) return null;
        const bytes = await documents.readBytes(getThumbnailPath(summary.id)).catch(() => null);
        return bytes && isCompleteThumbnail(bytes) ? bytes : null;
      }),

    writeBytes: (summary, bytes) =>
      updateFiles(async () => {
        await removeKey(summary.id);
        await writeFileAtomically(documents, getThumbnailPath(summary.id), bytes);
        await documents.writeFile(getKeyPath(summary.id, getPageKey(summary)), '');
        pageKeys.set(summary.id, getPageKey(summary));
        setState({ changedDrawingId: summary.id });
      }),

    removeThumbnails: (matchesDrawingId) =>
      updateFiles(async () => {
        for (const drawingId of [...pageKeys.keys()].filter(matchesDrawingId)) {
          await removeKey(drawingId);
          setState({ changedDrawingId: drawingId });
        }
        // An interrupted write leaves an image or a temporary file that has no key.
        for (const fileName of await documents.listFileNames(THUMBNAIL_DIRECTORY_PATH)) {
          const [drawingId] = fileName.split('.');
          if (matchesDrawingId(drawingId)) {
            await documents.removeFile(`${THUMBNAIL_DIRECTORY_PATH}/${fileName}`);
          }
        }
      }),
  };
}
