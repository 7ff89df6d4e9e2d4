/** A bare blot with buttons that turn and flip it. */
import { Canvas, Group, Picture, createPicture } from '@shopify/react-native-skia';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { formatBlotLabel } from '../../blot/blotReference';
import { flipBlotHorizontally, rotateBlot } from '../../drawing/blotTransform';
import { PAGE_SIZE } from '../../drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { renderBlot } from '../../rendering/blot/renderBlot';
import { SPACING } from '../../theme';
import { IconButton } from '../shared';

const TURN_DEG = 90;

function recordBlot(blotNumber) {
  return createPicture((canvas) => renderBlot(canvas, { blotNumber, ...DEFAULT_BLOT_SETTINGS }));
}

/** Returns the blot transform that looks like `orientation`. */
export function getBlotTransform({ angleDeg, isMirrored }) {
  const rotatedTransform = rotateBlot(DEFAULT_BLOT_SETTINGS, angleDeg);
  return isMirrored ? flipBlotHorizontally(rotatedTransform) : rotatedTransform;
}

/**
 * `orientation` is `{ angleDeg, isMirrored }`. It rotates first and mirrors second, so a flip
 * animates about the screen's axis; `angleDeg` is not normalised, so no turn animates backwards.
 */
export function BlotPreview({ blotNumber, size, orientation, onOrientationChange }) {
  const { angleDeg, isMirrored } = orientation;
  const picture = useMemo(() => recordBlot(blotNumber), [blotNumber]);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: withTiming(isMirrored ? -1 : 1) },
      { rotate: withTiming(`${angleDeg}deg`) },
    ],
  }));

  function handleTurnPress() {
    onOrientationChange({ angleDeg: angleDeg + (isMirrored ? -TURN_DEG : TURN_DEG), isMirrored });
  }

  function handleFlipPress() {
    onOrientationChange({ angleDeg, isMirrored: !isMirrored });
  }

  return (
    <>
      <Animated.View
        accessible
        role="img"
        aria-label={`Ink blot ${formatBlotLabel({ blotNumber })}`}
        style={transformStyle}
      >
        <Canvas colorSpace="srgb" style={{ width: size, height: size }}>
          <Group transform={[{ scale: size / PAGE_SIZE }]}>
            <Picture picture={picture} />
          </Group>
        </Canvas>
      </Animated.View>
      <View style={styles.buttons}>
        <IconButton icon={RotateCw} label="Turn" onPress={handleTurnPress} />
        <IconButton icon={FlipHorizontal} label="Flip" onPress={handleFlipPress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The blot stays within a circle, so it never reaches the paper's corners.
  buttons: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
