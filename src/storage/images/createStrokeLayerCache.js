/** Rendered stroke layers in the cache directory: one file a drawing, named by its strokes. */
import { Mutex } from 'async-mutex';
import { copyImage } from '../../rendering/renderImage';
import { writeFileAtomically } from '../atomicFiles';
import { tryCacheUpdate } from '../tryCacheUpdate';
import { formatEntryName, getStrokeLayerKey, parseEntryName } from './imageKeys';
import { decodeStrokeLayer, encodeStrokeLayer } from './strokeLayerFormat';

const DIRECTORY_PATH = 'stroke-layers';
const MAX_BYTE_COUNT = 100_000_000;
/** Eviction frees more than one file needs, so that the next writes skip the directory scan. */
const EVICTION_TARGET_BYTE_COUNT = 90_000_000;

function getLayerPath(summary) {
  return `${DIRECTORY_PATH}/${formatEntryName(summary.id, getStrokeLayerKey(summary))}`;
}

export function createStrokeLayerCache(cacheDirectory) {
  const mutex = new Mutex();
  // An upper bound: it is exact after a scan, and removals do not lower it.
  let storedByteCount = Infinity;
  // The Canvas, Result and the exports read one drawing in turn, so its layer stays decoded.
  let recentLayer = null;

  function setRecentLayer(layer) {
    recentLayer?.image.dispose();
    recentLayer = layer;
  }

  /** Takes ownership of `image`. */
  function cacheDecodedLayer(summary, image) {
    setRecentLayer({ drawingId: summary.id, path: getLayerPath(summary), image });
  }

  async function removeFiles(matchesDrawingId) {
    for (const fileName of await cacheDirectory.listFileNames(DIRECTORY_PATH)) {
      if (matchesDrawingId(parseEntryName(fileName).drawingId)) {
        await cacheDirectory.removeFile(`${DIRECTORY_PATH}/${fileName}`);
      }
    }
  }

  /** Removes the oldest files until `byteCount` more bytes fit. */
  async function reserveBytes(byteCount) {
    storedByteCount += byteCount;
    if (storedByteCount <= MAX_BYTE_COUNT) return;
    const files = await cacheDirectory.listFiles(DIRECTORY_PATH);
    files.sort((first, second) => first.modifiedAt - second.modifiedAt);
    storedByteCount = files.reduce((total, file) => total + file.byteCount, byteCount);
    for (const file of files) {
      if (storedByteCount <= EVICTION_TARGET_BYTE_COUNT) break;
      await cacheDirectory.removeFile(`${DIRECTORY_PATH}/${file.fileName}`);
      storedByteCount -= file.byteCount;
    }
  }

  function updateFiles(operation) {
    return tryCacheUpdate(() => mutex.runExclusive(operation));
  }

  return {
    /** Returns an image that the caller disposes, or null. */
    async readLayer(summary) {
      const path = getLayerPath(summary);
      if (recentLayer?.path !== path) {
        const bytes = await cacheDirectory.readBytes(path).catch(() => null);
        const image = bytes && decodeStrokeLayer(bytes);
        if (!image) return null;
        cacheDecodedLayer(summary, image);
      }
      return copyImage(recentLayer.image);
    },

    /** Reads `image` before it returns, so the caller may dispose of it without waiting. */
    async writeLayer(summary, image) {
      if (recentLayer?.path === getLayerPath(summary)) return;
      cacheDecodedLayer(summary, copyImage(image));
      // Another drawing's layer can replace the one in memory while this one is being encoded.
      const imageCopy = copyImage(image);
      await updateFiles(async () => {
        const bytes = await encodeStrokeLayer(imageCopy).finally(() => imageCopy.dispose());
        await removeFiles((drawingId) => drawingId === summary.id);
        await reserveBytes(bytes.length);
        await writeFileAtomically(cacheDirectory, getLayerPath(summary), bytes);
      });
    },

    removeLayers(matchesDrawingId) {
      if (recentLayer && matchesDrawingId(recentLayer.drawingId)) setRecentLayer(null);
      return updateFiles(() => removeFiles(matchesDrawingId));
    },
  };
}
