/** Builds the greyscale shader that says how thinly a blot's ink lies at each point of the page. */
import {
  BlendMode,
  BlurStyle,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { createRandom } from '../../blot/random/createRandom';
import { PAGE_SIZE } from '../../drawing/constants';
import { renderImage } from '../renderImage';
import { getInkTexture } from './loadBlotAssets';

/** The map holds only gradients, so it can be far coarser than the screen. In pixels. */
const POOLING_MAP_SIZE = 500;
/** Drying ink carries pigment outwards, so the edge and thin features are darkest. */
const EDGE_COLOUR = '#000000';
/** Blurred white copies of the blot: a narrow rim, then a gradual thinning. In page units. */
const POOLING_LAYERS = [
  { blurSigma: 2.6, opacity: 0.62 },
  { blurSigma: 17, opacity: 1 },
];

function drawPoolingMap(canvas, path) {
  canvas.clear(Skia.Color(EDGE_COLOUR));
  canvas.scale(POOLING_MAP_SIZE / PAGE_SIZE, POOLING_MAP_SIZE / PAGE_SIZE);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color('#ffffff'));
  for (const { blurSigma, opacity } of POOLING_LAYERS) {
    const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true);
    paint.setMaskFilter(blur);
    paint.setAlphaf(opacity);
    canvas.drawPath(path, paint);
    blur.dispose();
  }
  paint.dispose();
}

function createPoolingShader(path) {
  const image = renderImage({ width: POOLING_MAP_SIZE, height: POOLING_MAP_SIZE }, (canvas) =>
    drawPoolingMap(canvas, path),
  );
  const matrix = Skia.Matrix();
  matrix.scale(PAGE_SIZE / POOLING_MAP_SIZE, PAGE_SIZE / POOLING_MAP_SIZE);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  matrix.dispose();
  image.dispose();
  return shader;
}

/** Each seed shows another part of the tiling texture, at another angle. */
function createTextureShader(seed) {
  const texture = getInkTexture();
  const random = createRandom(`texture:${seed}`);
  const matrix = Skia.Matrix();
  matrix.rotate(random.nextFloat([0, 2 * Math.PI]));
  matrix.translate(random.nextFloat([0, texture.width()]), random.nextFloat([0, texture.height()]));
  const shader = texture.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.Nearest,
    matrix,
  );
  matrix.dispose();
  return shader;
}

/** The caller disposes of the returned shader. */
export function createLightnessShader(path, seed) {
  const textureShader = createTextureShader(seed);
  const poolingShader = createPoolingShader(path);
  const shader = Skia.Shader.MakeBlend(BlendMode.Modulate, poolingShader, textureShader);
  poolingShader.dispose();
  textureShader.dispose();
  return shader;
}
