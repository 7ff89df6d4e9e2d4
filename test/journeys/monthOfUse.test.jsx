/**
 * March 2027 on a phone and a tablet that share a cloud and a store account. The month is played
 * once, through the screens; each test then launches a device and checks one thing that it left.
 */
import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { drawStroke } from '../support/app/canvasInput';
import {
  deleteOpenDrawing,
  readGallery,
  setConnected,
  waitForSync,
} from '../support/app/journeyActions';
import {
  pressButton,
  renderApp,
  renderApps,
  setAppState,
  typeText,
} from '../support/app/renderApp';
import { hasWatermark, shareImage } from '../support/app/shareActions';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { decodeBitmap } from '../support/rendering/bitmaps';
import { createTestServices } from '../support/services/createTestServices';

const accountServices = { cloudStorage: createFakeCloudStorage(), billing: createFakeBilling() };
const phoneServices = createTestServices(accountServices);
const tabletServices = createTestServices(accountServices);
const sharedImages = [];

/** The blot of day 1 is No. 425. */
function getMarchDate(day) {
  return new Date(2027, 2, day, 19);
}

async function advanceToDay(day) {
  await waitForSync();
  await setAppState('background');
  jest.setSystemTime(getMarchDate(day));
  await setAppState('active');
}

/** Opens a Canvas with `buttonName`, draws one stroke, runs `actOnResult` and goes back. */
async function addStroke(app, buttonName, actOnResult) {
  await pressButton(buttonName, app);
  await drawStroke(undefined, { app });
  await pressButton('Done', app);
  await app.findByLabelText('Title');
  await actOnResult?.(app);
  await pressButton('Back', app);
}

async function shareDrawing(app) {
  await pressButton('Share', app);
  sharedImages.push(await shareImage(app.services));
  await pressButton('Close', app);
}

async function playFreeDays(phone, tablet) {
  await addStroke(phone, 'Draw', shareDrawing);
  await advanceToDay(2);
  await addStroke(tablet, 'Draw', () => typeText('Title', 'Heron', tablet));
  await waitForSync();
  await addStroke(phone, 'Continue');

  // Days 3 to 5: the phone is offline.
  await setConnected(phone, false);
  for (const day of [3, 4, 5]) {
    await advanceToDay(day);
    await addStroke(phone, 'Draw');
  }
  await setConnected(phone, true);

  // Day 9: the tablet deletes the phone's drawing of day 3.
  await advanceToDay(9);
  await pressButton('Calendar', tablet);
  await pressButton('3 March, 1 drawing', tablet);
  await deleteOpenDrawing(tablet);
  await pressButton('Back', tablet);

  // Day 10: the phone's disk is full at the first attempt to leave the Canvas.
  await advanceToDay(10);
  phoneServices.fileStorage.setDiskFull(true);
  await pressButton('Draw', phone);
  await drawStroke(undefined, { app: phone });
  await pressButton('Back', phone);
  await pressButton('Cancel', phone);
  phoneServices.fileStorage.setDiskFull(false);
  await pressButton('Back', phone);
}

async function playUnlockedDays(phone, tablet) {
  // Day 15: the phone buys the unlock to draw the blot of day 7.
  await advanceToDay(15);
  await pressButton('Calendar', phone);
  await pressButton('7 March, locked', phone);
  await addStroke(phone, 'Buy', shareDrawing);
  await pressButton('Back', phone);
  await advanceToDay(16);
  await addStroke(tablet, 'Random blot');

  // Day 30: both devices extend one drawing while the tablet is offline.
  await advanceToDay(30);
  await addStroke(phone, 'Draw');
  await waitForSync();
  await setConnected(tablet, false);
  await addStroke(tablet, 'Continue');
  await addStroke(phone, 'Continue');
  await setConnected(tablet, true);

  // Day 31: the purchase is refunded.
  await advanceToDay(31);
  await act(async () => accountServices.billing.refundPurchase());
  await addStroke(phone, 'Draw', shareDrawing);
  await waitForSync();
}

beforeAll(async () => {
  const apps = await renderApps([phoneServices, tabletServices], { date: getMarchDate(1) });
  const phone = { ...apps[0], services: phoneServices };
  const tablet = { ...apps[1], services: tabletServices };
  await playFreeDays(phone, tablet);
  await playUnlockedDays(phone, tablet);
  screen.unmount();
});

test('only the image shared between the purchase and the refund has no watermark', () => {
  const layout = getFormatLayout('square');

  const watermarks = sharedImages.map((bytes) => hasWatermark(decodeBitmap(bytes), layout));

  expect(watermarks).toEqual([true, false, true]);
});

test('both devices store the same drawings', async () => {
  const phoneDrawings = await readStoredDrawings(phoneServices);

  expect(new Set(await readStoredDrawings(tabletServices))).toEqual(new Set(phoneDrawings));
});

test('every stroke is stored once, under its day and its blot', async () => {
  const drawings = (await readStoredDrawings(phoneServices)).filter(({ deleted }) => !deleted);

  const rows = drawings.map(({ dayKey, blotNumber, strokes, title }) => [
    dayKey,
    blotNumber,
    strokes.length,
    title,
  ]);

  expect(rows.sort()).toEqual([
    ['2027-03-01', 425, 1, ''],
    ['2027-03-02', 426, 2, 'Heron'],
    ['2027-03-04', 428, 1, ''],
    ['2027-03-05', 429, 1, ''],
    ['2027-03-10', 434, 1, ''],
    ['2027-03-15', 431, 1, ''],
    ['2027-03-16', null, 1, ''],
    ['2027-03-30', 454, 2, ''],
    ['2027-03-30', 454, 2, ''],
    ['2027-03-31', 455, 1, ''],
  ]);
});

describe.each([
  ['phone', phoneServices],
  ['tablet', tabletServices],
])('the %s', (_, services) => {
  beforeEach(() => renderApp({ services, date: getMarchDate(31) }));

  test('counts the drawn days without the deleted one', () => {
    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days drawn: 9')).toBeOnTheScreen();
  });

  test('lists the concurrent edits as one drawing and one conflict copy', async () => {
    const labels = await readGallery(screen);

    expect(labels.filter((label) => label.startsWith('No. 454')).sort()).toEqual([
      'No. 454, 30 March 2027',
      'No. 454, 30 March 2027, Conflict copy',
    ]);
  });

  test('locks missed days again after the refund', async () => {
    await pressButton('Calendar');

    expect(screen.getByRole('button', { name: '8 March, locked' })).toBeOnTheScreen();
  });

  test('still opens the back-drawn blot after the refund', async () => {
    await pressButton('Calendar');

    await pressButton('7 March, drawn later');

    expect(await screen.findByRole('heading', { name: 'No. 431' })).toBeOnTheScreen();
  });
});
