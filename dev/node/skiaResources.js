/** Paints and typefaces for scripts, which exit without disposing them. */
import { Skia, loadData } from '@shopify/react-native-skia';

export function createPaint(colour) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  return paint;
}

export function loadTypeface(fontPath) {
  return loadData(fontPath, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
}
