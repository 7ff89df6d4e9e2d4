/** A round button that shows only an icon. */
import { StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE } from '../../theme';
import { LockIcon } from './LockIcon';
import { SpringPressable } from './SpringPressable';

export function IconButton({ icon: Icon, isSelected, isLocked, style, ...pressableProps }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      isLocked={isLocked}
      aria-selected={isSelected}
      style={[styles.button, isSelected && styles.selectedButton, style]}
      {...pressableProps}
    >
      <Icon size={SIZE.icon} color={isSelected ? colours.onAccent : colours.text} />
      {isLocked && (
        <View style={styles.lockBadge}>
          <LockIcon tone="accentText" />
        </View>
      )}
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: 1,
      borderColor: colours.strongBorder,
      backgroundColor: colours.surface,
    },
    selectedButton: { borderColor: colours.accent, backgroundColor: colours.accent },
    lockBadge: {
      position: 'absolute',
      right: -4,
      bottom: -4,
      padding: 2,
      borderRadius: RADIUS.round,
      backgroundColor: colours.surface,
    },
  });
