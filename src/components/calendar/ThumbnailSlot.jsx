/** A square as wide as its parent: a drawing's thumbnail, or plain when there is no `summary`. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';

export function ThumbnailSlot({ summary }) {
  const styles = useThemedStyles(createStyles);
  if (!summary) return <View style={[styles.slot, styles.emptySlot]} />;
  return <DrawingThumbnail summary={summary} style={styles.slot} />;
}

const createStyles = (colours) =>
  StyleSheet.create({
    slot: { width: '100%', borderRadius: RADIUS.small },
    emptySlot: { aspectRatio: 1, backgroundColor: colours.deepBackground },
  });
