/** The toolbar's switch that enables finger drawing. It appears once a stylus is used. */
import { StyleSheet } from 'react-native';
import { useFingerDrawing } from '../../hooks/useStylus';
import { SIZE, SPACING } from '../../theme';
import { SpringPressable, SwitchIndicator } from '../shared';
import { ControlLabel } from './ControlLabel';

const LABEL = 'Draw with finger';

export function FingerDrawingSwitch() {
  const { isAutomatic, isEnabled, setEnabled } = useFingerDrawing();
  if (isAutomatic) return null;
  return (
    <SpringPressable
      role="switch"
      aria-checked={isEnabled}
      label={LABEL}
      onPress={() => setEnabled(!isEnabled)}
      style={styles.row}
    >
      <ControlLabel variant="small" numberOfLines={2} style={styles.label}>
        {LABEL}
      </ControlLabel>
      <SwitchIndicator isOn={isEnabled} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: { flex: 1 },
});
