/** The app stays open in the background during a flight from London to Tokyo. */
import { screen } from '@testing-library/react-native';
import { createFakeReminders } from '../fakeReminders';
import { drawStroke, readAutosavedDrawing, renderCanvas } from '../support/app/canvasInput';
import { createTestServices } from '../support/services/createTestServices';
import { advanceTime, renderApp, setAppState } from '../support/app/renderApp';
import { setTimeZone } from '../support/setTimeZone';

/** 7 January in London, 8 January in Tokyo. */
const date = new Date('2027-01-07T20:00:00Z');

beforeEach(() => setTimeZone('Europe/London'));

async function resumeInTokyo() {
  await setAppState('background');
  setTimeZone('Asia/Tokyo');
  await setAppState('active');
  await advanceTime(0);
}

test("Today shows the new zone's blot", async () => {
  await renderApp({ date });

  await resumeInTokyo();

  expect(screen.getByText('No. 373')).toBeOnTheScreen();
});

test('the next reminder moves to 18:00 in the new zone', async () => {
  const reminders = createFakeReminders({ permission: 'granted' });
  const services = createTestServices({ reminders });
  await renderApp({ services, date, settings: { reminderOn: true } });

  await resumeInTokyo();

  const [{ fireAtMs }] = reminders.getPendingReminders();
  expect(new Date(fireAtMs)).toEqual(new Date('2027-01-08T18:00:00+09:00'));
});

test('an open Canvas keeps a stroke that a full disk left unsaved', async () => {
  const services = await renderCanvas({ date });
  services.fileStorage.setDiskFull(true);
  await drawStroke();

  await resumeInTokyo();
  services.fileStorage.setDiskFull(false);
  await drawStroke();

  expect((await readAutosavedDrawing(services)).strokes).toHaveLength(2);
});
