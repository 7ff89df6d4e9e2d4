/** Names each drawing file that could not be opened, with the reason. */
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { StyleSheet, View } from 'react-native';
import { getDrawingErrorMessage } from '../../drawing/getDrawingErrorMessage';
import { useUnreadableFiles } from '../../hooks/useDrawingSummaries';
import { SIZE, SPACING } from '../../theme';
import { AppText, Card, IconSquare } from '../shared';

export function UnreadableFileList() {
  const unreadableFiles = useUnreadableFiles();
  const errorCodes = [...new Set(unreadableFiles.map((file) => file.errorCode))];
  return errorCodes.map((errorCode) => (
    <Card key={errorCode} style={styles.card}>
      <IconSquare icon={FileExclamationPoint} />
      <View style={styles.text}>
        <AppText variant="small">{getDrawingErrorMessage(errorCode)}</AppText>
        <AppText selectable variant="caption" tone="secondaryText">
          {unreadableFiles
            .filter((file) => file.errorCode === errorCode)
            .map((file) => file.fileName)
            .join('\n')}
        </AppText>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, margin: SIZE.cardGap / 2, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
