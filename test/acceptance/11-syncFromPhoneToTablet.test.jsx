/** Acceptance check 11: a drawing, and its deletion, reach the other device within a minute. */
import { fireEvent } from '@testing-library/react-native';
import { drawStroke, readCanvasHash } from '../support/canvasInput';
import { createDrawingFixture } from '../support/fixtures';
import { advanceTime, pressButton } from '../support/renderApp';
import { renderSyncedApps } from '../support/renderSyncedApps';

const MINUTE_MS = 60_000;

test('a drawing made on the phone opens on the tablet with the same pixels', async () => {
  const { phone, tablet } = await renderSyncedApps();
  await pressButton('Draw', phone);
  await drawStroke(undefined, { app: phone });
  const expectedHash = await readCanvasHash(phone);

  await pressButton('Done', phone);
  await advanceTime(MINUTE_MS);

  expect(tablet.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  await pressButton('Continue', tablet);
  expect(await readCanvasHash(tablet)).toBe(expectedHash);
});

test('deleting a drawing on the tablet removes it on the phone', async () => {
  const { phone, tablet } = await renderSyncedApps([createDrawingFixture()]);
  await phone.findByRole('button', { name: 'Continue' });
  await pressButton('Gallery', tablet);
  const row = await tablet.findByRole('button', { name: 'No. 372, 7 January 2027' });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete', tablet);
  await advanceTime(MINUTE_MS);

  expect(phone.getByRole('button', { name: 'Draw' })).toBeOnTheScreen();
  expect(phone.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});
