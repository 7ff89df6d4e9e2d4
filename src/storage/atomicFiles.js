/** Whole-file writes on a `fileStorage` directory, whose own `writeFile` is not atomic. */
import * as v from 'valibot';
import { tryCacheUpdate } from './tryCacheUpdate';

export const TEMPORARY_SUFFIX = '.tmp';

/**
 * The move deletes `path` before it renames, so a kill can leave only the complete temporary file.
 * `path` itself never holds partial content.
 */
export async function writeFileAtomically(directory, path, content) {
  await directory.writeFile(`${path}${TEMPORARY_SUFFIX}`, content);
  await directory.moveFile(`${path}${TEMPORARY_SUFFIX}`, path);
}

/** Returns null when the file is missing, unreadable or fails `schema`: the caller rebuilds it. */
export async function readCacheFile(directory, path, schema) {
  try {
    const value = JSON.parse(await directory.readText(path));
    return v.is(schema, value) ? value : null;
  } catch {
    return null;
  }
}

/** Returns whether `value` was written. A failure loses no data, so the caller retries later. */
export function writeCacheFile(directory, path, value) {
  return tryCacheUpdate(() => writeFileAtomically(directory, path, JSON.stringify(value)));
}
