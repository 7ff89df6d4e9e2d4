/** The repeating noise tiles that give brushes their grain. They are fixed to the page. */
import { MipmapMode } from '@shopify/react-native-skia';
import coarseGrainAsset from '../../assets/textures/coarseGrain.png';
import fineGrainAsset from '../../assets/textures/fineGrain.png';
import washAsset from '../../assets/textures/wash.png';
import { drawScaledImage } from './drawScaledImage';
import { loadTextureAsset } from './loadTextureAsset';

/** `period` is the side of one repeat in page units. */
const TEXTURES = {
  fineGrain: { asset: fineGrainAsset, period: 140 },
  coarseGrain: { asset: coarseGrainAsset, period: 200 },
  wash: { asset: washAsset, period: 600 },
};

const imagesByName = {};

async function loadTexture(name) {
  imagesByName[name] ??= await loadTextureAsset(TEXTURES[name].asset);
}

export async function loadBrushTextures() {
  await Promise.all(Object.keys(TEXTURES).map(loadTexture));
}

/** Covers `rect` with a texture. The canvas and `rect` are in pixels from the page's corner. */
export function drawBrushTexture(canvas, name, rect, pixelsPerUnit) {
  const image = imagesByName[name];
  if (!image) throw new Error(`texture ${name} is not loaded: await loadRenderingAssets() first`);
  const period = TEXTURES[name].period * pixelsPerUnit;
  // On the CPU, one draw for each repeat costs a third of a repeating shader.
  for (let row = Math.floor(rect.y / period); row * period < rect.y + rect.height; row++) {
    for (
      let column = Math.floor(rect.x / period);
      column * period < rect.x + rect.width;
      column++
    ) {
      const targetRect = { x: column * period, y: row * period, width: period, height: period };
      drawScaledImage(canvas, image, targetRect, MipmapMode.None);
    }
  }
}
