/** Loads and holds the ink texture that dev/scripts/writeInkTexture.js generates. */
import inkTextureAsset from '../../../assets/ink-texture.png';
import { loadTextureAsset } from '../loadTextureAsset';

let inkTexture = null;

/** Must resolve before the first call to `renderBlot`. */
export async function loadBlotAssets() {
  inkTexture ??= await loadTextureAsset(inkTextureAsset);
}

export function getInkTexture() {
  if (!inkTexture) throw new Error('inkTexture is not loaded: await loadBlotAssets() first');
  return inkTexture;
}
