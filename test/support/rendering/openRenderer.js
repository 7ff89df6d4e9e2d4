/** A canvas renderer whose pictures a test can read. Needs Jest's fake timers. */
import { SLICE_DURATION_MS } from '../../../src/rendering/constants';
import { createCanvasRenderer } from '../../../src/rendering/createCanvasRenderer';
import { renderImage } from '../../../src/rendering/renderImage';
import { readBitmap } from './bitmaps';
import { createDrawingFixture } from '../fixtures/drawingFixtures';

/** The page's top left 400 units, at the resolution of an export. */
const CORNER_VIEWPORT = { x: 0, y: 0, width: 400, height: 400, pixelsPerUnit: 1.08 };

export const PAGE_WITHOUT_INK = createDrawingFixture({
  blotStyle: { colour: '#000000', opacity: 0, mode: 'outline' },
});

/** `drawPage(canvas)` draws in page units. */
export function readViewport(drawPage, { x, y, width, height, pixelsPerUnit } = CORNER_VIEWPORT) {
  const size = {
    width: Math.round(width * pixelsPerUnit),
    height: Math.round(height * pixelsPerUnit),
  };
  const image = renderImage(size, (canvas) => {
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(-x, -y);
    drawPage(canvas);
  });
  return readBitmap(image);
}

/** Makes every time slice end after one step. Fake timers otherwise let a slice run to the end. */
export function shortenSlices() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += SLICE_DURATION_MS));
}

export function openRenderer({
  page = PAGE_WITHOUT_INK,
  strokes = [],
  strokeLayer,
  onProgress,
} = {}) {
  let latestPicture = null;
  let pictureCount = 0;
  const renderer = createCanvasRenderer({
    onProgress,
    onPicture(picture) {
      latestPicture?.dispose();
      latestPicture = picture;
      pictureCount++;
    },
  });
  renderer.setDrawing({ ...page, strokes }, { strokeLayer });

  return {
    ...renderer,
    getPictureCount: () => pictureCount,
    setStrokes: (nextStrokes) => renderer.setDrawing({ ...page, strokes: nextStrokes }),
    drawPointByPoint(stroke) {
      for (let pointCount = 1; pointCount <= stroke.points.length; pointCount++) {
        renderer.setLiveStroke({ ...stroke, points: stroke.points.slice(0, pointCount) });
      }
    },
    readScreen: (viewport) => readViewport((canvas) => canvas.drawPicture(latestPicture), viewport),
  };
}
