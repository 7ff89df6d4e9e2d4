/** Arranges the Calendar's parts in one column, or in two on a wide screen. */
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { FadeInView } from '../shared';

/** `featuredDrawing` appears only in the two-column layout. */
export function CalendarLayout({ overview, monthPage, featuredDrawing, shareRows }) {
  if (useScreenLayout().isWide) {
    return (
      <View style={styles.columns}>
        <FadeInView style={styles.monthColumn}>{monthPage}</FadeInView>
        <FadeInView index={1} style={styles.sideColumn}>
          {overview}
          {featuredDrawing}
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
  sideColumn: { width: '38%', maxWidth: 340, gap: SIZE.cardGap, marginTop: SPACING.sm },
});
