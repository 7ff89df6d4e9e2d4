import { renderHook } from '@testing-library/react-native';
import { UNMOUNT_DISPOSAL_DELAY_MS, useSharedPicture } from '../../src/hooks/useSharedPicture';
import { createEmptyPicture } from '../../src/rendering/recordPicture';

// Under Jest the UI thread's queue runs on a timer, so it stalls until time advances.
const FRAME_MS = 16;

beforeEach(() => jest.useFakeTimers());

function showPictures(pictureCount) {
  const { result, unmount } = renderHook(useSharedPicture);
  const [, setPicture] = result.current;
  const pictures = Array.from({ length: pictureCount }, createEmptyPicture);
  const disposeSpies = pictures.map((picture) => jest.spyOn(picture, 'dispose'));
  pictures.forEach((picture) => setPicture(picture));
  return { unmount, getDisposalCounts: () => disposeSpies.map((spy) => spy.mock.calls.length) };
}

test('disposes no picture while the UI thread is stalled', () => {
  const { getDisposalCounts } = showPictures(100);

  expect(getDisposalCounts()).toEqual(Array(100).fill(0));
});

test('disposes the replaced pictures once the UI thread resumes', async () => {
  const { getDisposalCounts } = showPictures(3);

  await jest.advanceTimersByTimeAsync(FRAME_MS);

  expect(getDisposalCounts()).toEqual([1, 1, 0]);
});

test("keeps the last picture for the screen's exit transition", async () => {
  const { unmount, getDisposalCounts } = showPictures(1);

  unmount();
  await jest.advanceTimersByTimeAsync(UNMOUNT_DISPOSAL_DELAY_MS - FRAME_MS);

  expect(getDisposalCounts()).toEqual([0]);
});

test('disposes the last picture after the exit transition', async () => {
  const { unmount, getDisposalCounts } = showPictures(1);

  unmount();
  await jest.advanceTimersByTimeAsync(UNMOUNT_DISPOSAL_DELAY_MS + FRAME_MS);

  expect(getDisposalCounts()).toEqual([1]);
});
