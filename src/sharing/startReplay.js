/** Plays a drawing from its bare blot through the Canvas's renderer. */
import { createCanvasRenderer } from '../rendering/createCanvasRenderer';
import { createReplayTimeline, getReplayPosition } from './replayTimeline';

/**
 * Follows the clock, so a slow device shows fewer frames and still ends on time. Returns a function
 * that stops the replay and frees its renderer; call it after `onEnd` too.
 */
export function startReplay(drawing, { onPicture, onEnd }) {
  const renderer = createCanvasRenderer({ onPicture });
  const timeline = createReplayTimeline(drawing.strokes);
  const startMs = performance.now();
  let shownStrokeCount = null;
  let frameId;

  function renderFrame() {
    const elapsedMs = performance.now() - startMs;
    const { strokeCount, pointCount } = getReplayPosition(timeline, elapsedMs);
    if (strokeCount !== shownStrokeCount) {
      renderer.setDrawing({ ...drawing, strokes: drawing.strokes.slice(0, strokeCount) });
      shownStrokeCount = strokeCount;
    }
    if (pointCount > 0) {
      const stroke = drawing.strokes[strokeCount];
      renderer.setLiveStroke({ ...stroke, points: stroke.points.slice(0, pointCount) });
    }
    if (elapsedMs < timeline.durationMs) {
      frameId = requestAnimationFrame(renderFrame);
    } else {
      onEnd();
    }
  }

  renderFrame();
  return () => {
    cancelAnimationFrame(frameId);
    renderer.dispose();
  };
}
