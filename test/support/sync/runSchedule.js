/** Plays a generated schedule on three devices, then lets them sync undisturbed. */
import { advanceClock } from '../fakeClock';
import { TEST_DATE } from '../fixtures/drawingFixtures';
import { createUuidSequence } from '../uuids';
import { createFaultyCloud } from './createFaultyCloud';
import { createSimulatedDevice } from './createSimulatedDevice';
import { readListedDrawings, startDevice } from './syncDevices';

const CONVERGENCE_TIME_MS = 240_000;

/** Every stroke has its own colour, so one version continues another when it starts with it. */
function getVersion(drawing) {
  return drawing.strokes.map(({ colour }) => colour).join('');
}

async function readLibrary(app) {
  const drawings = await readListedDrawings(app);
  return drawings.map((drawing) => ({
    id: drawing.id,
    syncState: drawing.syncState,
    version: getVersion(drawing),
  }));
}

/**
 * Resolves to `{ savedVersions, deletions, libraries }`. `libraries` has each device's listed
 * drawings, followed by those of a new device that signs in at the end.
 */
export async function runSchedule({ clockOffsetsMs, faults, steps }) {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_DATE);
  const cloudStorage = createFaultyCloud(faults);
  const createUuid = createUuidSequence();
  const devices = await Promise.all(
    clockOffsetsMs.map((clockOffsetMs) =>
      createSimulatedDevice({ cloudStorage, clockOffsetMs, createUuid }),
    ),
  );
  const savedVersions = [];
  const deletions = [];

  const actions = {
    async draw(device, { listIndex }, stepIndex) {
      const savedDrawing = await device.drawStroke(
        listIndex,
        `#${String(stepIndex).padStart(6, '0')}`,
      );
      if (savedDrawing) savedVersions.push(getVersion(savedDrawing));
    },
    async delete(device, { listIndex }) {
      const { drawing, isConfirmed } = await device.deleteDrawing(listIndex);
      if (drawing) deletions.push({ version: getVersion(drawing), isConfirmed });
    },
    closeCanvas: (device) => device.closeCanvas(),
    kill: (device, { killStepCount }) => device.scheduleKill(killStepCount),
    toggleNetwork: ({ network }) => network.setConnected(!network.isConnected()),
    toggleOutage: () =>
      cloudStorage.switches.setState(({ isUnavailable }) => ({ isUnavailable: !isUnavailable })),
  };

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    await device.relaunchIfKilled();
    await actions[step.action](device, step, stepIndex);
    await advanceClock(step.waitMs);
  }

  cloudStorage.clearFaults();
  for (const device of devices) {
    await device.relaunchIfKilled();
    device.scheduleKill(Infinity);
    device.network.setConnected(true);
    await device.closeCanvas();
  }
  await advanceClock(CONVERGENCE_TIME_MS);

  const newDevice = await startDevice({ cloudStorage, createUuid });
  const apps = [...devices.map((device) => device.getApp()), newDevice];
  return { savedVersions, deletions, libraries: await Promise.all(apps.map(readLibrary)) };
}
