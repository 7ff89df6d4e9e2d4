/** Says what can be entered, until the field holds a blot. */
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hash from 'lucide-react-native/icons/hash';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useToday } from '../../hooks/useToday';
import { Row, RowGroup } from '../shared';

export function EntryGuide() {
  const { todayNumber } = useToday();
  const { isUnlocked } = useEntitlement();
  return (
    <RowGroup title="Draw the same blot as a friend">
      <Row
        icon={Hash}
        iconTone="success"
        label={`Today is No. ${todayNumber}`}
        description="A number is the same blot for everyone."
      />
      <Row
        icon={CalendarClock}
        iconTone="blue"
        label="Earlier numbers"
        description={isUnlocked ? 'All yours, back to No. 1.' : 'Part of Blotling Forever.'}
      />
      <Row
        icon={Shuffle}
        iconTone="purple"
        label="Codes"
        description="A friend's random blot is always free."
      />
    </RowGroup>
  );
}
