/** Acceptance check 11: a drawing, and its deletion, reach the other device within a minute. */
import { drawStroke, readCanvasHash } from '../support/app/canvasInput';
import { waitForSync } from '../support/app/journeyActions';
import { pressButton, sendAccessibilityAction } from '../support/app/renderApp';
import { renderSyncedApps } from '../support/app/renderSyncedApps';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';

test('a drawing made on the phone opens on the tablet with the same pixels', async () => {
  const { phone, tablet } = await renderSyncedApps();
  await pressButton('Draw', phone);
  await drawStroke(undefined, { app: phone });
  const expectedHash = await readCanvasHash(phone);

  await pressButton('Done', phone);
  await waitForSync();

  expect(tablet.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  await pressButton('Continue', tablet);
  expect(await readCanvasHash(tablet)).toBe(expectedHash);
});

test('the drawing also reaches a tablet that was left on the Canvas', async () => {
  const { phone, tablet } = await renderSyncedApps();
  await pressButton('Draw', tablet);
  await pressButton('Draw', phone);

  await drawStroke(undefined, { app: phone });
  await waitForSync();

  expect(await readStoredDrawings(tablet.services)).toHaveLength(1);
});

test('deleting a drawing on the tablet removes it on the phone', async () => {
  const { phone, tablet } = await renderSyncedApps([createDrawingFixture()]);
  await phone.findByRole('button', { name: 'Continue' });
  await pressButton('Gallery', tablet);
  const row = await tablet.findByRole('button', { name: 'No. 372, 7 January 2027' });

  await sendAccessibilityAction(row, 'delete');
  await pressButton('Delete', tablet);
  await waitForSync();

  expect(phone.getByRole('button', { name: 'Draw' })).toBeOnTheScreen();
  expect(phone.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});
