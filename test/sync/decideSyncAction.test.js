import { decideSyncAction } from '../../src/sync/decideSyncAction';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const DRAWING = createDrawingFixture();

function createVersion(revisionIds, updatedAtMs) {
  return { ...DRAWING, revisionIds, updatedAt: new Date(updatedAtMs).toISOString() };
}

const BASE = createVersion(['a'], 1);
const UPDATE = createVersion(['a', 'b'], 2);

test.each([
  ['neither exists', 'none', undefined, undefined],
  ['only the local one exists', 'upload', BASE, undefined],
  ['only the remote one exists', 'download', undefined, BASE],
  ['the heads are equal', 'none', BASE, createVersion(['a'], 9)],
  ['the local one continues the remote one', 'upload', UPDATE, BASE],
  ['the remote one continues the local one', 'download', BASE, UPDATE],
])('when %s, the action is %s with no copy', (_description, action, local, remote) => {
  expect(decideSyncAction(local, remote)).toEqual({ action });
});

test('the older of two concurrent versions becomes a copy named after its head', () => {
  const decision = decideSyncAction(UPDATE, createVersion(['a', 'c'], 3));

  expect(decision).toEqual({
    action: 'download',
    conflictCopy: { ...UPDATE, id: 'b', thumbnailPath: 'thumbnails/b.jpg', syncState: 'conflict' },
  });
});

test('the greater head wins a tie on both devices', () => {
  const tiedVersion = createVersion(['a', 'c'], 2);

  const decisions = [decideSyncAction(UPDATE, tiedVersion), decideSyncAction(tiedVersion, UPDATE)];

  expect(decisions).toMatchObject([
    { action: 'download', conflictCopy: { id: 'b' } },
    { action: 'upload', conflictCopy: { id: 'b' } },
  ]);
});
