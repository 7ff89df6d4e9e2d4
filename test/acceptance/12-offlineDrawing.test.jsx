/** Acceptance check 12: a drawing saves offline, and syncs when the connection returns. */
import { drawStroke } from '../support/app/canvasInput';
import { setConnected, waitForSync } from '../support/app/journeyActions';
import { pressButton } from '../support/app/renderApp';
import { renderSyncedApps } from '../support/app/renderSyncedApps';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';

async function drawAndGoBack(app, buttonName) {
  await pressButton(buttonName, app);
  await drawStroke(undefined, { app });
  await pressButton('Back', app);
  await waitForSync();
}

test('a drawing made in airplane mode is saved on the device only', async () => {
  const { cloudStorage, phone } = await renderSyncedApps();
  await setConnected(phone, false);

  await drawAndGoBack(phone, 'Draw');

  expect(await readStoredDrawings(phone.services)).toMatchObject([{ syncState: 'local' }]);
  expect(await cloudStorage.listFiles()).toEqual([]);
});

test('a drawing made in airplane mode syncs after reconnecting', async () => {
  const { phone, tablet } = await renderSyncedApps();
  await setConnected(phone, false);
  await drawAndGoBack(phone, 'Draw');

  await setConnected(phone, true);
  await waitForSync();

  expect(await readStoredDrawings(phone.services)).toMatchObject([{ syncState: 'synced' }]);
  expect(tablet.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('a drawing edited on both devices meanwhile shows one conflict copy on each', async () => {
  const { phone, tablet } = await renderSyncedApps([createDrawingFixture()]);
  await phone.findByRole('button', { name: 'Continue' });
  await setConnected(phone, false);
  await drawAndGoBack(phone, 'Continue');
  await drawAndGoBack(tablet, 'Continue');

  await setConnected(phone, true);
  await waitForSync();

  for (const app of [phone, tablet]) {
    await pressButton('Gallery', app);
    expect(await app.findAllByRole('button', { name: /^No\. 372/ })).toHaveLength(2);
    expect(app.getAllByRole('button', { name: /Conflict copy$/ })).toHaveLength(1);
  }
});
