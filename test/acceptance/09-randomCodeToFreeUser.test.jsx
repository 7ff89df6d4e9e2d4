/** Acceptance check 9: a random blot's code opens the same shape on a locked device. */
import { drawStroke, readCanvasHash } from '../support/app/canvasInput';
import { pressButton, renderApp, renderApps } from '../support/app/renderApp';
import { submitBlotInput } from '../support/app/unlockActions';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createTestServices } from '../support/services/createTestServices';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

test('the sent message opens the same shape on a locked device', async () => {
  const senderServices = createUnlockedServices();
  const [senderApp, recipientApp] = await renderApps([senderServices, createTestServices()]);
  await pressButton('Random blot', senderApp);
  const expectedHash = await readCanvasHash(senderApp);
  await drawStroke(undefined, { app: senderApp });
  await pressButton('Done', senderApp);
  await pressButton('Share', senderApp);
  await pressButton('Send number', senderApp);

  await submitBlotInput(senderServices.sharing.sharedTexts[0], recipientApp);

  expect(await readCanvasHash(recipientApp)).toBe(expectedHash);
});

test('a locked device saves a drawing of an entered code', async () => {
  const services = await renderApp();
  await submitBlotInput('R-7K2Q9');

  await drawStroke();
  await pressButton('Back');

  expect(await readStoredDrawings(services)).toMatchObject([
    { blotKind: 'random', randomSeed: 'R-7K2Q9', strokes: [{ tool: 'pen' }] },
  ]);
});
