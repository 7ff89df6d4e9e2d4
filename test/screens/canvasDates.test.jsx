/** A free user who draws across midnight. */
import { screen } from '@testing-library/react-native';
import { drawStroke, renderCanvas } from '../support/app/canvasInput';
import { advanceTime, pressButton } from '../support/app/renderApp';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';

const TWO_MINUTES_TO_MIDNIGHT = new Date(2027, 0, 7, 23, 58);
const SEVEN_MINUTES_MS = 7 * 60_000;

async function drawAcrossMidnight() {
  const services = await renderCanvas({ date: TWO_MINUTES_TO_MIDNIGHT });
  await drawStroke();
  await advanceTime(SEVEN_MINUTES_MS);
  await drawStroke();
  await pressButton('Done');
  return services;
}

test('the drawing keeps its blot and its day', async () => {
  const services = await drawAcrossMidnight();

  expect(await readStoredDrawings(services)).toMatchObject([
    { blotNumber: 372, dayKey: '2027-01-07' },
  ]);
});

test('"Done" opens Result and not Unlock', async () => {
  await drawAcrossMidnight();

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('Today then shows the next number', async () => {
  await drawAcrossMidnight();

  await pressButton('Back');

  expect(await screen.findByText('No. 373')).toBeOnTheScreen();
});

test('a first stroke after midnight dates the drawing with the new day', async () => {
  const services = await renderCanvas({ date: TWO_MINUTES_TO_MIDNIGHT });
  await advanceTime(SEVEN_MINUTES_MS);

  await drawStroke();

  expect(await readStoredDrawings(services)).toMatchObject([
    { blotNumber: 372, dayKey: '2027-01-08' },
  ]);
});
