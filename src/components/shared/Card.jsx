/** A bordered surface, plain or pressable. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SPACING } from '../../theme';
import { SpringPressable } from './SpringPressable';

export function Card({ style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...pressableProps }) {
  const styles = useThemedStyles(createStyles);
  return <SpringPressable style={[styles.card, style]} {...pressableProps} />;
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colours.strongBorder,
      backgroundColor: colours.surface,
    },
  });
