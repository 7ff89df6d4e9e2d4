/** The rows of a RowGroup: an icon square, a label, a description and a trailing control. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';
import { LockIcon } from './LockIcon';
import { SpringPressable } from './SpringPressable';
import { SwitchIndicator } from './SwitchIndicator';

/** `children` are placed after the text. */
export function Row({ icon, iconTone, label, description, style, children }) {
  const { isNarrow, hasLargeText } = useScreenLayout();
  // Large text on a narrow screen needs the icon's width.
  const hasIcon = icon && !(isNarrow && hasLargeText);
  return (
    <View style={[styles.row, style]}>
      {hasIcon && <IconSquare icon={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="strongBody">{label}</AppText>
        {description && (
          <AppText variant="small" tone="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function ButtonRow({ isLocked, onPress, ...rowProps }) {
  const colours = useColours();
  return (
    <SpringPressable
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      isLocked={isLocked}
      onPress={onPress}
    >
      <Row {...rowProps}>
        {isLocked ? <LockIcon /> : <ChevronRight size={SIZE.icon} color={colours.secondaryText} />}
      </Row>
    </SpringPressable>
  );
}

/** The whole row is the switch. `onChange` receives the requested value. */
export function SwitchRow({ isOn, isLocked, onChange, ...rowProps }) {
  return (
    <SpringPressable
      role="switch"
      aria-checked={isOn}
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      isLocked={isLocked}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        {isLocked && <LockIcon />}
        <SwitchIndicator isOn={isOn} />
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
