/** The `sharing` service: its contract on the fake and the real adapter, then the native options. */
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createNativeSharing } from '../../src/native/createNativeSharing';
import { createFakeSharing } from '../support/services/createFakeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = { fileUri: 'file:///cache/a.png', fileName: 'a.png', anchor: null };

beforeEach(() => {
  shareAsync.mockReset();
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.dismissedAction });
});

function setUpFakeSharing() {
  const sharing = createFakeSharing();
  return {
    sharing,
    getSharedUris: () => sharing.sharedImages.map(({ fileUri }) => fileUri),
    getSharedTexts: () => sharing.sharedTexts,
  };
}

function setUpNativeSharing() {
  return {
    sharing: createNativeSharing(),
    getSharedUris: () => shareAsync.mock.calls.map(([fileUri]) => fileUri),
    getSharedTexts: () => Share.share.mock.calls.map(([{ message }]) => message),
  };
}

describe.each([
  ['fake', setUpFakeSharing],
  ['native', setUpNativeSharing],
])('%s sharing', (_, setUpSharing) => {
  test('shareImage sends the file and no text', async () => {
    const { sharing, getSharedUris, getSharedTexts } = setUpSharing();
    await sharing.shareImage(IMAGE);
    expect([getSharedUris(), getSharedTexts()]).toEqual([[IMAGE.fileUri], []]);
  });

  test('shareText sends the text and no file', async () => {
    const { sharing, getSharedUris, getSharedTexts } = setUpSharing();
    await sharing.shareText({ text: 'No. 372', anchor: null });
    expect([getSharedUris(), getSharedTexts()]).toEqual([[], ['No. 372']]);
  });
});

describe('createNativeSharing', () => {
  test("passes the PNG type and the anchor view's rectangle", async () => {
    const rect = { x: 150, y: 900, width: 520, height: 50 };
    const anchor = { getBoundingClientRect: () => ({ ...rect, top: 900 }) };
    await createNativeSharing().shareImage({ ...IMAGE, anchor });
    const expectedOptions = { mimeType: 'image/png', UTI: 'public.png', anchor: rect };
    expect(shareAsync).toHaveBeenCalledWith(IMAGE.fileUri, expectedOptions);
  });

  test('resolves when the user dismisses a text share', async () => {
    const sharePromise = createNativeSharing().shareText({ text: 'No. 372', anchor: null });
    await expect(sharePromise).resolves.toBeUndefined();
  });

  test('rejects when the platform cannot share the file', async () => {
    shareAsync.mockRejectedValue(new Error('ERR_FILE_PERMISSION'));
    await expect(createNativeSharing().shareImage(IMAGE)).rejects.toThrow('ERR_FILE_PERMISSION');
  });
});
