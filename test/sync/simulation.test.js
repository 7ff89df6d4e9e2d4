import * as fc from 'fast-check';
import * as decisionModule from '../../src/sync/decideSyncAction';
import { HOUR_MS } from '../support/fakeClock';
import { runSchedule } from '../support/sync/runSchedule';

const SEED = 20270107;
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

function createWeightedArbitrary(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

const faultArbitrary = fc.record({
  delayMs: fc.constantFrom(0, 50, 900, 8000),
  kind: createWeightedArbitrary({ none: 10, failure: 1, stale: 2, truncated: 1, timeout: 1 }),
});

const stepArbitrary = fc.record({
  action: createWeightedArbitrary({
    draw: 10,
    closeCanvas: 7,
    delete: 2,
    kill: 2,
    toggleNetwork: 2,
    toggleOutage: 1,
  }),
  deviceIndex: fc.nat(2),
  listIndex: fc.constantFrom(0, 0, 0, 1, 2),
  killStepCount: fc.nat(14),
  waitMs: fc.constantFrom(0, 100, 5000, 25_000),
});

const scheduleArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, 700, -5 * HOUR_MS, 9 * HOUR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Judges by strokes alone, never by the revision lists under test. */
async function checkSchedule(schedule) {
  const { savedVersions, deletions, libraries } = await runSchedule(schedule);
  const versions = libraries[0].map(({ version }) => version);
  const countContaining = (version) => versions.filter((other) => other.startsWith(version)).length;
  const findDeletions = (version) =>
    deletions.filter((deletion) => deletion.version.startsWith(version));

  const violations = {
    lostVersions: savedVersions.filter(
      (version) => countContaining(version) === 0 && findDeletions(version).length === 0,
    ),
    needlessCopies: versions.filter((version) => countContaining(version) > 1),
    restoredDeletions: versions.filter((version) =>
      findDeletions(version).some(({ isConfirmed }) => isConfirmed),
    ),
  };
  expect(Object.entries(violations).filter(([, values]) => values.length > 0)).toEqual([]);
  libraries.forEach((library) => expect(library).toEqual(libraries[0]));
}

const convergenceProperty = fc.asyncProperty(scheduleArbitrary, checkSchedule);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test(
  'three devices converge with no lost stroke, needless copy or restored deletion',
  () => fc.assert(convergenceProperty, { seed: SEED, numRuns: SCHEDULE_COUNT }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);

test('the simulation finds lost strokes when conflict copies are switched off', async () => {
  const { decideSyncAction } = decisionModule;
  jest.spyOn(decisionModule, 'decideSyncAction').mockImplementation((...drawings) => ({
    action: decideSyncAction(...drawings).action,
  }));

  const { errorInstance } = await fc.check(convergenceProperty, {
    seed: SEED,
    endOnFailure: true,
  });

  expect(errorInstance.message).toContain('lostVersions');
});
