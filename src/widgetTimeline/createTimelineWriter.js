/** Writes a timeline to the `widget` service in steps of one image each. */
import { getDayStart } from '../calendar/dayKeys';
import { writeFileAtomically } from '../storage/atomicFiles';
import { IMAGE_DIRECTORY } from './planWidgetTimeline';
import { renderBlotImage, resizeThumbnail } from './widgetImages';

export function createTimelineWriter({ widget, drawingStore, drawingImages }) {
  let publishedJson = null;

  async function listImagePaths() {
    const fileNames = await widget.directory.listFileNames(IMAGE_DIRECTORY);
    return fileNames.map((fileName) => `${IMAGE_DIRECTORY}/${fileName}`);
  }

  async function renderDrawingImage(drawingId) {
    const thumbnail = await drawingImages.loadThumbnail(drawingStore.getSummary(drawingId));
    const image = resizeThumbnail(thumbnail);
    thumbnail.dispose();
    return image;
  }

  async function writeImage({ imagePath, blotNumber, drawingId }) {
    const image = drawingId ? await renderDrawingImage(drawingId) : renderBlotImage(blotNumber);
    const bytes = image.encodeToBytes();
    image.dispose();
    await writeFileAtomically(widget.directory, imagePath, bytes);
  }

  async function publishTimeline(entries, storedPaths) {
    // In another time zone, the same entries start at other instants.
    const json = JSON.stringify(entries.map((entry) => [getDayStart(entry.dayKey), entry]));
    if (json === publishedJson) return;
    await widget.setTimeline(entries);
    publishedJson = json;
    const usedPaths = entries.map(({ imagePath }) => imagePath);
    const unusedPaths = storedPaths.filter((path) => !usedPaths.includes(path));
    await Promise.all(unusedPaths.map((path) => widget.directory.removeFile(path)));
  }

  /** Writes the first missing image, or publishes `entries` when none is missing. */
  async function writeNextStep(entries) {
    const storedPaths = await listImagePaths();
    const entry = entries.find(({ imagePath }) => imagePath && !storedPaths.includes(imagePath));
    if (entry) await writeImage(entry);
    else await publishTimeline(entries, storedPaths);
    return { isComplete: !entry };
  }

  return { writeNextStep };
}
