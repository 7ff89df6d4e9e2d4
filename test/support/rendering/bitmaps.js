/** Decoded images as `{ width, height, pixels }`, and measurements of their pixels. */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { createHash } from 'node:crypto';
import { PAGE_SIZE } from '../../../src/drawing/constants';
import { renderImage } from '../../../src/rendering/renderImage';

const CHANNEL_COUNT = 4;

/** Disposes `image`. The bytes are premultiplied RGBA, as a surface holds them. */
export function readBitmap(image) {
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = image.readPixels(0, 0, { ...size, ...format });
  image.dispose();
  return { ...size, pixels };
}

export function decodeBitmap(bytes) {
  return readBitmap(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)));
}

/** Rasterizes a Skia picture of the page, `pixelSize` pixels square. */
export function rasterizePicture(picture, pixelSize = PAGE_SIZE) {
  const image = renderImage({ width: pixelSize, height: pixelSize }, (canvas) => {
    canvas.scale(pixelSize / PAGE_SIZE, pixelSize / PAGE_SIZE);
    canvas.drawPicture(picture);
  });
  return readBitmap(image);
}

/** A hash compares faster and prints shorter than the bytes. */
export function hashBitmap({ pixels }) {
  return createHash('sha1').update(pixels).digest('hex');
}

export function getColour({ width, pixels }, { x, y }) {
  const [r, g, b] = pixels.subarray((Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT);
  return colord({ r, g, b }).toHex();
}

/** Rounds each channel to one hex digit, which hides the error of JPEG compression. */
export function roundColour(colour) {
  const { r, g, b } = colord(colour).toRgb();
  const roundChannel = (value) => Math.round(value / 0x11) * 0x11;
  return colord({ r: roundChannel(r), g: roundChannel(g), b: roundChannel(b) }).toHex();
}

export function isOpaque({ pixels }) {
  for (let offset = CHANNEL_COUNT - 1; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (pixels[offset] !== 255) return false;
  }
  return true;
}

/** Returns the smallest rectangle around the pixels that differ, or null when none does. */
export function findDifferenceRect(firstBitmap, secondBitmap) {
  const { width, height } = firstBitmap;
  const [firstPixels, secondPixels] = [firstBitmap, secondBitmap].map(
    ({ pixels }) => new Uint32Array(pixels.buffer, pixels.byteOffset, width * height),
  );
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < firstPixels.length; index++) {
    if (firstPixels[index] === secondPixels[index]) continue;
    columns.add(index % width);
    rows.add((index - (index % width)) / width);
  }
  if (rows.size === 0) return null;
  const [x, y] = [Math.min(...columns), Math.min(...rows)];
  return { x, y, width: Math.max(...columns) + 1 - x, height: Math.max(...rows) + 1 - y };
}
