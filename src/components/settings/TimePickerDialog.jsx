/** The system's time picker for the reminder. It is open while it is mounted. */
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Dialog, DialogActions } from '../shared';

// The picker takes a Date. On this day no zone changed its clocks, so every time exists.
const REFERENCE_DAY_KEY = '2026-01-14';

/** `time` is `HH:mm`. */
export function parseTime(time) {
  return dayjs(`${REFERENCE_DAY_KEY} ${time}`).toDate();
}

/** `onPick` receives `HH:mm`. Both callbacks must keep their identity. */
export function TimePickerDialog({ time, is24Hour, onPick, onClose }) {
  const [selectedDate, setSelectedDate] = useState(() => parseTime(time));

  // Android's picker returns to `value` whenever one of its callbacks changes identity.
  const handleConfirm = useCallback(
    (event, date) => {
      onClose();
      onPick(dayjs(date).format('HH:mm'));
    },
    [onClose, onPick],
  );

  // Android's picker is a dialog with its own buttons; iOS's is a view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        is24Hour={is24Hour}
        value={selectedDate}
        onValueChange={handleConfirm}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog title="Reminder time" onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.wheels}
      />
      <DialogActions
        confirmLabel="Save"
        onConfirm={(event) => handleConfirm(event, selectedDate)}
        onCancel={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
