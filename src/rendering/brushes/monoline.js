/** Monoline: solid ink of one width, with round ends, whatever the hand does. */
import { BlendMode } from '@shopify/react-native-skia';

export const monoline = {
  getNib: (sample, size) => ({ radius: size / 2 }),
  blendMode: BlendMode.SrcOver,
};
