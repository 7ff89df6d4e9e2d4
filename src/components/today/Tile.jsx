/** A card that opens another screen. */
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SPACING } from '../../theme';
import { AppText, ButtonRow, Card, IconSquare, LockIcon, PressableCard } from '../shared';

export function Tile(props) {
  const { icon, iconTone, label, description, isLocked, onPress } = props;
  const { isTablet, isWide, hasLargeText } = useScreenLayout();
  // A tile much wider than its text has its icon beside the text.
  if (hasLargeText || (isTablet && !isWide)) {
    return (
      <Card style={styles.rowTile}>
        <ButtonRow {...props} />
      </Card>
    );
  }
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
  rowTile: { width: '100%', flexShrink: 1, padding: 0 },
  iconRow: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: SPACING.md,
  },
});
