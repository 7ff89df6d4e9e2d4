/** The names and the lifetime of exported files. */
import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { removeOldExports, writeExportFile } from '../../src/sharing/exportFiles';
import { getExportFileName } from '../../src/sharing/getExportFileName';
import { MINUTE_MS } from '../support/fakeClock';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';

test.each([
  [{ kind: 'drawing', summary: { blotNumber: 372 } }, 'square', 'Blotling-372-square.png'],
  [{ kind: 'drawing', summary: { blotNumber: 1, title: '../x' } }, 'feed', 'Blotling-1-feed.png'],
  [
    { kind: 'drawing', summary: { randomSeed: 'R-7K2Q9' } },
    'pair',
    'Blotling-R-7K2Q9-before-after.png',
  ],
  [{ kind: 'week', dayKey: '2027-01-01' }, undefined, 'Blotling-week-2026-12-28.png'],
  [{ kind: 'month', dayKey: '2027-01-20' }, undefined, 'Blotling-January-2027.png'],
])('names %j in format %s %s', (subject, format, expectedName) => {
  expect(getExportFileName({ subject, format })).toBe(expectedName);
});

test('removeOldExports keeps only the exports of the last hour', async () => {
  jest.useFakeTimers({ now: TEST_DATE });
  const { cache } = createFakeFileStorage();
  await writeExportFile(cache, 'old.png', new Uint8Array(1));
  jest.advanceTimersByTime(2 * MINUTE_MS);
  await writeExportFile(cache, 'recent.png', new Uint8Array(1));
  jest.advanceTimersByTime(59 * MINUTE_MS);

  await removeOldExports(cache);

  expect(await cache.listFileNames('exports')).toEqual(['recent.png']);
});
