/** Changes the fake cloud as a second device would. */
import { randomUUID } from 'expo-crypto';
import { getBlotNumber } from '../src/blot/getBlotNumber';
import { getDayKey } from '../src/calendar/getDayKey';
import { PAGE_SIZE } from '../src/drawing/constants';
import { createDrawing } from '../src/drawing/createDrawing';
import {
  getDrawingFileName,
  parseDrawing,
  parseDrawingFileName,
  serializeDrawing,
} from '../src/drawing/drawingFormat';
import { appendRevision, toSyncedDrawing } from '../src/drawing/revisions';

const RING_RADIUS = 60;
const RING_SEGMENT_COUNT = 24;

function createRingStroke() {
  const [centreX, centreY] = [Math.random(), Math.random()].map(
    (fraction) => RING_RADIUS + fraction * (PAGE_SIZE - 2 * RING_RADIUS),
  );
  const points = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    const x = Math.round(centreX + RING_RADIUS * Math.cos(angle));
    const y = Math.round(centreY + RING_RADIUS * Math.sin(angle));
    return { x, y, pressure: 0.6, tilt: 0, t: index * 20 };
  });
  return { tool: 'pen', colour: '#d9382f', size: 14, opacity: 1, points };
}

function uploadRevision(cloudStorage, drawing) {
  const revision = appendRevision(drawing, { revisionId: randomUUID(), nowMs: Date.now() });
  cloudStorage.setFile(getDrawingFileName(drawing.id), serializeDrawing(toSyncedDrawing(revision)));
}

/** Does nothing when the cloud has no drawing. */
function changeLatestDrawing(cloudStorage, getChanges) {
  const latestFile = [...cloudStorage.getFiles()]
    .map(([fileName, file]) => ({ ...file, drawingId: parseDrawingFileName(fileName) }))
    .filter(({ drawingId, content }) => drawingId && content.includes('"deleted":false'))
    .sort((firstFile, secondFile) => secondFile.modifiedAt - firstFile.modifiedAt)[0];
  if (!latestFile) return;
  const drawing = parseDrawing(latestFile.drawingId, latestFile.content);
  uploadRevision(cloudStorage, { ...drawing, ...getChanges(drawing) });
}

export function drawTodaysBlot(cloudStorage) {
  const creationDate = new Date();
  const blot = { blotNumber: getBlotNumber(getDayKey(creationDate)) };
  const drawing = createDrawing({ id: randomUUID(), blot, creationDate });
  uploadRevision(cloudStorage, { ...drawing, strokes: [createRingStroke()] });
}

export function editLatestDrawing(cloudStorage) {
  changeLatestDrawing(cloudStorage, ({ strokes }) => ({
    strokes: [...strokes, createRingStroke()],
  }));
}

export function deleteLatestDrawing(cloudStorage) {
  changeLatestDrawing(cloudStorage, () => ({ deleted: true, title: '', strokes: [] }));
}

export function uploadTruncatedFile(cloudStorage) {
  cloudStorage.setFile(getDrawingFileName(randomUUID()), '{"formatVersion":1,');
}
