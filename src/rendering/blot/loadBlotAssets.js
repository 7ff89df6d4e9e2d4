/** Loads and holds the ink texture that dev/scripts/writeInkTexture.js generates. */
import { loadData, Skia } from '@shopify/react-native-skia';
import inkTextureAsset from '../../../assets/ink-texture.png';

let inkTexture = null;

/** Must resolve before the first call to `renderBlot`. */
export async function loadBlotAssets() {
  inkTexture ??= await loadData(inkTextureAsset, (data) => Skia.Image.MakeImageFromEncoded(data));
}

export function getInkTexture() {
  if (!inkTexture) throw new Error('inkTexture is not loaded: await loadBlotAssets() first');
  return inkTexture;
}
