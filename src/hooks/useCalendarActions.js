/** What a press on the Calendar opens: a drawing, a blot or one of its sheets. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOpenBlot } from './useOpenBlot';

/** `sheet` is null, or a `name` ('day', 'month', 'week' or 'share') with that sheet's data. */
export function useCalendarActions() {
  const navigation = useNavigation();
  const { openBlot, isBlotLocked } = useOpenBlot();
  const [sheet, setSheet] = useState(null);

  function openDrawing(summary) {
    setSheet(null);
    navigation.navigate('Result', { drawingId: summary.id });
  }

  function openDayBlot(day) {
    setSheet(null);
    openBlot(day);
  }

  function openDay(day) {
    const summaries = [...day.summaries, ...day.laterSummaries];
    if (summaries.length === 0) openBlot(day);
    else if (summaries.length === 1 && !day.hasUndrawnBlot) openDrawing(summaries[0]);
    else setSheet({ name: 'day', day });
  }

  return {
    sheet,
    openDay,
    openDayBlot,
    openDrawing,
    isBlotLocked,
    isDayLocked: (day) => day.hasBlot && day.summaries.length === 0 && isBlotLocked(day),
    openMonthSheet: () => setSheet({ name: 'month' }),
    openWeekSheet: () => setSheet({ name: 'week' }),
    openShareSheet: (subject) => setSheet({ name: 'share', subject }),
    closeSheet: () => setSheet(null),
  };
}
