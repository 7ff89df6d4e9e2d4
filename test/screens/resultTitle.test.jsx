/** The title on Result: whichever way the user leaves, what was typed is kept. */
import { screen } from '@testing-library/react-native';
import { containsRect } from '../../src/rendering/geometry/rects';
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { drawStroke } from '../support/app/canvasInput';
import {
  advanceTime,
  pressButton,
  pressControl,
  setAppState,
  typeText,
} from '../support/app/renderApp';
import { renderResult } from '../support/app/renderScreens';
import { findDrawingPicture, shareImage } from '../support/app/shareActions';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { decodeBitmap, findDifferenceRect } from '../support/rendering/bitmaps';

const PAUSE_MS = 2000;

async function readStoredTitles(services) {
  return (await readStoredDrawings(services)).map(({ title }) => title);
}

async function shareFeedImage(services) {
  await pressButton('Share');
  await pressControl('radio', 'Feed');
  const bitmap = decodeBitmap(await shareImage(services));
  await pressButton('Close');
  return bitmap;
}

test.each([
  ['a pause', () => advanceTime(PAUSE_MS)],
  ['"Back"', () => pressButton('Back')],
  ['a switch to another app', () => setAppState('background')],
  ['"Draw it again"', () => pressButton('More').then(() => pressButton('Draw it again'))],
])('saves the title after %s', async (_, leaveField) => {
  const services = await renderResult();
  await typeText('Title', ' Heron ');
  await leaveField();
  expect(await readStoredTitles(services)).toEqual(['Heron']);
});

test('a title typed just before "Edit" survives the next stroke without a conflict copy', async () => {
  const services = await renderResult();
  await typeText('Title', 'Heron');

  await pressButton('Edit');
  await drawStroke();
  await pressButton('Done');
  await findDrawingPicture();

  expect(await readStoredTitles(services)).toEqual(['Heron']);
});

test('stores no title when only invisible characters were typed', async () => {
  const services = await renderResult();
  await typeText('Title', '\u200b\u3164');
  await advanceTime(PAUSE_MS);
  expect(await readStoredTitles(services)).toEqual(['']);
});

test('a save between two words leaves the space in the field', async () => {
  await renderResult();
  await typeText('Title', 'Grey ');
  await advanceTime(PAUSE_MS);
  expect(screen.getByLabelText('Title').props.value).toBe('Grey ');
});

test('a title is in the caption of an export made right after typing', async () => {
  const services = await renderResult();
  const untitledBitmap = await shareFeedImage(services);

  await typeText('Title', 'Heron');
  const titledBitmap = await shareFeedImage(services);

  const differenceRect = findDifferenceRect(titledBitmap, untitledBitmap);
  expect(differenceRect).not.toBeNull();
  expect(containsRect(getFormatLayout('feed').captionRect, differenceRect)).toBe(true);
});

describe('when the disk is full', () => {
  async function failToSaveTitle() {
    const services = await renderResult();
    services.fileStorage.setDiskFull(true);
    await typeText('Title', 'Heron');
    await advanceTime(PAUSE_MS);
    return services;
  }

  test('the title is marked as unsaved', async () => {
    await failToSaveTitle();

    expect(screen.getByText('Not saved yet.')).toBeOnTheScreen();
  });

  test('the title is saved once there is space', async () => {
    const services = await failToSaveTitle();

    await setAppState('background');
    services.fileStorage.setDiskFull(false);
    await setAppState('active');

    expect(await readStoredTitles(services)).toEqual(['Heron']);
  });

  test('"Back" leaves only after a confirmation', async () => {
    await failToSaveTitle();
    await pressButton('Back');
    expect(screen.getByText('Leave without the title?')).toBeOnTheScreen();
    await pressButton('Leave anyway');
    expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
  });
});
