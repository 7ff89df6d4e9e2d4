/** The Settings card for the daily reminder. */
import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback, useState } from 'react';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useReminder } from '../../hooks/useReminder';
import { ButtonRow, RowGroup, SwitchRow } from '../shared';
import { TimePickerDialog, parseTime } from './TimePickerDialog';

export function ReminderSection() {
  const reminder = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const { is24Hour, timePattern } = useClockFormat();
  const timeText = dayjs(parseTime(reminder.time)).format(timePattern);

  return (
    <>
      <RowGroup title="Reminder">
        <SwitchRow
          icon={Bell}
          label="Daily reminder"
          description="Skipped on days you've already drawn"
          isOn={reminder.isOn}
          onChange={reminder.setReminderOn}
        />
        {reminder.isOn && (
          <ButtonRow
            icon={Clock}
            label="Reminder time"
            description={timeText}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {reminder.errorCode === 'permissionDenied' && (
          <ButtonRow
            icon={BellOff}
            label="Allow notifications in system settings"
            description="Then come back and turn the reminder on"
            onPress={reminder.openSystemSettings}
          />
        )}
        {reminder.errorCode === 'schedulingFailed' && (
          <ButtonRow
            icon={BellOff}
            iconTone="error"
            label="Couldn't update the reminder"
            description="Tap to try again"
            onPress={reminder.retryScheduling}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <TimePickerDialog
          time={reminder.time}
          is24Hour={is24Hour}
          onPick={reminder.setTime}
          onClose={closePicker}
        />
      )}
    </>
  );
}
