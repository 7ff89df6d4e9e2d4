/** Decodes the bytes of an image file. */
import { Skia } from '@shopify/react-native-skia';

/**
 * Returns an image that the caller disposes, or null when `bytes` are not an image. A truncated
 * file decodes without an error, with its missing rows blank.
 */
export function decodeImage(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
