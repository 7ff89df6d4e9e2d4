/** The Share sheet's actions and failures. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUnlockedServices } from '../support/createUnlockedServices';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { findPreview, openResult, readCacheFile, shareImage } from '../support/shareActions';
import { createDotDrawing } from '../support/sharingFixtures';

async function openShareSheet(drawing = createDotDrawing()) {
  const services = await renderApp({ drawings: [drawing] });
  await openResult();
  await pressButton('Share');
  return services;
}

test('shares exactly the previewed file, under a readable name', async () => {
  const services = await openShareSheet();
  const previewBytes = await readCacheFile(services, (await findPreview()).props.source.uri);

  const sharedBytes = await shareImage(services);

  expect(Buffer.compare(sharedBytes, previewBytes)).toBe(0);
  expect(services.sharing.sharedImages[0].fileUri).toMatch(/\/Blotling-372-square\.png$/);
});

test.each([
  [{ blotNumber: 372 }, 'No. 372'],
  [{ randomSeed: 'R-7K2Q9' }, 'R-7K2Q9'],
])('"Send number" sends %j as text, with no picture', async (blot, expectedLabel) => {
  const { sharing } = await openShareSheet(createDotDrawing({ blot }));
  await pressButton('Send number');
  expect(sharing.sharedTexts).toEqual([expect.stringContaining(expectedLabel)]);
  expect(sharing.sharedImages).toEqual([]);
});

test('a double press shares the image once', async () => {
  const { sharing } = await openShareSheet();
  await findPreview();
  const button = screen.getByRole('button', { name: 'Share image' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(sharing.sharedImages).toHaveLength(1);
});

test('a double press sends the number once, although the first share has resolved', async () => {
  const { sharing } = await openShareSheet();
  await pressButton('Send number');
  await pressButton('Send number');
  expect(sharing.sharedTexts).toHaveLength(1);
});

test('a text share that never settles does not block the next one', async () => {
  const { sharing } = await openShareSheet();
  jest.spyOn(sharing, 'shareText').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Send number');
  await advanceTime(1000);

  await pressButton('Send number');

  expect(sharing.shareText).toHaveBeenCalledTimes(2);
});

test('a failed share gives a plain message and can be repeated', async () => {
  const services = await openShareSheet();
  jest.spyOn(services.sharing, 'shareImage').mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));

  await pressButton('Share image');

  expect(await screen.findByText("Couldn't share the image. Please try again.")).toBeOnTheScreen();
  expect(await shareImage(services)).not.toBeNull();
});

test('closing the sheet while the image renders shares nothing and shows no error', async () => {
  const { sharing } = await openShareSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Story' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(1000);

  expect(sharing.sharedImages).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a full disk is explained, and "Try again" recovers', async () => {
  const { fileStorage } = await renderApp({ drawings: [createDotDrawing()] });
  await openResult();
  fileStorage.setDiskFull(true);
  await pressButton('Share');
  await screen.findByText("Couldn't make the image. Your device may be full.");

  fileStorage.setDiskFull(false);
  await pressButton('Try again');

  expect(await findPreview()).toBeOnTheScreen();
});

test('closing the sheet removes the preview and leaves the shared file for its reader', async () => {
  const services = await openShareSheet();
  await shareImage(services);
  await pressButton('Close');
  expect(await services.fileStorage.cache.listFileNames('exports')).toEqual([
    'Blotling-372-square.png',
  ]);
});

test('a month is shared without the formats and "Send number"', async () => {
  const services = createUnlockedServices();
  await renderApp({ services, drawings: [createDotDrawing()] });
  await pressButton(/^Calendar/);
  await pressButton('Share month');

  await shareImage(services);

  expect(services.sharing.sharedImages[0].fileName).toBe('Blotling-January-2027.png');
  expect(screen.queryByRole('radio', { name: 'Square' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Send number' })).toBeNull();
});
