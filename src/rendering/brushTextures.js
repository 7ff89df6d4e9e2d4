/** The repeating noise tiles that give brushes their grain. They are fixed to the page. */
import { FilterMode, loadData, MipmapMode, Skia } from '@shopify/react-native-skia';
import coarseGrainAsset from '../../assets/textures/coarseGrain.png';
import fineGrainAsset from '../../assets/textures/fineGrain.png';
import washAsset from '../../assets/textures/wash.png';
import { renderImage } from './renderImage';

/** `period` is the side of one repeat in page units. */
const TEXTURES = {
  fineGrain: { asset: fineGrainAsset, period: 140 },
  coarseGrain: { asset: coarseGrainAsset, period: 200 },
  wash: { asset: washAsset, period: 600 },
};

const imagesByName = {};

async function loadTexture(name) {
  if (imagesByName[name]) return;
  const encodedImage = await loadData(TEXTURES[name].asset, (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  // An encoded image decodes lazily, and again after Skia purges its cache: copy the pixels now.
  const size = { width: encodedImage.width(), height: encodedImage.height() };
  imagesByName[name] ??= renderImage(size, (canvas) => canvas.drawImage(encodedImage, 0, 0));
  encodedImage.dispose();
}

export async function loadBrushTextures() {
  await Promise.all(Object.keys(TEXTURES).map(loadTexture));
}

/** Covers `rect` with a texture. The canvas and `rect` are in pixels from the page's corner. */
export function drawBrushTexture(canvas, name, rect, pixelsPerUnit) {
  const image = imagesByName[name];
  if (!image) throw new Error(`Texture ${name} is missing: await loadRenderingAssets() first`);
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  const period = TEXTURES[name].period * pixelsPerUnit;
  // On the CPU, one draw for each repeat costs a third of a repeating shader.
  for (let row = Math.floor(rect.y / period); row * period < rect.y + rect.height; row++) {
    for (
      let column = Math.floor(rect.x / period);
      column * period < rect.x + rect.width;
      column++
    ) {
      const targetRect = { x: column * period, y: row * period, width: period, height: period };
      canvas.drawImageRectOptions(
        image,
        sourceRect,
        targetRect,
        FilterMode.Linear,
        MipmapMode.None,
      );
    }
  }
}
