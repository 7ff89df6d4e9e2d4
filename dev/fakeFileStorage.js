/** An in-memory `fileStorage`, with a switch for a full disk. */
import { countBytes, toBytes, toText } from './fileContent';

/** `files` maps a path to `{ content, byteCount, modifiedAt }` and is updated in place. */
export function createMemoryDirectory({ rootUri, files = new Map() }) {
  let lastModifiedAt = 0;

  function readContent(path, convertContent) {
    return files.has(path) ? convertContent(files.get(path).content) : null;
  }

  function getFileInfo(path) {
    const file = files.get(path);
    return file ? { byteCount: file.byteCount, modifiedAt: file.modifiedAt } : null;
  }

  function listFileNames(directoryPath) {
    return [...files.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1))
      .filter((fileName) => !fileName.includes('/'));
  }

  return {
    readText: async (path) => readContent(path, toText),
    readBytes: async (path) => readContent(path, toBytes),
    getFileInfo: async (path) => getFileInfo(path),
    listFileNames: async (directoryPath) => listFileNames(directoryPath),
    listFiles: async (directoryPath) =>
      listFileNames(directoryPath).map((fileName) => ({
        fileName,
        ...getFileInfo(`${directoryPath}/${fileName}`),
      })),
    async writeFile(path, content) {
      // Strictly increasing, so that two writes differ under a frozen test clock too.
      lastModifiedAt = Math.max(Date.now(), lastModifiedAt + 1);
      files.set(path, { content, byteCount: countBytes(content), modifiedAt: lastModifiedAt });
    },
    async moveFile(sourcePath, targetPath) {
      if (!files.has(sourcePath)) throw new Error(`sourcePath ${sourcePath} does not exist`);
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    async removeFile(path) {
      files.delete(path);
    },
    getFileUri: (path, cacheKey) =>
      `${rootUri}/${path}${cacheKey ? `?v=${encodeURIComponent(cacheKey)}` : ''}`,
  };
}

export function createFakeFileStorage() {
  let isDiskFull = false;

  function createDirectory(name) {
    const directory = createMemoryDirectory({ rootUri: `file:///blotling/${name}` });
    return {
      ...directory,
      async writeFile(path, content) {
        // A real write truncates the file before it runs out of space.
        await directory.writeFile(path, isDiskFull ? '' : content);
        if (isDiskFull) throw new Error(`ENOSPC: no space left to write ${path}`);
      },
    };
  }

  return {
    documents: createDirectory('documents'),
    cache: createDirectory('cache'),
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
