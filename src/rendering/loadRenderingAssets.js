/** Loads what rendering needs before the first page is drawn. */
import { loadBlotAssets } from './blot/loadBlotAssets';
import { loadBrushShaders } from './brushShaders';

export async function loadRenderingAssets() {
  await Promise.all([loadBlotAssets(), loadBrushShaders()]);
}
