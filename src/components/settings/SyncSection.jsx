/** Sync's status and storage, and on Android the choice of directory. */
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useSync } from '../../hooks/useSync';
import { SPACING } from '../../theme';
import { ButtonRow, ProgressBar, Row, RowGroup } from '../shared';
import { describeSkippedFiles, describeSyncStatus, describeSyncStorage } from './syncWording';

const STATUS_ICONS = {
  off: { icon: CloudOff, iconTone: 'secondaryText' },
  waiting: { icon: CloudAlert },
  syncing: { icon: RefreshCw },
  synced: { icon: CloudCheck, iconTone: 'success' },
};

export function SyncSection() {
  const sync = useSync();
  const { timePattern } = useClockFormat();
  const { status, progress, provider, locationName, skippedFiles } = sync;
  const needsDirectory = provider === 'directory' && locationName === null;
  const hasDirectory = provider === 'directory' && locationName !== null;
  const storageRow = { ...describeSyncStorage(sync), iconTone: 'blue' };

  return (
    <RowGroup title="Sync">
      <View>
        <Row {...STATUS_ICONS[status]} {...describeSyncStatus(sync, timePattern)} />
        {progress?.totalCount > 1 && (
          <ProgressBar
            label="Sync progress"
            fraction={progress.completedCount / progress.totalCount}
            style={styles.progressBar}
          />
        )}
      </View>
      {status === 'waiting' && sync.cause !== 'offline' && (
        <ButtonRow icon={RefreshCw} label="Try again now" onPress={sync.retrySync} />
      )}
      {skippedFiles.length > 0 && (
        <Row icon={FileX} label="Skipped" description={describeSkippedFiles(skippedFiles)} />
      )}
      {provider === 'icloud' && <Row icon={Cloud} {...storageRow} />}
      {needsDirectory && (
        <ButtonRow icon={FolderOpen} {...storageRow} onPress={sync.chooseDirectory} />
      )}
      {hasDirectory && <Row icon={Folder} {...storageRow} />}
      {hasDirectory && (
        <ButtonRow icon={FolderOpen} label="Change folder" onPress={sync.chooseDirectory} />
      )}
      {hasDirectory && (
        <ButtonRow
          icon={Unplug}
          iconTone="secondaryText"
          label="Disconnect folder"
          onPress={sync.disconnectDirectory}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progressBar: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
