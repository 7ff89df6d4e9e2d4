/** A user's actions on one device with a skewed clock, whose app restarts whenever it is killed. */
import { createFakeFileStorage } from '../../../dev/fakeFileStorage';
import { createFakeNetwork } from '../../../dev/fakeNetwork';
import { runWithClockOffset } from '../fakeClock';
import { createDrawingFixture } from '../fixtures/drawingFixtures';
import { appendStrokeFixture } from '../fixtures/drawingStoreFixtures';
import { createKillableFileStorage } from '../services/createKillableFileStorage';
import { startDevice } from './syncDevices';

/** Returns `cloudStorage` as seen by a process that makes no call once `isKilled()` is true. */
function connectProcess(cloudStorage, isKilled) {
  const methods = ['getLocation', 'listFiles', 'readFile', 'writeFile'].map((name) => [
    name,
    (...args) => (isKilled() ? new Promise(() => {}) : cloudStorage[name](...args)),
  ]);
  return Object.fromEntries(methods);
}

export async function createSimulatedDevice({ cloudStorage, clockOffsetMs, createUuid }) {
  const disk = createFakeFileStorage();
  const network = createFakeNetwork();
  let app;

  async function launchApp() {
    const newApp = { isKilled: false, killPromise: new Promise(() => {}), openDrawing: null };
    const device = await startDevice({
      cloudStorage: connectProcess(cloudStorage, () => newApp.isKilled),
      fileStorage: createKillableFileStorage(disk),
      network,
      createUuid,
    });
    app = Object.assign(newApp, device);
  }

  /** Resolves to undefined when the app is killed during `action`. */
  function runAction(action) {
    return runWithClockOffset(clockOffsetMs, () => Promise.race([app.killPromise, action()]));
  }

  function readListedDrawing(listIndex) {
    const summary = app.drawingStore.getState().summaries[listIndex];
    return summary && runAction(() => app.drawingStore.readDrawing(summary.id));
  }

  function closeCanvas() {
    app.openDrawing = null;
    app.lifecycleStore.setState({ isCanvasOpen: false });
    return runAction(app.drawingStore.writeIndex);
  }

  await launchApp();
  return {
    network,
    closeCanvas,
    getApp: () => app,

    async relaunchIfKilled() {
      if (app.isKilled) await launchApp();
    },

    /** Draws on the open page, else the one at `listIndex`, else a new one. Returns the save. */
    async drawStroke(listIndex, colour) {
      const drawing =
        app.openDrawing ??
        (await readListedDrawing(listIndex)) ??
        createDrawingFixture({ id: createUuid(), strokeCount: 0, revisionIds: [] });
      app.lifecycleStore.setState({ isCanvasOpen: true });
      const editedDrawing = appendStrokeFixture(drawing, { colour, pointCount: 1 });
      app.openDrawing = await runAction(() => app.drawingStore.saveDrawing(editedDrawing));
      return app.openDrawing;
    },

    /** Returns `{ drawing, isConfirmed }`: what the user saw, and whether the delete completed. */
    async deleteDrawing(listIndex) {
      await closeCanvas();
      const drawing = await readListedDrawing(listIndex);
      if (drawing) await runAction(() => app.drawingStore.deleteDrawing(drawing.id));
      return { drawing, isConfirmed: !app.isKilled };
    },

    /** Kills the app once it has made `stepCount` more steps of file writes. */
    scheduleKill(stepCount) {
      const killedApp = app;
      app.killPromise = app.fileStorage.killAfterSteps(stepCount).then(() => {
        killedApp.isKilled = true;
        killedApp.stopSync();
      });
    },
  };
}
