/** Explains a conflict copy and offers to keep it as an ordinary drawing. */
import { StyleSheet, View } from 'react-native';
import { useKeepCopy } from '../../hooks/useKeepCopy';
import { SIZE, SPACING } from '../../theme';
import { AppText, Button } from '../shared';

export const CONFLICT_EXPLANATION = 'Kept after edits on two devices, or a damaged file.';
const MIN_EXPLANATION_WIDTH = 140;

export function ConflictCopyActions({ drawingId }) {
  const keepCopy = useKeepCopy();
  return (
    <View style={styles.actions}>
      <AppText variant="small" tone="secondaryText" style={styles.explanation}>
        {CONFLICT_EXPLANATION}
      </AppText>
      <Button
        label="Keep copy"
        variant="secondary"
        onPress={() => keepCopy(drawingId)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: 0,
  },
  explanation: { flexGrow: 1, flexBasis: MIN_EXPLANATION_WIDTH },
  button: { minHeight: SIZE.touchTarget },
});
