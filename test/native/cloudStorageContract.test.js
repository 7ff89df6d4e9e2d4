import { Platform } from 'react-native';
import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { MAX_FILE_BYTE_COUNT } from '../../src/drawing/drawingFormat';
import { createDirectoryCloudStorage } from '../../src/native/createDirectoryCloudStorage';
import { createICloudStorage } from '../../src/native/createICloudStorage';
import { createNativeCloudStorage } from '../../src/native/createNativeCloudStorage';
import { LISTING_MAX_AGE_MS } from '../../src/native/openDocumentTree';
import { advanceClock } from '../support/fakeClock';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures/drawingFixtures';
import {
  documentTreeModule,
  mockProvider,
  resetMockProvider,
} from '../support/native/mockDocumentTreeModule';
import { mockDevice, resetMockDevice } from '../support/native/mockExpoFileSystem';
import {
  iCloudStorageModule,
  mockContainer,
  resetMockContainer,
} from '../support/native/mockICloudStorageModule';
import { createFakePreferenceStorage } from '../support/services/createFakePreferenceStorage';
import { readListedDrawings, startDevice } from '../support/sync/syncDevices';

jest.mock('expo-file-system', () => require('../support/native/mockExpoFileSystem'));
jest.mock('../../modules/document-tree', () => require('../support/native/mockDocumentTreeModule'));
jest.mock('../../modules/icloud-storage', () =>
  require('../support/native/mockICloudStorageModule'),
);

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_DATE });
  resetMockDevice();
  resetMockContainer();
  resetMockProvider();
});
afterEach(() => jest.useRealTimers());

function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

async function connectDirectory(preferenceStorage = createFakePreferenceStorage()) {
  const cloudStorage = createDirectoryCloudStorage({ preferenceStorage });
  await cloudStorage.chooseDirectory();
  return cloudStorage;
}

async function setUpFakeCloud() {
  const cloudStorage = createFakeCloudStorage();
  const { setState } = cloudStorage.switches;
  return {
    cloudStorage,
    otherDeviceStorage: cloudStorage,
    getStoredBytes: (fileName) => cloudStorage.getFiles().get(fileName).content,
    changeLocation: () => setState({ locationNumber: 2 }),
    signOut: () => setState({ isSignedOut: true }),
    startOutage: () => setState({ isUnavailable: true }),
    fillQuota: () => setState({ isQuotaExceeded: true }),
  };
}

async function setUpICloud() {
  return {
    cloudStorage: createICloudStorage(),
    otherDeviceStorage: createICloudStorage(),
    getStoredBytes: (fileName) => mockContainer.files.get(fileName).data,
    changeLocation: () => (mockContainer.accountId = 'second'),
    signOut: () => (mockContainer.error = createNativeError('ERR_SIGNED_OUT')),
    startOutage: () => (mockContainer.error = createNativeError('ERR_UNEXPECTED')),
    fillQuota: () => (mockContainer.isOverQuota = true),
  };
}

async function setUpDirectory() {
  const cloudStorage = await connectDirectory();
  return {
    cloudStorage,
    otherDeviceStorage: await connectDirectory(),
    getStoredBytes: (fileName) =>
      [...mockProvider.documents.values()].find(({ name }) => name === fileName).data,
    changeLocation() {
      mockDevice.pickedUri = 'content://cloud/tree/second/';
      return cloudStorage.chooseDirectory();
    },
    signOut: () => (mockProvider.error = createNativeError('ERR_ACCESS_REVOKED')),
    startOutage: () => (mockProvider.error = createNativeError('ERR_UNEXPECTED')),
    fillQuota: () => (mockProvider.writeError = new Error('write failed: ENOSPC')),
  };
}

