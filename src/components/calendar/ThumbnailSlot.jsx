/** Squares as wide as their parent, with a drawing's thumbnail or without. */
import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';

const EMPTY_TINT_OPACITY = 0.22;

export function EmptySlot({ style, children }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.slot, styles.emptySlot, style]}>{children}</View>;
}

export function ThumbnailSlot({ summary, style }) {
  const styles = useThemedStyles(createStyles);
  return summary ? (
    <DrawingThumbnail summary={summary} style={[styles.slot, style]} />
  ) : (
    <EmptySlot />
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    slot: { width: '100%', borderRadius: RADIUS.small },
    emptySlot: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colord(colours.track).alpha(EMPTY_TINT_OPACITY).toRgbString(),
    },
  });
