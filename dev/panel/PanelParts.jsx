/** The dev panel's building blocks. They are outside the app's providers, so they are unthemed. */
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACING, THEME_COLOURS } from '../../src/theme';

const colours = THEME_COLOURS.dark;

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelButton({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text style={{ color: isSelected ? colours.onAccent : colours.text }}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, padding: SPACING.sm },
  title: { color: colours.secondaryText, fontSize: 12 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colours.raisedSurface,
  },
  selectedButton: { backgroundColor: colours.accent },
});
