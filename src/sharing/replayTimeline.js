/** Schedules a drawing's strokes for Replay: at their own pace, sped up to fit the time limit. */
import { clamp } from '../drawing/interpolation';

/** Replay ends within 10 s of the press, including the time to read the drawing's file. */
const MAX_DURATION_MS = 9500;
const BARE_BLOT_DURATION_MS = 600;
/** Follows each stroke; the real pauses between strokes are not recorded. */
const STROKE_GAP_MS = 120;
/** A finger that rests mid-stroke does not stall the replay. */
const MAX_POINT_INTERVAL_MS = 100;

/** Returns `{ durationMs, pointTimesMs }`, with an array of non-decreasing times for each stroke. */
export function createReplayTimeline(strokes) {
  let drawingTimeMs = 0;
  const recordedTimesMs = strokes.map(({ points }) => {
    const timesMs = points.map(({ t }, index) => {
      const intervalMs = index === 0 ? 0 : t - points[index - 1].t;
      drawingTimeMs += clamp(intervalMs, 0, MAX_POINT_INTERVAL_MS);
      return drawingTimeMs;
    });
    drawingTimeMs += STROKE_GAP_MS;
    return timesMs;
  });
  const timeScale = Math.min(1, (MAX_DURATION_MS - BARE_BLOT_DURATION_MS) / drawingTimeMs);
  const toReplayTime = (timeMs) => BARE_BLOT_DURATION_MS + timeMs * timeScale;
  return {
    durationMs: toReplayTime(drawingTimeMs),
    pointTimesMs: recordedTimesMs.map((timesMs) => timesMs.map(toReplayTime)),
  };
}

/** Returns how many strokes are complete at `elapsedMs`, and how many points of the next show. */
export function getReplayPosition({ pointTimesMs }, elapsedMs) {
  const strokeIndex = pointTimesMs.findIndex((timesMs) => timesMs[timesMs.length - 1] > elapsedMs);
  if (strokeIndex === -1) return { strokeCount: pointTimesMs.length, pointCount: 0 };
  const pointCount = pointTimesMs[strokeIndex].findIndex((timeMs) => timeMs > elapsedMs);
  return { strokeCount: strokeIndex, pointCount };
}