describe.each([
  ['the fake', setUpFakeCloud],
  ['the iCloud adapter', setUpICloud],
  ['the directory adapter', setUpDirectory],
])('%s', (_name, setUpCloud) => {
  test('reads a file that does not exist as null', async () => {
    const { cloudStorage } = await setUpCloud();

    expect(await cloudStorage.readFile('a.json')).toBeNull();
  });

  test('lists and reads a written file with the same versionTag', async () => {
    const { cloudStorage } = await setUpCloud();

    await cloudStorage.writeFile('a.json', '"Héron 🐦"');

    const { content, versionTag } = await cloudStorage.readFile('a.json');
    expect(content).toBe('"Héron 🐦"');
    expect(await cloudStorage.listFiles()).toEqual([
      { fileName: 'a.json', versionTag, modifiedAt: expect.any(Number) },
    ]);
  });

  test('replaces a file whole with shorter content', async () => {
    const { cloudStorage } = await setUpCloud();
    await cloudStorage.writeFile('a.json', '[1,2,3,4]');

    await cloudStorage.writeFile('a.json', '[]');

    expect(await cloudStorage.listFiles()).toHaveLength(1);
    expect((await cloudStorage.readFile('a.json')).content).toBe('[]');
  });

  test('changes the versionTag when another device writes content of equal length', async () => {
    const { cloudStorage, otherDeviceStorage } = await setUpCloud();
    await cloudStorage.writeFile('a.json', '[1]');
    const { versionTag } = await cloudStorage.readFile('a.json');

    await otherDeviceStorage.writeFile('a.json', '[2]');

    expect((await cloudStorage.readFile('a.json')).versionTag).not.toBe(versionTag);
  });

  test('stores bytes unchanged', async () => {
    const { cloudStorage, getStoredBytes } = await setUpCloud();

    await cloudStorage.writeFile('a.jpg', Uint8Array.of(137, 0, 255));

    expect([...getStoredBytes('a.jpg')]).toEqual([137, 0, 255]);
  });

  test('reads an oversized file without its content', async () => {
    const { cloudStorage } = await setUpCloud();

    await cloudStorage.writeFile('a.json', new Uint8Array(MAX_FILE_BYTE_COUNT + 1));

    expect(await cloudStorage.readFile('a.json')).toEqual({
      content: null,
      versionTag: expect.any(String),
    });
  });

  test('removes a listed file', async () => {
    const { cloudStorage } = await setUpCloud();
    await cloudStorage.writeFile('a.json', '[]');
    await cloudStorage.listFiles();

    await cloudStorage.removeFile('a.json');

    expect(await cloudStorage.readFile('a.json')).toBeNull();
    expect(await cloudStorage.listFiles()).toEqual([]);
  });

  test('changes the location id with the account or directory', async () => {
    const { cloudStorage, changeLocation } = await setUpCloud();
    const { id } = await cloudStorage.getLocation();

    await changeLocation();

    expect((await cloudStorage.getLocation()).id).not.toBe(id);
  });

  describe.each([
    ['signedOut', 'signOut'],
    ['unavailable', 'startOutage'],
  ])('rejects with %s', (code, causeName) => {
    test.each(['listFiles', 'readFile', 'writeFile', 'removeFile'])(
      'from %s',
      async (methodName) => {
        const cloud = await setUpCloud();

        cloud[causeName]();

        await expect(cloud.cloudStorage[methodName]('a.json', '[]')).rejects.toMatchObject({
          code,
        });
      },
    );
  });

  test('makes sync wait with quotaExceeded when the storage is full', async () => {
    const { cloudStorage, fillQuota } = await setUpCloud();
    const { drawingStore, syncEngine } = await startDevice({ cloudStorage });

    fillQuota();
    await drawingStore.saveDrawing(createDrawingFixture());
    await advanceClock(60_000);

    expect(syncEngine.getState()).toMatchObject({ status: 'waiting', cause: 'quotaExceeded' });
  });

  test('carries a drawing between two sync engines', async () => {
    const { cloudStorage, otherDeviceStorage } = await setUpCloud();
    const phone = await startDevice({ cloudStorage });
    const tablet = await startDevice({ cloudStorage: otherDeviceStorage });

    const savedDrawing = await phone.drawingStore.saveDrawing(createDrawingFixture());
    await advanceClock(60_000);

    expect(await readListedDrawings(tablet)).toEqual([{ ...savedDrawing, syncState: 'synced' }]);
  });
});

