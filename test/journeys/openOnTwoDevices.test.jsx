/** One device changes a drawing while the other has it open on the Canvas. */
import { drawStroke, findPage, readCanvasHash } from '../support/app/canvasInput';
import { deleteOpenDrawing, readGallery, waitForSync } from '../support/app/journeyActions';
import { pressButton, typeText } from '../support/app/renderApp';
import { renderSyncedApps } from '../support/app/renderSyncedApps';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';

const GALLERY_ROW = 'No. 372, 7 January 2027';

/** Both devices hold a drawing of one stroke: the phone on Result, the tablet on the Canvas. */
async function openOnBothDevices() {
  const { phone, tablet } = await renderSyncedApps([createDrawingFixture()]);
  await pressButton('Gallery', phone);
  await pressButton(GALLERY_ROW, phone);
  await pressButton('Continue', tablet);
  await findPage(tablet);
  return { phone, tablet };
}

test("an idle Canvas shows the other device's stroke within a minute", async () => {
  const { phone, tablet } = await openOnBothDevices();
  await pressButton('Edit', phone);

  await drawStroke(undefined, { app: phone });
  await waitForSync();

  expect(await readCanvasHash(tablet)).toBe(await readCanvasHash(phone));
});

test('drawing in turns on two open Canvases makes no conflict copy', async () => {
  const { phone, tablet } = await openOnBothDevices();
  await pressButton('Edit', phone);

  for (const app of [phone, tablet, phone]) {
    await drawStroke(undefined, { app });
    await waitForSync();
  }

  const drawings = await readStoredDrawings(tablet.services);
  expect(drawings.map(({ strokes }) => strokes.length)).toEqual([4]);
});

test('a stroke keeps the title that the other device gave meanwhile', async () => {
  const { phone, tablet } = await openOnBothDevices();
  await typeText('Title', 'Heron', phone);
  await waitForSync();

  await drawStroke(undefined, { app: tablet });
  await pressButton('Back', tablet);

  expect(await readGallery(tablet)).toEqual([`Heron, ${GALLERY_ROW}`]);
});

describe('after a delete on the other device', () => {
  test('"Done" without an edit says so and does not restore the drawing', async () => {
    const { phone, tablet } = await openOnBothDevices();
    await deleteOpenDrawing(phone);
    await waitForSync();

    await pressButton('Done', tablet);
    await waitForSync();

    expect(tablet.getByText('This drawing is no longer here')).toBeOnTheScreen();
    expect(await readStoredDrawings(phone.services)).toMatchObject([{ deleted: true }]);
  });

  test('a new stroke restores the whole drawing on both devices', async () => {
    const { phone, tablet } = await openOnBothDevices();
    await deleteOpenDrawing(phone);
    await pressButton('Back', phone);
    await waitForSync();

    await drawStroke(undefined, { app: tablet });
    await waitForSync();

    await pressButton('Continue', phone);
    expect(await readCanvasHash(phone)).toBe(await readCanvasHash(tablet));
  });
});
