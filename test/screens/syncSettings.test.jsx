import { act, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { renderSettings } from '../support/app/renderScreens';
import { createDrawingFixture, TEST_BLOT_NUMBER } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createTestServices } from '../support/services/createTestServices';
import { getRemoteDrawing, setRemoteDrawing } from '../support/sync/syncDevices';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

beforeEach(() => useCalendars.mockReturnValue([{ uses24hourClock: true }]));

function createCloudServices({ switches, remoteDrawings = [] }) {
  const cloudStorage = createFakeCloudStorage();
  cloudStorage.switches.setState({ ...switches });
  remoteDrawings.forEach((drawing) => setRemoteDrawing(cloudStorage, drawing));
  return createTestServices({ cloudStorage });
}

function renderSyncSettings({ drawings, ...cloudOptions } = {}) {
  return renderSettings({ services: createCloudServices(cloudOptions), drawings });
}

test('shows when sync last finished and which devices iCloud reaches', async () => {
  await renderSyncSettings();

  expect(screen.getByText('Last finished 7 January at 12:00')).toBeOnTheScreen();
  expect(screen.getByText(/iPhones and iPads.*not Android/)).toBeOnTheScreen();
});

test("shows the time of the last sync on the device's 12-hour clock", async () => {
  useCalendars.mockReturnValue([{ uses24hourClock: false }]);

  await renderSyncSettings();

  expect(screen.getByText('Last finished 7 January at 12:00 PM')).toBeOnTheScreen();
});

test.each([
  ['isSignedOut', 'Sync off', /sign in to iCloud/],
  ['isQuotaExceeded', 'Sync waiting', /storage is full\. Free up/],
])('with %s shows "%s" and what to do', async (switchName, expectedLabel, expectedAdvice) => {
  await renderSyncSettings({
    switches: { [switchName]: true },
    drawings: [createDrawingFixture()],
  });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

test('says that the device is offline as soon as the connection drops', async () => {
  const { network } = await renderSyncSettings();

  await act(async () => network.setConnected(false));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('"Try again now" syncs without waiting for the retry', async () => {
  const { cloudStorage } = await renderSyncSettings({ switches: { isUnavailable: true } });
  cloudStorage.switches.setState({ isUnavailable: false });

  await pressButton('Try again now');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('shows progress during a long first sync', async () => {
  const remoteDrawings = Array.from({ length: 12 }, () => createDrawingFixture());
  await renderSyncSettings({ switches: { latencyMs: 10_000 }, remoteDrawings });

  await advanceTime(20_000);

  expect(screen.getByText('3 of 12 drawings')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
});

test('asks for an update when the cloud holds a newer format', async () => {
  await renderSyncSettings({ remoteDrawings: [createDrawingFixture({ formatVersion: 2 })] });

  expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
});

test('a new phone restores the calendar and the streak', async () => {
  const remoteDrawings = [1, 2, 3].map((dayCount) =>
    createDrawingFixture({
      blot: { blotNumber: TEST_BLOT_NUMBER - dayCount },
      creationDate: new Date(2027, 0, 7 - dayCount, 12),
    }),
  );
  const services = createCloudServices({ switches: { latencyMs: 5000 }, remoteDrawings });
  await renderApp({ services });
  await pressButton('Calendar');

  await advanceTime(10_000);

  expect(screen.getByLabelText('Day streak: 3')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /January, 1 drawing/ })).toHaveLength(3);
});

describe('with a directory as the storage', () => {
  test.each([
    ['Choose folder', true, 'Folder: Blotling 1'],
    ['Change folder', false, 'Folder: Blotling 2'],
  ])('"%s" uploads the library there', async (buttonName, isSignedOut, expectedLabel) => {
    const drawing = createDrawingFixture();
    const switches = { provider: 'directory', isSignedOut };
    const { cloudStorage } = await renderSyncSettings({ switches, drawings: [drawing] });

    await pressButton(buttonName);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(getRemoteDrawing(cloudStorage, drawing.id).strokes).toEqual(drawing.strokes);
  });

  test('disconnecting turns sync off and keeps the drawings', async () => {
    const services = await renderSyncSettings({
      switches: { provider: 'directory' },
      remoteDrawings: [createDrawingFixture()],
    });

    await pressButton('Disconnect folder');

    expect(screen.getByText('Sync off')).toBeOnTheScreen();
    expect(await readStoredDrawings(services)).toMatchObject([{ deleted: false }]);
  });

  test('a directory that cannot be used is reported', async () => {
    const { cloudStorage } = await renderSyncSettings({ switches: { provider: 'directory' } });
    jest.spyOn(cloudStorage, 'chooseDirectory').mockRejectedValue(new Error('no cursor'));

    await pressButton('Change folder');

    expect(screen.getByText(/That folder can't be used/)).toBeOnTheScreen();
  });
});
