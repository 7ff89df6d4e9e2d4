/** Loads and holds the ink texture that dev/scripts/writeInkTexture.js generates. */
import { loadData, Skia } from '@shopify/react-native-skia';
import inkTextureAsset from '../../../assets/ink-texture.png';
import { renderImage } from '../renderImage';

let inkTexture = null;

/** On the CPU, Skia samples a clamped RGBA image over twice as fast as a greyscale one. */
function decodeAsRgba(data) {
  const greyImage = Skia.Image.MakeImageFromEncoded(data);
  const size = { width: greyImage.width(), height: greyImage.height() };
  const rgbaImage = renderImage(size, (canvas) => canvas.drawImage(greyImage, 0, 0));
  greyImage.dispose();
  return rgbaImage;
}

/** Must resolve before the first call to `renderBlot`. */
export async function loadBlotAssets() {
  inkTexture ??= await loadData(inkTextureAsset, decodeAsRgba);
}

export function getInkTexture() {
  if (!inkTexture) throw new Error('inkTexture is not loaded: await loadBlotAssets() first');
  return inkTexture;
}
