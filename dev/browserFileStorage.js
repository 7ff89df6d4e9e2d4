/** The browser preview's `fileStorage`: files in memory, mirrored to IndexedDB. */
import { createStore, del, entries, set } from 'idb-keyval';
import { createMemoryDirectory } from './fakeFileStorage';

async function createBrowserDirectory(name) {
  const database = createStore(`blotling-${name}`, 'files');
  const files = new Map(await entries(database));
  const directory = createMemoryDirectory({ rootUri: name, files });
  const objectUrls = new Map();

  async function persistFile(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
    await (files.has(path) ? set(path, files.get(path), database) : del(path, database));
  }

  return {
    ...directory,
    async writeFile(path, content) {
      await directory.writeFile(path, content);
      await persistFile(path);
    },
    async moveFile(sourcePath, targetPath) {
      await directory.moveFile(sourcePath, targetPath);
      await persistFile(targetPath);
      await persistFile(sourcePath);
    },
    async removeFile(path) {
      await directory.removeFile(path);
      await persistFile(path);
    },
    // Each version of a file gets its own object URL, so no cache key is needed.
    getFileUri(path) {
      if (files.has(path) && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(new Blob([files.get(path).content])));
      }
      return objectUrls.get(path) ?? directory.getFileUri(path);
    },
  };
}

export async function createBrowserFileStorage() {
  const [documents, cache] = await Promise.all(['documents', 'cache'].map(createBrowserDirectory));
  return { documents, cache };
}
