/** Acceptance check 2: the blot depends on the local date alone. */
import { Picture } from '@shopify/react-native-skia';
import { screen, within } from '@testing-library/react-native';
import { TABLET_WINDOW, renderApp } from '../support/app/renderApp';
import { hashBitmap, rasterizePicture } from '../support/rendering/bitmaps';
import { setTimeZone } from '../support/setTimeZone';

/** Starts a fresh install, and returns the label and a hash of the pixels of its blot. */
async function readBlotOnFreshDevice(deviceOptions) {
  await renderApp(deviceOptions);
  const blotView = screen.getByRole('img', { name: /^Ink blot/ });
  const label = blotView.props['aria-label'];
  const { picture } = within(blotView).UNSAFE_getByType(Picture).props;
  const pixelHash = hashBitmap(rasterizePicture(picture));
  screen.unmount();
  return { label, pixelHash };
}

test('a phone and a tablet in different zones show the same blot on the same date', async () => {
  setTimeZone('Asia/Tokyo');
  const phoneBlot = await readBlotOnFreshDevice({ date: new Date(2027, 0, 7, 0, 5) });
  setTimeZone('America/Los_Angeles');
  const tabletBlot = await readBlotOnFreshDevice({
    date: new Date(2027, 0, 7, 23, 30),
    windowSize: TABLET_WINDOW,
  });

  expect(phoneBlot.label).toBe('Ink blot No. 372');
  expect(tabletBlot).toEqual(phoneBlot);
});

test('a device on the next date shows another shape', async () => {
  const firstBlot = await readBlotOnFreshDevice({ date: new Date(2027, 0, 7, 12) });
  const secondBlot = await readBlotOnFreshDevice({ date: new Date(2027, 0, 8, 12) });

  expect(secondBlot.pixelHash).not.toBe(firstBlot.pixelHash);
});
