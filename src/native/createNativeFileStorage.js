/** The `fileStorage` service, on expo-file-system. Paths are relative to a root directory. */
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { forEachTimeSliced } from '../scheduling/forEachTimeSliced';

export function createDirectoryStorage(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  function createParentDirectory(file) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
  }

  async function getFileInfo(path) {
    const { exists, size, modificationTime } = getFile(path).info();
    return exists ? { byteCount: size, modifiedAt: modificationTime } : null;
  }

  // `Directory.list` blocks the JavaScript thread and constructs a native object for every file.
  async function listFileNames(directoryPath) {
    const directory = new Directory(rootDirectory, directoryPath);
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  }

  return {
    getFileInfo,
    listFileNames,
    async listFiles(directoryPath) {
      const files = [];
      await forEachTimeSliced(await listFileNames(directoryPath), async (fileName) => {
        const fileInfo = await getFileInfo(`${directoryPath}/${fileName}`);
        if (fileInfo) files.push({ fileName, ...fileInfo });
      });
      return files;
    },
    async readText(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },
    async readBytes(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, content) {
      const file = getFile(path);
      createParentDirectory(file);
      file.write(content);
    },
    async moveFile(sourcePath, targetPath) {
      const targetFile = getFile(targetPath);
      createParentDirectory(targetFile);
      await getFile(sourcePath).move(targetFile, { overwrite: true });
    },
    async removeFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    // React Native caches images by URI, so a rewritten image needs a new `cacheKey`.
    getFileUri: (path, cacheKey) =>
      `${rootDirectory.uri}${path}${cacheKey ? `?v=${encodeURIComponent(cacheKey)}` : ''}`,
  };
}

export function createNativeFileStorage() {
  return {
    documents: createDirectoryStorage(Paths.document),
    cache: createDirectoryStorage(Paths.cache),
  };
}
