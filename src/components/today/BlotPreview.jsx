/** A bare blot with buttons that turn and flip it. */
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { formatBlotLabel } from '../../blot/blotReference';
import { ROTATION_STEP_DEG, flipBlotHorizontally, rotateBlot } from '../../drawing/blotTransform';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { SPACING } from '../../theme';
import { BlotPicture } from '../drawing/BlotPicture';
import { IconButton } from '../shared';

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
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: withTiming(isMirrored ? -1 : 1) },
      { rotate: withTiming(`${angleDeg}deg`) },
    ],
  }));

  function handleTurnPress() {
    const deltaDeg = isMirrored ? -ROTATION_STEP_DEG : ROTATION_STEP_DEG;
    onOrientationChange({ angleDeg: angleDeg + deltaDeg, isMirrored });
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
        <BlotPicture blot={{ blotNumber }} size={size} />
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
