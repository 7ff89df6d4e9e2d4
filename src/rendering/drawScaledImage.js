/** Draws the whole of an image into a rectangle, with linear filtering. */
import { FilterMode } from '@shopify/react-native-skia';

export function drawScaledImage(canvas, image, { x, y, width, height }, mipmapMode) {
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width / image.width(), height / image.height());
  // drawImageRectOptions would ignore mipmapMode, because it constrains sampling strictly.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode);
  canvas.restore();
}