test('iCloud does not report a listed file as absent before its placeholder arrives', async () => {
  const cloudStorage = createICloudStorage();
  await cloudStorage.writeFile('a.json', '[]');
  await cloudStorage.listFiles();
  jest.spyOn(iCloudStorageModule, 'readFile').mockResolvedValueOnce(null);

  await expect(cloudStorage.readFile('a.json')).rejects.toMatchObject({ code: 'unavailable' });
});

describe('the chosen directory', () => {
  test('is remembered after a restart', async () => {
    const preferenceStorage = createFakePreferenceStorage();
    await connectDirectory(preferenceStorage);

    const location = await createDirectoryCloudStorage({ preferenceStorage }).getLocation();

    expect(location.name).toBe('first');
  });

  test('stays when the picker is cancelled', async () => {
    const cloudStorage = await connectDirectory();
    mockDevice.pickedUri = null;

    await cloudStorage.chooseDirectory();

    expect((await cloudStorage.getLocation()).name).toBe('first');
  });

  test('keeps its files when it is disconnected', async () => {
    const cloudStorage = await connectDirectory();
    await cloudStorage.writeFile('a.json', '[]');

    await cloudStorage.disconnectDirectory();

    await expect(cloudStorage.getLocation()).rejects.toMatchObject({ code: 'signedOut' });
    expect(mockProvider.documents.size).toBe(1);
  });

  test('is listed again for an unknown name once the listing is old', async () => {
    const { cloudStorage, otherDeviceStorage } = await setUpDirectory();
    await cloudStorage.listFiles();
    await otherDeviceStorage.writeFile('a.json', '[1]');

    jest.advanceTimersByTime(LISTING_MAX_AGE_MS);

    expect((await cloudStorage.readFile('a.json')).content).toBe('[1]');
  });

  test('reads an oversized file without its content when the provider reports no size', async () => {
    const cloudStorage = await connectDirectory();
    await cloudStorage.writeFile('a.json', new Uint8Array(MAX_FILE_BYTE_COUNT + 1));
    jest
      .spyOn(documentTreeModule, 'getDocument')
      .mockResolvedValueOnce({ byteCount: 0, modifiedAt: 1 });

    expect((await cloudStorage.readFile('a.json')).content).toBeNull();
  });

  test('receives a drawing after a write that its provider never finished', async () => {
    const { cloudStorage, otherDeviceStorage } = await setUpDirectory();
    const { drawingStore } = await startDevice({ cloudStorage });
    jest.spyOn(documentTreeModule, 'writeText').mockReturnValueOnce(new Promise(() => {}));

    const { id, strokes } = await drawingStore.saveDrawing(createDrawingFixture());
    await advanceClock(120_000);

    const { content } = await otherDeviceStorage.readFile(`${id}.json`);
    expect(JSON.parse(content).strokes).toEqual(strokes);
  });

  test('gains no duplicate when another device has just created the same name', async () => {
    const { cloudStorage, otherDeviceStorage } = await setUpDirectory();
    await cloudStorage.listFiles();
    await otherDeviceStorage.writeFile('a.json', '[1]');

    await expect(cloudStorage.writeFile('a.json', '[2]')).rejects.toMatchObject({
      code: 'unavailable',
    });

    expect(await cloudStorage.listFiles()).toMatchObject([{ fileName: 'a.json' }]);
  });
});

test("createNativeCloudStorage selects the platform's own storage", () => {
  const { provider } = createNativeCloudStorage({
    preferenceStorage: createFakePreferenceStorage(),
  });

  expect(provider).toBe({ ios: 'icloud', android: 'directory' }[Platform.OS]);
});
