/** The home screen: today's blot or drawing, the statistics, and the way to every other screen. */
import { StyleSheet, View } from 'react-native';
import { StatisticsRow } from '../src/components/calendar/StatisticsRow';
import { FadeInView, Screen } from '../src/components/shared';
import { DestinationTiles } from '../src/components/today/DestinationTiles';
import { getTodayLayout } from '../src/components/today/getTodayLayout';
import { RecentDaysCard } from '../src/components/today/RecentDaysCard';
import { TodayCard } from '../src/components/today/TodayCard';
import { TodayHeader } from '../src/components/today/TodayHeader';
import { UnreadableFilesNotice } from '../src/components/today/UnreadableFilesNotice';
import { useIncomingLinks } from '../src/hooks/useIncomingLinks';
import { useScreenLayout } from '../src/hooks/useScreenLayout';
import { useToday } from '../src/hooks/useToday';
import { SIZE } from '../src/theme';

export function TodayScreen() {
  const { todayKey, todayNumber } = useToday();
  const screenLayout = useScreenLayout();
  const { maxWidth, paperWidth, pageSize, hasRecentDays } = getTodayLayout(screenLayout);
  useIncomingLinks();

  return (
    <Screen header={<TodayHeader todayKey={todayKey} />} maxWidth={maxWidth}>
      <View style={screenLayout.isWide ? styles.columns : styles.column}>
        <FadeInView key={todayNumber}>
          <TodayCard blotNumber={todayNumber} paperWidth={paperWidth} pageSize={pageSize} />
        </FadeInView>
        <View style={[styles.column, screenLayout.isWide && styles.sideColumn]}>
          <UnreadableFilesNotice />
          <FadeInView index={1}>
            <StatisticsRow />
          </FadeInView>
          {hasRecentDays && (
            <FadeInView index={1}>
              <RecentDaysCard todayKey={todayKey} />
            </FadeInView>
          )}
          <DestinationTiles />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SIZE.cardGap },
  columns: { flexDirection: 'row', gap: SIZE.cardGap },
  sideColumn: { flex: 1 },
});
