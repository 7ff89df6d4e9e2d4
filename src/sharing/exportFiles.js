/** The files behind the Share sheet, in the cache directory. */
import { tryCacheUpdate } from '../storage/tryCacheUpdate';

const DIRECTORY_PATH = 'exports';
// The preview has its own file, so it never replaces one that another app is still reading.
const PREVIEW_PATH = `${DIRECTORY_PATH}/preview.png`;
/** On Android the receiving app may read a shared file long after the share sheet has closed. */
const MAX_EXPORT_AGE_MS = 60 * 60 * 1000;

/** Resolves to a URI that no earlier preview had. */
export async function writePreviewFile(cacheDirectory, bytes) {
  await cacheDirectory.writeFile(PREVIEW_PATH, bytes);
  return cacheDirectory.getFileUri(PREVIEW_PATH, `${Date.now()}-${bytes.length}`);
}

/** Resolves to the file's URI. */
export async function writeExportFile(cacheDirectory, fileName, bytes) {
  const path = `${DIRECTORY_PATH}/${fileName}`;
  await cacheDirectory.writeFile(path, bytes);
  return cacheDirectory.getFileUri(path);
}

/** Also removes the preview. What it fails to remove is left for the next call. */
export function removeOldExports(cacheDirectory) {
  return tryCacheUpdate(async () => {
    await cacheDirectory.removeFile(PREVIEW_PATH);
    for (const { fileName, modifiedAt } of await cacheDirectory.listFiles(DIRECTORY_PATH)) {
      // The absolute age also expires files written before the clock was set back.
      if (Math.abs(Date.now() - modifiedAt) > MAX_EXPORT_AGE_MS) {
        await cacheDirectory.removeFile(`${DIRECTORY_PATH}/${fileName}`);
      }
    }
  });
}
