import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { drawStroke, findPage } from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { readStrokeCounts } from '../support/fixtures/drawingStoreFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const urlListeners = new Set();

beforeEach(() => {
  Linking.addEventListener.mockImplementation((eventName, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

async function openLink(url) {
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
  await advanceTime(500);
}

async function tapReminder({ reminders }) {
  await act(async () => reminders.emitTap());
  await advanceTime(500);
}

const countCanvases = () =>
  screen.queryAllByLabelText('Drawing page', { includeHiddenElements: true }).length;
const getHeading = (name) => screen.getByRole('heading', { name });

/** The first stroke is saved at once; the second waits for the autosave. */
async function drawTwoStrokes() {
  await pressButton('Draw');
  await drawStroke();
  await drawStroke();
}

test("a widget tap that launches the app opens today's blot", async () => {
  let resolveLaunchUrl;
  Linking.getInitialURL.mockReturnValueOnce(new Promise((resolve) => (resolveLaunchUrl = resolve)));
  await renderApp();

  await act(async () => resolveLaunchUrl('blotling://today'));

  await findPage();
  expect(getHeading('No. 372')).toBeOnTheScreen();
});

test("a widget tap after midnight opens the new day's blot from any screen", async () => {
  await renderApp();
  await pressButton('Gallery');
  jest.setSystemTime(new Date(2027, 0, 8, 9));

  await openLink('blotling://today');

  await findPage();
  expect(getHeading('No. 373')).toBeOnTheScreen();
});

test('a link to the open blot keeps its Canvas and its undo history', async () => {
  await renderApp();
  await drawTwoStrokes();

  await openLink('blotling://today');

  expect(countCanvases()).toBe(1);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('a link to another blot saves the open Canvas and replaces it', async () => {
  const services = await renderApp();
  await drawTwoStrokes();

  await openLink('blotling://blot/R-7K2Q9');

  expect(getHeading('R-7K2Q9')).toBeOnTheScreen();
  expect(countCanvases()).toBe(1);
  expect(await readStrokeCounts(services)).toEqual([2]);
});

test('a link leaves a Canvas open when it cannot save', async () => {
  const { fileStorage } = await renderApp();
  await drawTwoStrokes();
  fileStorage.setDiskFull(true);

  await openLink('blotling://blot/R-7K2Q9');

  expect(countCanvases()).toBe(1);
  expect(screen.queryByText('R-7K2Q9', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['blotling://blot/373', "That blot hasn't been printed yet."],
  ['blotling://blot/0', "That link doesn't lead to a blot."],
])('%s opens nothing, even when unlocked, and says why', async (url, expectedMessage) => {
  await renderApp({ services: createUnlockedServices() });

  await openLink(url);

  expect(screen.getByText(expectedMessage, { exact: false })).toBeOnTheScreen();
  expect(countCanvases()).toBe(0);
});

test('a link to a past blot opens Unlock in a locked app', async () => {
  await renderApp();

  await openLink('blotling://blot/367');

  expect(getHeading('Unlock')).toBeOnTheScreen();
  expect(countCanvases()).toBe(0);
});

test('a reminder tap saves the open Canvas and opens Today', async () => {
  const services = await renderApp();
  await drawTwoStrokes();

  await tapReminder(services);

  expect(getHeading('Blotling')).toBeOnTheScreen();
  expect(await readStrokeCounts(services)).toEqual([2]);
});
