/** Starts index.js as a phone does: every real adapter, over mocked platform packages. */
import preferenceStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules, Platform } from 'react-native';
import '../../index';
import { drawStroke } from '../support/app/canvasInput';
import { mockProvider, resetMockProvider } from '../support/native/mockDocumentTreeModule';
import { Paths, mockDevice, resetMockDevice } from '../support/native/mockExpoFileSystem';
import { resetNotificationSystem } from '../support/native/mockExpoNotifications';
import { mockContainer, resetMockContainer } from '../support/native/mockICloudStorageModule';
import { resetStoreBillingModule } from '../support/native/mockStoreBilling';
import { resetWidgetSystem } from '../support/native/mockWidgetPackages';
import { readHomeScreen } from '../support/native/readHomeScreen';
import {
  advanceTime,
  pressButton,
  setAppState,
  setUpDevice,
  waitForToday,
} from '../support/app/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => require('../support/native/mockExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../support/native/mockExpoFileSystem'));
jest.mock('expo-notifications', () => require('../support/native/mockExpoNotifications'));
jest.mock('expo-widgets', () => require('../support/native/mockWidgetPackages').expoWidgets);
jest.mock('react-native-android-widget', () =>
  require('../support/native/mockWidgetPackages').createAndroidWidgetPackage(),
);
jest.mock('../../modules/document-tree', () => require('../support/native/mockDocumentTreeModule'));
jest.mock('../../modules/icloud-storage', () =>
  require('../support/native/mockICloudStorageModule'),
);
jest.mock('../../modules/store-billing', () => require('../support/native/mockStoreBilling'));
jest.mock('../../modules/stylus', () => ({ StylusView: 'StylusView' }));

const [RootComponent] = registerRootComponent.mock.lastCall;
const requestNetwork = jest.fn(() => new Promise(() => {}));

beforeEach(async () => {
  resetMockDevice();
  resetMockContainer();
  resetMockProvider();
  resetNotificationSystem();
  resetStoreBillingModule();
  resetWidgetSystem();
  await preferenceStorage.clear();
  // NetInfo's own JavaScript runs. Given this state, it polls a URL unless that is turned off.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  requestNetwork.mockClear();
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
});

async function launchWithSync() {
  setUpDevice();
  render(<RootComponent />);
  await waitForToday();
  if (Platform.OS === 'android') {
    await pressButton('Settings');
    await pressButton(/Choose folder/);
    await pressButton('Back');
  }
}

async function finishDrawing() {
  await pressButton('Draw');
  await drawStroke();
  await pressButton('Done');
  await advanceTime(1000);
}

function readDiskDrawings() {
  return [...mockDevice.files]
    .filter(([uri]) => uri.startsWith(`${Paths.document.uri}drawings/`))
    .map(([, { bytes }]) => JSON.parse(Buffer.from(bytes)));
}

function readCloudFile(fileName) {
  const file =
    Platform.OS === 'ios'
      ? mockContainer.files.get(fileName)
      : [...mockProvider.documents.values()].find(({ name }) => name === fileName);
  return file.data.toString();
}

test('a finished drawing is on the disk and in the cloud', async () => {
  await launchWithSync();

  await finishDrawing();

  const drawings = readDiskDrawings();
  expect(drawings).toMatchObject([{ blotNumber: 372, strokes: [expect.any(Object)] }]);
  expect(JSON.parse(readCloudFile(`${drawings[0].id}.json`))).toEqual(drawings[0]);
  expect(readCloudFile(`${drawings[0].id}.jpg`).slice(0, 10)).toContain('JFIF');
});

test('a finished drawing is on the home screen after leaving the app', async () => {
  await launchWithSync();
  await finishDrawing();

  await setAppState('background');
  await advanceTime(1000);

  expect((await readHomeScreen()).texts).toContain('YOUR DRAWING');
});

test('launching, drawing and syncing make no network request', async () => {
  await launchWithSync();

  await finishDrawing();
  await advanceTime(60_000);

  expect(requestNetwork).not.toHaveBeenCalled();
});
