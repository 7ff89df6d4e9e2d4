/** Builds the clip that limits shading to the pixels near a stroke. */
import { Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

/** A mesh's antialiased edge and its curve tolerance together stay within this. */
export const EDGE_MARGIN_PX = 1;

/** Returns the area that `spans` of a stroke can mark, in pixels. The caller disposes the path. */
export function createFootprintPath(spans, pixelsPerUnit) {
  const builder = Skia.PathBuilder.Make();
  for (const { points } of spans) {
    builder.moveTo(points[0].x * pixelsPerUnit, points[0].y * pixelsPerUnit);
    // Repeating the first point gives a one-point span its round caps.
    for (const { x, y } of points) builder.lineTo(x * pixelsPerUnit, y * pixelsPerUnit);
  }
  const centreLine = builder.detach();
  const maxExtent = spans.reduce((max, { extent }) => Math.max(max, extent), 0);
  const footprint = Skia.Path.Stroke(centreLine, {
    width: 2 * (maxExtent * pixelsPerUnit + EDGE_MARGIN_PX),
    cap: StrokeCap.Round,
    join: StrokeJoin.Round,
  });
  centreLine.dispose();
  builder.dispose();
  return footprint;
}
