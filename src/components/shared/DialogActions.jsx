/** The "Cancel" and confirm buttons at the bottom of a dialog. */
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from './Button';

export function DialogActions({ confirmLabel, confirmVariant, isBusy, onConfirm, onCancel }) {
  return (
    <View style={styles.actions}>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  button: { flexGrow: 1 },
});
