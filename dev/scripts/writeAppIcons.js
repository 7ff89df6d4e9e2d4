/**
 * Writes the app's icons and splash image to assets/: a generated blot with a face drawn on it.
 * Usage: npm run script dev/scripts/writeAppIcons.js
 */
import {
  AlphaType,
  BlendMode,
  ColorType,
  PaintStyle,
  Skia,
  StrokeCap,
} from '@shopify/react-native-skia';
import { generateBlot } from '../../src/blot/generateBlot';
import { PAGE_CENTRE, PAGE_SIZE, PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { createBlotPath } from '../../src/rendering/blot/createBlotPath';
import { loadBlotAssets } from '../../src/rendering/blot/loadBlotAssets';
import { renderBlot } from '../../src/rendering/blot/renderBlot';
import { renderImage } from '../../src/rendering/renderImage';
import { createPaint } from '../node/skiaResources';
import { writeOutputFile } from '../node/writeOutputFile';

const ICON_SEED = 'R-6N4DQ';
const INK_COLOUR = DEFAULT_BLOT_SETTINGS.blotStyle.colour;
/** A lighter ink that shows on both the light and the dark splash background. */
const SPLASH_INK_COLOUR = '#5c82d8';
const PUPIL_COLOUR = '#171516';
const WHITE = '#ffffff';
const BYTES_PER_PIXEL = 4;

// In page units.
const EYES = [
  { x: 392, y: 476, radius: 70 },
  { x: 540, y: 466, radius: 60 },
];
const PUPILS = [
  { x: 410, y: 470, radius: 33 },
  { x: 552, y: 460, radius: 29 },
];
const SMILE = { svgPath: 'M428 584 Q486 622 536 568', width: 20 };

function drawFace(canvas, { featurePaint, pupilPaint }) {
  EYES.forEach(({ x, y, radius }) => canvas.drawCircle(x, y, radius, featurePaint));
  PUPILS.forEach(({ x, y, radius }) => canvas.drawCircle(x, y, radius, pupilPaint));
  const smilePaint = featurePaint.copy();
  smilePaint.setStyle(PaintStyle.Stroke);
  smilePaint.setStrokeWidth(SMILE.width);
  smilePaint.setStrokeCap(StrokeCap.Round);
  canvas.drawPath(Skia.Path.MakeFromSVGString(SMILE.svgPath), smilePaint);
}

function drawInkLogo(canvas, colour) {
  const blotStyle = { colour, opacity: 1, mode: 'filled' };
  renderBlot(canvas, { ...DEFAULT_BLOT_SETTINGS, randomSeed: ICON_SEED, blotStyle });
  drawFace(canvas, { featurePaint: createPaint(WHITE), pupilPaint: createPaint(PUPIL_COLOUR) });
}

function drawLogoOnPaper(canvas) {
  canvas.clear(Skia.Color(PAPER_COLOUR));
  drawInkLogo(canvas, INK_COLOUR);
}

/** Android uses only the alpha of these icons, so the face is cut out. */
function drawSilhouette(canvas) {
  const whitePaint = createPaint(WHITE);
  const clearPaint = Skia.Paint();
  clearPaint.setBlendMode(BlendMode.Clear);
  canvas.drawPath(createBlotPath(generateBlot(ICON_SEED).contours), whitePaint);
  drawFace(canvas, { featurePaint: clearPaint, pupilPaint: whitePaint });
}

/** The ink spans 96% of the page, and an adaptive icon's safe zone is 66 dp of 108. */
const ADAPTIVE_PAGE_RATIO = 66 / 108 / 0.96;
/** The longest jets run off the edge, so that the face reads at small sizes. */
const CROPPED_PAGE_RATIO = 1.36;

/** `size` is in pixels; `pageRatio` is the page's width relative to it. */
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    pageRatio: CROPPED_PAGE_RATIO,
    drawLogo: drawLogoOnPaper,
    isOpaque: true,
  },
  {
    name: 'adaptive-icon',
    size: 1024,
    pageRatio: ADAPTIVE_PAGE_RATIO,
    drawLogo: (canvas) => drawInkLogo(canvas, INK_COLOUR),
  },
  { name: 'monochrome-icon', size: 1024, pageRatio: ADAPTIVE_PAGE_RATIO, drawLogo: drawSilhouette },
  {
    name: 'splash-icon',
    size: 1024,
    pageRatio: 1,
    drawLogo: (canvas) => drawInkLogo(canvas, SPLASH_INK_COLOUR),
  },
  { name: 'notification-icon', size: 96, pageRatio: CROPPED_PAGE_RATIO, drawLogo: drawSilhouette },
];

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(image) {
  const imageInfo = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const pixels = Skia.Data.fromBytes(image.readPixels(0, 0, imageInfo));
  return Skia.Image.MakeImage(imageInfo, pixels, imageInfo.width * BYTES_PER_PIXEL);
}

function renderIcon({ size, pageRatio, drawLogo, isOpaque }) {
  const image = renderImage({ width: size, height: size }, (canvas) => {
    const scale = (size * pageRatio) / PAGE_SIZE;
    canvas.translate(size / 2, size / 2);
    canvas.scale(scale, scale);
    canvas.translate(-PAGE_CENTRE, -PAGE_CENTRE);
    drawLogo(canvas);
  });
  return isOpaque ? removeAlphaChannel(image) : image;
}

export async function main() {
  await loadBlotAssets();
  for (const icon of ICONS) {
    writeOutputFile(`assets/${icon.name}.png`, renderIcon(icon).encodeToBytes());
  }
}
