/** Draws into a new CPU image, which any thread can display. */
import { Skia } from '@shopify/react-native-skia';

export function createSurface(width, height) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of width ${width} and height ${height}`);
  }
  return surface;
}

/** `drawContent(canvas)` draws in pixels on a transparent canvas. The caller disposes the image. */
export function renderImage({ width, height }, drawContent) {
  const surface = createSurface(width, height);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Returns a decoded RGBA copy of `image`, which the caller disposes. */
export function copyImage(image) {
  const size = { width: image.width(), height: image.height() };
  return renderImage(size, (canvas) => canvas.drawImage(image, 0, 0));
}
