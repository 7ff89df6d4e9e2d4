/** Controls for the fake reminders. */
import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { PanelButton, PanelSection } from './PanelParts';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };

function describeSchedule(pendingReminders) {
  if (pendingReminders.length === 0) return 'none scheduled';
  const nextTime = dayjs(pendingReminders[0].fireAtMs).format('D MMM HH:mm');
  return `${pendingReminders.length} scheduled, next on ${nextTime}`;
}

export function ReminderControls({ services: { reminders }, restartApp }) {
  const { permission } = useStore(reminders.store);

  // The app reads the permission at launch and on return from system settings.
  function changePermission(nextPermission) {
    reminders.setPermission(nextPermission);
    restartApp();
  }

  return (
    <PanelSection title={`Reminders: ${describeSchedule(reminders.getPendingReminders())}`}>
      {Object.entries(PERMISSION_LABELS).map(([value, label]) => (
        <PanelButton
          key={value}
          label={label}
          isSelected={value === permission}
          onPress={() => changePermission(value)}
        />
      ))}
      <PanelButton label="Tap a reminder" onPress={reminders.emitTap} />
    </PanelSection>
  );
}
