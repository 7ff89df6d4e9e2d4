/** Returns the Calendar to the current month. With large text it is an icon, so the title fits. */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { Button, IconButton } from '../shared';

export function TodayButton({ onPress }) {
  return useScreenLayout().hasLargeText ? (
    <IconButton icon={CalendarCheck} label="Today" onPress={onPress} />
  ) : (
    <Button label="Today" variant="plain" onPress={onPress} />
  );
}
