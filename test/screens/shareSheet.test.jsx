/** The Share sheet's actions and failures. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { renderResult, renderShareSheet } from '../support/app/renderScreens';
import { findPreview, readCacheFile, shareImage } from '../support/app/shareActions';
import { createDotDrawing } from '../support/fixtures/imageFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

test('shares exactly the previewed file', async () => {
  const services = await renderShareSheet();
  const previewBytes = await readCacheFile(services, (await findPreview()).props.source.uri);

  const sharedBytes = await shareImage(services);

  expect(Buffer.compare(sharedBytes, previewBytes)).toBe(0);
});

test('names the shared file after the blot and the format', async () => {
  const services = await renderShareSheet();

  await shareImage(services);

  expect(services.sharing.sharedImages[0].fileUri).toMatch(/\/Blotling-372-square\.png$/);
});

test.each([
  [{ blotNumber: 372 }, 'No. 372'],
  [{ randomSeed: 'R-7K2Q9' }, 'R-7K2Q9'],
])('"Send number" sends %j as text, with no picture', async (blot, expectedLabel) => {
  const { sharing } = await renderShareSheet(createDotDrawing({ blot }));
  await pressButton('Send number');
  expect(sharing.sharedTexts).toEqual([expect.stringContaining(expectedLabel)]);
  expect(sharing.sharedImages).toEqual([]);
});

test('a double press shares the image once', async () => {
  const { sharing } = await renderShareSheet();
  await findPreview();
  const button = screen.getByRole('button', { name: 'Share image' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(sharing.sharedImages).toHaveLength(1);
});

test('a double press sends the number once, although the first share has resolved', async () => {
  const { sharing } = await renderShareSheet();
  await pressButton('Send number');
  await pressButton('Send number');
  expect(sharing.sharedTexts).toHaveLength(1);
});

test('a text share that never settles does not block the next one', async () => {
  const { sharing } = await renderShareSheet();
  jest.spyOn(sharing, 'shareText').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Send number');
  await advanceTime(1000);

  await pressButton('Send number');

  expect(sharing.shareText).toHaveBeenCalledTimes(2);
});

test('a failed share gives a plain message and can be repeated', async () => {
  const services = await renderShareSheet();
  jest.spyOn(services.sharing, 'shareImage').mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));

  await pressButton('Share image');

  expect(await screen.findByText("Couldn't share the image. Please try again.")).toBeOnTheScreen();
  expect(await shareImage(services)).not.toBeNull();
});

test('closing the sheet while the image renders shares nothing and shows no error', async () => {
  const { sharing } = await renderShareSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Story' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(1000);

  expect(sharing.sharedImages).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a full disk is explained, and "Try again" recovers', async () => {
  const { fileStorage } = await renderResult();
  fileStorage.setDiskFull(true);
  await pressButton('Share');
  await screen.findByText("Couldn't make the image. Your device may be full.");

  fileStorage.setDiskFull(false);
  await pressButton('Try again');

  expect(await findPreview()).toBeOnTheScreen();
});

test('closing the sheet removes the preview and leaves the shared file for its reader', async () => {
  const services = await renderShareSheet();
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
