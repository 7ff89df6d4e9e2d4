import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { createNativeFileStorage } from '../../src/native/createNativeFileStorage';
import { resetMockDevice } from '../support/native/mockExpoFileSystem';

jest.mock('expo-file-system', () => require('../support/native/mockExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../support/native/mockExpoFileSystem'));

beforeEach(resetMockDevice);

describe.each([
  ['the fake', createFakeFileStorage],
  ['the native adapter', createNativeFileStorage],
])('%s', (_name, createFileStorage) => {
  test.each([
    ['readText', null],
    ['readBytes', null],
    ['getFileInfo', null],
    ['listFiles', []],
    ['listFileNames', []],
    ['removeFile', undefined],
  ])('%s of a missing path resolves to %j', async (methodName, expectedResult) => {
    expect(await createFileStorage().documents[methodName]('missing')).toEqual(expectedResult);
  });

  test('creates the parent directory of a written file', async () => {
    const { documents } = createFileStorage();

    await documents.writeFile('drawings/a.json', 'é');

    expect(await documents.readText('drawings/a.json')).toBe('é');
  });

  test('lists a written file with its size in bytes', async () => {
    const { documents } = createFileStorage();

    await documents.writeFile('drawings/a.json', 'é');

    expect(await documents.listFiles('drawings')).toEqual([
      { fileName: 'a.json', byteCount: 2, modifiedAt: expect.any(Number) },
    ]);
  });

  test('keeps the cache apart from the documents', async () => {
    const { documents, cache } = createFileStorage();

    await cache.writeFile('a.png', Uint8Array.of(137, 0));

    expect(await cache.readBytes('a.png')).toEqual(Uint8Array.of(137, 0));
    expect(await documents.readBytes('a.png')).toBeNull();
  });

  test('moves a file over an existing one', async () => {
    const { documents } = createFileStorage();
    await documents.writeFile('drawings/a.json', 'old');
    await documents.writeFile('drawings/a.json.tmp', 'new');

    await documents.moveFile('drawings/a.json.tmp', 'drawings/a.json');

    expect(await documents.readText('drawings/a.json')).toBe('new');
    expect(await documents.listFileNames('drawings')).toEqual(['a.json']);
  });

  test('puts the cache key in the URI', () => {
    const uri = createFileStorage().documents.getFileUri('thumbnails/a.png', '#1');

    expect(uri).toMatch(/^file:.*\/documents\/thumbnails\/a\.png\?v=%231$/);
  });
});
