/** Loads what rendering needs before the first page is drawn. */
import { loadBlotAssets } from './blot/loadBlotAssets';
import { loadBrushTextures } from './brushTextures';

export async function loadRenderingAssets() {
  await Promise.all([loadBlotAssets(), loadBrushTextures()]);
}
