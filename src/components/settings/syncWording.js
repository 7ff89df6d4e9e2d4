/** The user's wording for sync's status, storage and skipped files. */
import dayjs from 'dayjs';

const SHARED_MESSAGES = {
  offline: "You're offline. Your drawings are saved here and will sync when you reconnect.",
  deviceStorage: "Drawings can't be saved on this device. Free up some space to carry on.",
};

const MESSAGES_BY_PROVIDER = {
  icloud: {
    ...SHARED_MESSAGES,
    off: 'Drawings stay on this device. To sync them, sign in to iCloud and turn on iCloud Drive in system settings.',
    unavailable: "iCloud isn't answering. Check your connection; Blotling will keep trying.",
    quotaExceeded: 'Your iCloud storage is full. Free up some space and sync will carry on.',
  },
  directory: {
    ...SHARED_MESSAGES,
    off: 'Drawings stay on this device. To sync them, choose a folder that your cloud storage app keeps in sync.',
    unavailable:
      "The folder can't be reached. Check that it still exists; Blotling will keep trying.",
    quotaExceeded: "The folder's storage is full. Free up some space and sync will carry on.",
  },
};

/** Returns `{ label, description }`. */
export function describeSyncStatus(
  { status, cause, progress, lastSyncedAt, provider },
  timePattern,
) {
  const messages = MESSAGES_BY_PROVIDER[provider];
  if (status === 'off') return { label: 'Sync off', description: messages.off };
  if (status === 'waiting') return { label: 'Sync waiting', description: messages[cause] };
  if (status === 'synced') {
    const description = dayjs(lastSyncedAt).format(`[Last finished] D MMMM [at] ${timePattern}`);
    return { label: 'Up to date', description };
  }
  if (!progress) return { label: 'Syncing', description: 'Looking for changes' };
  const { completedCount, totalCount } = progress;
  const description = totalCount > 1 ? `${completedCount} of ${totalCount} drawings` : '1 drawing';
  return { label: 'Syncing', description };
}

/** Returns `{ label, description }`: the storage in use and the devices that it reaches. */
export function describeSyncStorage({ provider, locationName }) {
  if (provider === 'icloud') {
    return {
      label: 'iCloud',
      description: 'Reaches iPhones and iPads on your Apple Account, but not Android devices.',
    };
  }
  return {
    label: locationName === null ? 'Choose folder' : `Folder: ${locationName}`,
    description:
      'Reaches Android devices that use the same folder. Not every cloud app offers folders, and each decides how soon it uploads.',
  };
}

export function describeSkippedFiles(skippedFiles) {
  if (skippedFiles.some(({ errorCode }) => errorCode === 'newerFormat')) {
    return 'Another device has a newer Blotling. Update this app to sync its drawings.';
  }
  const [{ fileName }, ...otherFiles] = skippedFiles;
  const names = otherFiles.length > 0 ? `${fileName} and ${otherFiles.length} more` : fileName;
  return `Blotling can't read ${names}. Your other drawings sync as usual.`;
}
