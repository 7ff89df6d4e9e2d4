/** Builds a path without corners from a blot's polygons, so that its edge is smooth at any zoom. */
import { FillType, Skia } from '@shopify/react-native-skia';

/** Adds a quadratic B-spline: each vertex is the control point between two edge midpoints. */
function addSmoothContour(pathBuilder, contour) {
  const lastVertex = contour[contour.length - 1];
  pathBuilder.moveTo((lastVertex.x + contour[0].x) / 2, (lastVertex.y + contour[0].y) / 2);
  contour.forEach(({ x, y }, index) => {
    const nextVertex = contour[(index + 1) % contour.length];
    pathBuilder.quadTo(x, y, (x + nextVertex.x) / 2, (y + nextVertex.y) / 2);
  });
  pathBuilder.close();
}

/** The caller disposes of the returned path. */
export function createBlotPath(contours) {
  const pathBuilder = Skia.PathBuilder.Make();
  pathBuilder.setFillType(FillType.EvenOdd);
  contours.forEach((contour) => addSmoothContour(pathBuilder, contour));
  const path = pathBuilder.build();
  pathBuilder.dispose();
  return path;
}
