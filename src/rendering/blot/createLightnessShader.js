/** Builds the greyscale shader that says how thinly a blot's ink lies at each point of the page. */
import {
  BlendMode,
  BlurStyle,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { createRandom } from '../../blot/random/createRandom';
import { PAGE_CENTRE, PAGE_SIZE } from '../../drawing/constants';
import { renderImage } from '../renderImage';
import { getInkTexture } from './loadBlotAssets';

/** The map holds only gradients, so it can be far coarser than the screen. In pixels. */
const POOLING_MAP_SIZE = 500;
// Drying ink carries pigment outwards: the interior thins and a dark rim forms. In page units.
const BASE_COLOUR = '#383838';
// The blurs are created once, because a mask filter has no dispose() on a phone.
const INTERIOR = { colour: '#ffffff', blur: createBlur({ sigma: 15 }) };
const RIM = { colour: '#000000a0', blur: createBlur({ sigma: 2.4 }), width: 5 };

function createBlur({ sigma }) {
  return Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true);
}

function createBlurPaint({ colour, blur }) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  paint.setMaskFilter(blur);
  return paint;
}

function drawPoolingMap(canvas, path) {
  const interiorPaint = createBlurPaint(INTERIOR);
  const rimPaint = createBlurPaint(RIM);
  rimPaint.setStyle(PaintStyle.Stroke);
  rimPaint.setStrokeWidth(RIM.width);

  canvas.clear(Skia.Color(BASE_COLOUR));
  canvas.scale(POOLING_MAP_SIZE / PAGE_SIZE, POOLING_MAP_SIZE / PAGE_SIZE);
  canvas.drawPath(path, interiorPaint);
  canvas.drawPath(path, rimPaint);
  interiorPaint.dispose();
  rimPaint.dispose();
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

/** Each seed shows another part of the texture, at another angle. */
function createTextureShader(seed) {
  const texture = getInkTexture();
  const random = createRandom(`texture:${seed}`);
  const centreRange = [PAGE_CENTRE, texture.width() - PAGE_CENTRE];
  const matrix = Skia.Matrix();
  matrix.translate(PAGE_CENTRE, PAGE_CENTRE);
  matrix.rotate(random.nextFloat([0, 2 * Math.PI]));
  matrix.translate(-random.nextFloat(centreRange), -random.nextFloat(centreRange));
  const shader = texture.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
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
