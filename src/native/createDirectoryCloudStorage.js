/** The Android `cloudStorage`: a directory that the user picks once. */
import { Directory } from 'expo-file-system';
import * as v from 'valibot';
import { documentTreeModule } from '../../modules/document-tree';
import { createPreferenceStore } from '../storage/createPreferenceStore';
import { CloudError } from '../sync/CloudError';
import { openDocumentTree } from './openDocumentTree';
import { withCloudErrors } from './withCloudErrors';

const directorySchema = v.object({
  uri: v.fallback(v.nullable(v.string()), null),
  name: v.fallback(v.string(), ''),
});

function getErrorCode(error) {
  if (error.code === 'ERR_ACCESS_REVOKED') return 'signedOut';
  // An IOException reaches JavaScript with its errno only in the message.
  return /ENOSPC|EDQUOT|No space left|Quota exceeded/.test(error.message)
    ? 'quotaExceeded'
    : 'unavailable';
}

export function createDirectoryCloudStorage({ preferenceStorage }) {
  const directoryStore = createPreferenceStore({
    preferenceStorage,
    key: 'syncDirectory',
    schema: directorySchema,
  });
  // Undefined until the preference is loaded, then null while no directory is chosen.
  let documentTree;
  directoryStore.subscribe(({ uri }) => {
    documentTree = uri ? openDocumentTree(uri) : null;
  });

  async function getDocumentTree() {
    if (documentTree === undefined) await directoryStore.loadState();
    if (!documentTree) throw new CloudError('signedOut', 'no directory is chosen');
    return documentTree;
  }

  function delegateToTree(methodName) {
    const callMethod = async (...args) => (await getDocumentTree())[methodName](...args);
    return withCloudErrors(callMethod, getErrorCode);
  }

  async function getLocation() {
    await getDocumentTree();
    const { uri, name } = directoryStore.getState();
    return { id: uri, name, isFull: false };
  }

  /** Opens the system picker, which persists the permission grant. Cancelling changes nothing. */
  async function chooseDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      const { name } = await documentTreeModule.getDirectory(uri);
      await directoryStore.updateState({ uri, name });
    } catch (error) {
      if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
    }
  }

  return {
    provider: 'directory',
    getLocation: withCloudErrors(getLocation, getErrorCode),
    listFiles: delegateToTree('listFiles'),
    readFile: delegateToTree('readFile'),
    writeFile: delegateToTree('writeFile'),
    removeFile: delegateToTree('removeFile'),
    chooseDirectory,
    disconnectDirectory: () => directoryStore.updateState({ uri: null, name: '' }),
  };
}
