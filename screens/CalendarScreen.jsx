/** The streak, and a month of drawings at a time. */
import { CalendarLayout } from '../src/components/calendar/CalendarLayout';
import { DaySheet } from '../src/components/calendar/DaySheet';
import { GridShareRows } from '../src/components/calendar/GridShareRows';
import { MonthGrid } from '../src/components/calendar/MonthGrid';
import { MonthPage } from '../src/components/calendar/MonthPage';
import { MonthSheet } from '../src/components/calendar/MonthSheet';
import { StatisticsRow } from '../src/components/calendar/StatisticsRow';
import { TodayButton } from '../src/components/calendar/TodayButton';
import { WeekSheet } from '../src/components/calendar/WeekSheet';
import { DrawingCard } from '../src/components/gallery/DrawingCard';
import { EmptyLibraryCard } from '../src/components/gallery/EmptyLibraryMessage';
import { ShareSheet } from '../src/components/share/ShareSheet';
import { Screen, TitleBar } from '../src/components/shared';
import { useCalendar } from '../src/hooks/useCalendar';
import { useCalendarActions } from '../src/hooks/useCalendarActions';
import { SIZE } from '../src/theme';

export function CalendarScreen() {
  const calendar = useCalendar();
  const actions = useCalendarActions();
  const { months, monthKey, weeks, latestSummary } = calendar;
  const { sheet, closeSheet } = actions;

  function handleMonthSelect(selectedMonthKey) {
    calendar.selectMonth(selectedMonthKey);
    closeSheet();
  }

  const header = (
    <TitleBar title="Calendar">
      {!calendar.isCurrentMonth && <TodayButton onPress={calendar.selectCurrentMonth} />}
    </TitleBar>
  );
  return (
    <>
      <Screen header={header} isCovered={sheet !== null} maxWidth={SIZE.wideContentMaxWidth}>
        <CalendarLayout
          overview={calendar.isLibraryEmpty ? <EmptyLibraryCard /> : <StatisticsRow />}
          monthPage={
            <MonthPage
              monthKey={monthKey}
              months={months}
              onMonthChange={calendar.selectMonth}
              onTitlePress={actions.openMonthSheet}
            >
              <MonthGrid
                weeks={weeks}
                isDayLocked={actions.isDayLocked}
                onDayPress={actions.openDay}
              />
            </MonthPage>
          }
          featuredDrawing={
            latestSummary && (
              <DrawingCard
                isTile
                summary={latestSummary}
                onPress={() => actions.openDrawing(latestSummary)}
              />
            )
          }
          shareRows={
            <GridShareRows
              onShareWeek={actions.openWeekSheet}
              onShareMonth={() => actions.openShareSheet({ kind: 'month', dayKey: monthKey })}
            />
          }
        />
      </Screen>
      {sheet?.name === 'day' && (
        <DaySheet
          day={sheet.day}
          isBlotLocked={actions.isBlotLocked(sheet.day)}
          onDrawingSelect={actions.openDrawing}
          onBlotSelect={actions.openDayBlot}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'month' && (
        <MonthSheet
          selectedMonthKey={monthKey}
          months={months}
          onSelect={handleMonthSelect}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'week' && (
        <WeekSheet
          weeks={weeks}
          onSelect={(dayKey) => actions.openShareSheet({ kind: 'week', dayKey })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'share' && <ShareSheet subject={sheet.subject} onClose={closeSheet} />}
    </>
  );
}
