/** The iOS `cloudStorage`: the app's iCloud container, through modules/icloud-storage. */
import { iCloudStorageModule } from '../../modules/icloud-storage';
import { MAX_FILE_BYTE_COUNT } from '../drawing/drawingFormat';
import { CloudError } from '../sync/CloudError';
import { withCloudErrors } from './withCloudErrors';

function getErrorCode(error) {
  return error.code === 'ERR_SIGNED_OUT' ? 'signedOut' : 'unavailable';
}

export function createICloudStorage() {
  let listedFiles = [];

  async function getLocation() {
    // A write only reaches the local copy. iCloud reports a full account later, on the file.
    const isFull = listedFiles.some((file) => file.isOverQuota);
    return { id: await iCloudStorageModule.getAccountId(), name: 'iCloud', isFull };
  }

  async function listFiles() {
    listedFiles = await iCloudStorageModule.listFiles();
    return listedFiles.map(({ fileName, versionTag, modifiedAt }) => ({
      fileName,
      versionTag,
      modifiedAt,
    }));
  }

  async function readFile(fileName) {
    const file = await iCloudStorageModule.readFile(fileName, MAX_FILE_BYTE_COUNT);
    if (file) return { content: file.content ?? null, versionTag: file.versionTag };
    if (listedFiles.some((listedFile) => listedFile.fileName === fileName)) {
      throw new CloudError('unavailable', `${fileName} is listed but has no local placeholder yet`);
    }
    return null;
  }

  async function writeFile(fileName, content) {
    if (typeof content === 'string') await iCloudStorageModule.writeText(fileName, content);
    else await iCloudStorageModule.writeBytes(fileName, content);
  }

  async function removeFile(fileName) {
    await iCloudStorageModule.removeFile(fileName);
    listedFiles = listedFiles.filter((file) => file.fileName !== fileName);
  }

  return {
    provider: 'icloud',
    getLocation: withCloudErrors(getLocation, getErrorCode),
    listFiles: withCloudErrors(listFiles, getErrorCode),
    readFile: withCloudErrors(readFile, getErrorCode),
    writeFile: withCloudErrors(writeFile, getErrorCode),
    removeFile: withCloudErrors(removeFile, getErrorCode),
  };
}
