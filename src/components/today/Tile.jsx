/** A card that opens another screen. */
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, IconSquare, LockIcon, PressableCard } from '../shared';

export function Tile({ icon, iconTone, label, description, isLocked, onPress }) {
  return (
    <PressableCard
      label={label}
      accessibilityHint={description}
      isLocked={isLocked}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.iconRow}>
        <IconSquare icon={icon} tone={iconTone} />
        {isLocked && <LockIcon />}
      </View>
      <AppText variant="strongBody">{label}</AppText>
      <AppText variant="small" tone="secondaryText">
        {description}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  iconRow: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: SPACING.md,
  },
});
