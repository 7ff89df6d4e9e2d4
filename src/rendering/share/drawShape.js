/** Creates a paint for one drawing call, and disposes it afterwards. */
import { BlurStyle, PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';

/** Calls `drawWithPaint(paint)`. The paint fills unless it has a `strokeWidth`. */
export function drawShape({ colour, strokeWidth, blurSigma }, drawWithPaint) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
  }
  if (blurSigma) {
    // A native mask filter has no dispose method, although its type declares one.
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  }
  drawWithPaint(paint);
  paint.dispose();
}
