/** Eraser: a monoline that clears the stroke layer. Below full opacity it only lightens. */
import { BlendMode } from '@shopify/react-native-skia';
import { monoline } from './monoline';

export const eraser = { ...monoline, blendMode: BlendMode.DstOut };
