import { MipmapMode, Skia } from '@shopify/react-native-skia';
import { drawScaledImage } from '../../src/rendering/drawScaledImage';
import { renderImage } from '../../src/rendering/renderImage';
import { readBitmap } from '../support/rendering/bitmaps';
import { getMeanAlpha } from '../support/rendering/strokePixels';

test('keeps a line that falls between the samples of an image at an eighth of its size', () => {
  const lineImage = renderImage({ width: 64, height: 64 }, (canvas) =>
    canvas.drawRect({ x: 32, y: 0, width: 1, height: 64 }, Skia.Paint()),
  );
  const targetRect = { x: 0, y: 0, width: 8, height: 8 };

  const scaledImage = renderImage(targetRect, (canvas) =>
    drawScaledImage(canvas, lineImage, targetRect, MipmapMode.Linear),
  );

  expect(getMeanAlpha(readBitmap(scaledImage))).toBeGreaterThan(0);
});
