/** Replaces the stored library with sample drawings. The app must restart to see the change. */
import { randomUUID } from 'expo-crypto';
import { getBlotNumber } from '../../src/blot/getBlotNumber';
import { createRandom } from '../../src/blot/random/createRandom';
import { getDayKey } from '../../src/calendar/getDayKey';
import { createDrawingFiles } from '../../src/storage/createDrawingFiles';
import { forEachTimeSliced } from '../../src/scheduling/forEachTimeSliced';
import { createSampleDrawing } from './createSampleDrawing';

const LIBRARY_DIRECTORIES = [
  'drawings',
  'thumbnails',
  'index',
  'index/journal',
  'index/thumbnails',
];
const STREAK_DAY_COUNT = 12;
const DRAWN_DAY_PROBABILITY = 0.8;

/** Empties the fake cloud too, or sync would download the drawings again. */
export async function clearLibrary({ fileStorage: { documents }, cloudStorage }) {
  for (const directory of LIBRARY_DIRECTORIES) {
    for (const fileName of await documents.listFileNames(directory)) {
      await documents.removeFile(`${directory}/${fileName}`);
    }
  }
  cloudStorage.getFiles().clear();
}

/** Covers the `dayCount` days before today: a streak up to yesterday, and gaps before it. */
export async function fillLibrary(services, { dayCount, onProgress }) {
  const todayNumber = getBlotNumber(getDayKey(new Date()));
  const random = createRandom('sampleLibrary');
  const blotNumbers = Array.from(
    { length: dayCount },
    (_, index) => todayNumber - 1 - index,
  ).filter(
    (blotNumber, index) =>
      blotNumber >= 1 && (index < STREAK_DAY_COUNT || random.nextBoolean(DRAWN_DAY_PROBABILITY)),
  );
  const drawingFiles = createDrawingFiles(services.fileStorage.documents);

  await clearLibrary(services);
  await forEachTimeSliced(blotNumbers, (blotNumber, index) => {
    onProgress(index / blotNumbers.length);
    return drawingFiles.writeFile(createSampleDrawing({ id: randomUUID(), blotNumber }));
  });
}
