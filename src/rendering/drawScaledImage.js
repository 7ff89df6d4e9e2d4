/** Draws the whole of an image into a rectangle, with linear filtering. */
import { FilterMode } from '@shopify/react-native-skia';

export function drawScaledImage(canvas, image, targetRect, mipmapMode) {
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, sourceRect, targetRect, FilterMode.Linear, mipmapMode);
}
