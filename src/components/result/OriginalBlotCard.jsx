/** The bare blot that a drawing began as, and the drawing's stroke count. */
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../text/formatCount';
import { SPACING } from '../../theme';
import { BlotPicture } from '../drawing/BlotPicture';
import { AppText, Card } from '../shared';

const BLOT_SIZE = 72;

export function OriginalBlotCard({ summary }) {
  return (
    <Card accessible testID="original-blot" style={styles.card}>
      <BlotPicture blot={summary} size={BLOT_SIZE} />
      <View style={styles.text}>
        <AppText variant="strongBody">It began as this</AppText>
        <AppText variant="small" tone="secondaryText">
          You added {formatCount(summary.strokeCount, 'stroke')}.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  text: { flex: 1 },
});
