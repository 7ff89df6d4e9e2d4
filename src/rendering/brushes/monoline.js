/** Monoline: solid ink of one width, with round ends, whatever the hand does. */
import { BlendMode } from '@shopify/react-native-skia';
import { getSolidRamps } from './responses';

export const monoline = {
  getNib: (sample, size) => ({ radius: size / 2 }),
  getRamps: getSolidRamps,
  blendMode: BlendMode.SrcOver,
};
