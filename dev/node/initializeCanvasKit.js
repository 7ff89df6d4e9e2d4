/** Loads CanvasKit in Node, for tests, benchmarks and scripts. */
import { readFileSync } from 'node:fs';
import createCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { enablePremultipliedSurfaces } from '../enablePremultipliedSurfaces';

export async function initializeCanvasKit() {
  const canvasKit = await createCanvasKit();
  enablePremultipliedSurfaces(canvasKit);
  return canvasKit;
}

/** Makes `skia.Data.fromURI` read file paths, which is what an imported asset is in Node. */
export function enableAssetPaths(skia) {
  skia.Data.fromURI = async (filePath) =>
    skia.Data.fromBytes(new Uint8Array(readFileSync(filePath)));
}
