/** A card drawn as the top sheet of a wire-bound sketchbook. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { RADIUS, SPACING } from '../../theme';
import { Card } from '../shared';

const PHONE_RING_COUNT = 14;
const TABLET_RING_COUNT = 26;
const HOLE_SIZE = 8;
const RING_OVERHANG = 7;
const SHEET_OFFSET = 4;

export function SketchbookPage({ style, children }) {
  const styles = useThemedStyles(createStyles);
  const ringCount = useScreenLayout().isTablet ? TABLET_RING_COUNT : PHONE_RING_COUNT;
  return (
    <View style={[styles.book, style]}>
      <Card style={[styles.lowerSheet, styles.bottomSheet]} />
      <Card style={[styles.lowerSheet, styles.middleSheet]} />
      <Card style={styles.topSheet}>{children}</Card>
      <View style={styles.binding}>
        {Array.from({ length: ringCount }, (_, index) => (
          <View key={index} style={styles.hole}>
            <View style={styles.ring} />
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    book: { marginTop: RING_OVERHANG, paddingBottom: 2 * SHEET_OFFSET },
    topSheet: {
      overflow: 'hidden',
      paddingHorizontal: 0,
      paddingTop: SPACING.xxl,
      paddingBottom: SPACING.md,
    },
    lowerSheet: { position: 'absolute', top: SPACING.page },
    middleSheet: { left: SHEET_OFFSET, right: SHEET_OFFSET, bottom: SHEET_OFFSET },
    bottomSheet: { left: 2 * SHEET_OFFSET, right: 2 * SHEET_OFFSET, bottom: 0 },
    binding: {
      position: 'absolute',
      top: SPACING.sm,
      left: SPACING.xxl,
      right: SPACING.xxl,
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
    hole: {
      width: HOLE_SIZE,
      height: HOLE_SIZE,
      borderRadius: RADIUS.round,
      backgroundColor: colours.track,
    },
    ring: {
      position: 'absolute',
      top: -SPACING.sm - RING_OVERHANG,
      bottom: 2,
      left: 2,
      right: 2,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accent,
    },
  });
