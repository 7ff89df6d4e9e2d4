/** A thumbnail is a JPEG: a third of a PNG's bytes, and an Image view decodes it at reduced size. */
import { ImageFormat } from '@shopify/react-native-skia';

/** High enough for a week grid, which shows thumbnails at full size. */
const JPEG_QUALITY = 90;
const END_MARKER = [0xff, 0xd9];

export function encodeThumbnail(image) {
  return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

export function encodeThumbnailUri(image) {
  return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
}

export function isCompleteThumbnail(bytes) {
  const lastBytes = bytes.subarray(-END_MARKER.length);
  return END_MARKER.every((byte, index) => lastBytes[index] === byte);
}
