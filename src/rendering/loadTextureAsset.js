/** Loads a bundled image as RGBA pixels. */
import { loadData, Skia } from '@shopify/react-native-skia';
import { copyImage } from './renderImage';

// An encoded image decodes lazily, and again after Skia purges its cache. On the CPU, Skia also
// samples an RGBA copy over twice as fast as a greyscale original.
function decodeTexture(data) {
  const encodedImage = Skia.Image.MakeImageFromEncoded(data);
  const image = copyImage(encodedImage);
  encodedImage.dispose();
  return image;
}

export function loadTextureAsset(asset) {
  return loadData(asset, decodeTexture);
}
