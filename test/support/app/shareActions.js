/** Drives Result and the Share sheet, and reads back what they show and share. */
import { screen, waitFor } from '@testing-library/react-native';
import { SHARE_COLOURS } from '../../../src/rendering/share/shareTheme';
import { getColour, rasterizePicture } from '../rendering/bitmaps';
import { pressButton } from './renderApp';

// Fake milliseconds.
const WAIT_OPTIONS = { timeout: 10_000 };

/** Opens the drawing whose Gallery row matches `rowName`, starting from Today. */
export async function openResult(rowName = /January 2027/) {
  await pressButton(/^Gallery/);
  await pressButton(rowName);
  await findDrawingPicture();
}

export function findDrawingPicture() {
  return screen.findByRole('img', { name: /^Your drawing/, busy: false }, WAIT_OPTIONS);
}

export function findPreview() {
  return screen.findByRole('img', { name: 'Preview' }, WAIT_OPTIONS);
}

export function readCacheFile({ fileStorage: { cache } }, fileUri) {
  const [path] = fileUri.slice(cache.getFileUri('').length).split('?');
  return cache.readBytes(path);
}

/** Presses "Share image" and resolves to the bytes of the file that the system sheet received. */
export async function shareImage(services) {
  const { sharedImages } = services.sharing;
  const expectedCount = sharedImages.length + 1;
  await pressButton('Share image');
  await waitFor(() => expect(sharedImages).toHaveLength(expectedCount), WAIT_OPTIONS);
  return readCacheFile(services, sharedImages.at(-1).fileUri);
}

/** Rasterizes the last Skia view of a page, which is the one on top, `size` pixels square. */
export function readDisplayedPage(size) {
  const originalBlot = screen.queryByTestId('original-blot')?.findByType('skPicture');
  const { picture } = screen
    .UNSAFE_getAllByType('skPicture')
    .findLast((element) => element !== originalBlot).props;
  return rasterizePicture(picture.get?.() ?? picture, size);
}

/** Whether the middle row of the layout's watermark crosses text in the watermark's colour. */
export function hasWatermark(bitmap, { watermarkRect: { x, y, width, height } }) {
  const readRowColour = (_, index) => getColour(bitmap, { x: x + index, y: y + height / 2 });
  return Array.from({ length: width }, readRowColour).includes(SHARE_COLOURS.accent);
}
