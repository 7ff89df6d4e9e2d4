/** The eyedropper's lens: the enlarged page inside a ring of the colour at its centre. */
import { Canvas, Group, Picture, rect, rrect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';

export const MAGNIFIER_SIZE = 116;

const MAGNIFICATION = 4;
const RING_WIDTH = 12;
const LENS_SIZE = MAGNIFIER_SIZE - 2 * RING_WIDTH;
const LENS_RADIUS = LENS_SIZE / 2;
const RETICLE_SIZE = 10;

/** `picture` is the whole page in page units; `pagePoint` is shown at the centre. */
export function Magnifier({ picture, pagePoint, pageUnitsPerDp, colour, style }) {
  const styles = useThemedStyles(createStyles);
  const transform = [
    { translateX: LENS_RADIUS },
    { translateY: LENS_RADIUS },
    { scale: MAGNIFICATION / pageUnitsPerDp },
    { translateX: -pagePoint.x },
    { translateY: -pagePoint.y },
  ];
  return (
    <View style={[styles.ring, { backgroundColor: colour }, style]}>
      <Canvas colorSpace="srgb" style={styles.lens}>
        <Group clip={rrect(rect(0, 0, LENS_SIZE, LENS_SIZE), LENS_RADIUS, LENS_RADIUS)}>
          <Group transform={transform}>
            <Picture picture={picture} />
          </Group>
        </Group>
      </Canvas>
      <View style={[styles.outline, styles.lens]} />
      <View style={[styles.outline, styles.reticle]} />
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      width: MAGNIFIER_SIZE,
      height: MAGNIFIER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: 2,
      borderColor: colours.paper,
      boxShadow: `0 2px 12px ${colours.scrim}`,
      pointerEvents: 'none',
    },
    lens: { width: LENS_SIZE, height: LENS_SIZE },
    // A light line inside a dark one shows on every colour.
    outline: {
      position: 'absolute',
      borderRadius: RADIUS.round,
      borderWidth: 1.5,
      borderColor: colours.paper,
      boxShadow: `0 0 0 1px ${colours.scrim}`,
    },
    reticle: { width: RETICLE_SIZE, height: RETICLE_SIZE },
  });
