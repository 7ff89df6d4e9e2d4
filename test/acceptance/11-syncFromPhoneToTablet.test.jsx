/** Acceptance check 11: a drawing, and its deletion, reach the other device within a minute. */
import { fireEvent } from '@testing-library/react-native';
import { drawStroke, readCanvasHash } from '../support/canvasInput';
import { createDrawingFixture } from '../support/fixtures';
import { waitForSync } from '../support/journeyActions';
import { pressButton, readStoredDrawings } from '../support/renderApp';
import { renderSyncedApps } from '../support/renderSyncedApps';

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

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete', tablet);
  await waitForSync();

  expect(phone.getByRole('button', { name: 'Draw' })).toBeOnTheScreen();
  expect(phone.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});
