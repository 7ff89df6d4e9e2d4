/** Arranges the Calendar's parts in one column, or in two on a wide screen. */
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { FadeInView } from '../shared';

const MIN_TWO_COLUMN_WIDTH = 720;
const SIDE_COLUMN_WIDTH = 340;

/** `featuredDrawing` appears only in a tablet's two-column layout. */
export function CalendarLayout({ overview, monthPage, featuredDrawing, shareRows }) {
  const { width, isWide, isTablet } = useScreenLayout();
  if (isWide && width >= MIN_TWO_COLUMN_WIDTH) {
    return (
      <View style={styles.columns}>
        <FadeInView style={styles.monthColumn}>{monthPage}</FadeInView>
        <FadeInView index={1} style={styles.sideColumn}>
          {overview}
          {isTablet && featuredDrawing}
          {shareRows}
        </FadeInView>
      </View>
    );
  }
  return (
    <>
      <FadeInView>{overview}</FadeInView>
      <FadeInView index={1}>{monthPage}</FadeInView>
      <FadeInView index={2}>{shareRows}</FadeInView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  monthColumn: { flex: 1 },
  sideColumn: { width: SIDE_COLUMN_WIDTH, gap: SIZE.cardGap, marginTop: SPACING.sm },
});
