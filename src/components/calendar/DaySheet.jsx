/** Chooses one of a day's drawings, or the day's own blot while that has no drawing. */
import PenLine from 'lucide-react-native/icons/pen-line';
import { formatBlotLabel } from '../../blot/blotReference';
import { formatDayKey } from '../../calendar/dayKeys';
import { DrawingCard } from '../gallery/DrawingCard';
import { ButtonRow, RowGroup, Sheet } from '../shared';

/** `day` comes from getCalendarWeeks. */
export function DaySheet({ day, isBlotLocked, onDrawingSelect, onBlotSelect, onClose }) {
  return (
    <Sheet title={formatDayKey(day.dayKey, 'dddd D MMMM')} onClose={onClose}>
      {[...day.summaries, ...day.laterSummaries].map((summary) => (
        <DrawingCard key={summary.id} summary={summary} onPress={() => onDrawingSelect(summary)} />
      ))}
      {day.hasUndrawnBlot && (
        <RowGroup>
          <ButtonRow
            icon={PenLine}
            label={`Draw ${formatBlotLabel(day)}`}
            description={day.isToday ? "Today's blot" : "This day's own blot"}
            isLocked={isBlotLocked}
            onPress={() => onBlotSelect(day)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
