/** Chooses one of a day's drawings. */
import { formatDayKey } from '../../calendar/dayKeys';
import { DrawingCard } from '../gallery/DrawingCard';
import { Sheet } from '../shared';

export function DaySheet({ dayKey, summaries, onSelect, onClose }) {
  return (
    <Sheet title={formatDayKey(dayKey, 'dddd D MMMM')} onClose={onClose}>
      {summaries.map((summary) => (
        <DrawingCard key={summary.id} summary={summary} onPress={() => onSelect(summary)} />
      ))}
    </Sheet>
  );
}
