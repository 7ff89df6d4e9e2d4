/** Monoline: solid ink of one width, with round ends, at any pressure, tilt and speed. */
import { BlendMode } from '@shopify/react-native-skia';

export const monoline = {
  getNib: (sample, size) => ({ radius: size / 2 }),
  blendMode: BlendMode.SrcOver,
};
