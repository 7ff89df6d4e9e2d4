/** Monoline: solid ink of one width, with round ends, whatever the hand does. */
import { BlendMode } from '@shopify/react-native-skia';
import { SOLID_SHADER_SOURCE } from './responses';

export const monoline = {
  getNib: (sample, size) => ({ radius: size / 2 }),
  shaderSource: SOLID_SHADER_SOURCE,
  blendMode: BlendMode.SrcOver,
};
