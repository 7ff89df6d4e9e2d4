/** Covers the page while the user picks a colour from it: touch, adjust under the lens, lift. */
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { getColourName } from '../../colour/getColourName';
import { getMagnifierPosition } from '../../colour/getMagnifierPosition';
import { useThemedStyles } from '../../context/ColoursContext';
import { PAGE_CENTRE, PAGE_SIZE } from '../../drawing/constants';
import { useBackButton } from '../../hooks/useBackButton';
import { RADIUS, SPACING } from '../../theme';
import { AppText, IconButton } from '../shared';
import { MAGNIFIER_SIZE, Magnifier } from './Magnifier';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * `toPagePoint({ x, y })` converts a position in this view to page units, and
 * `readColour(pagePoint)` returns the hex colour there. `picture` is the page's picture.
 */
export function EyedropperOverlay({ picture, toPagePoint, readColour, onPick, onCancel }) {
  const styles = useThemedStyles(createStyles);
  const [viewWidth, setViewWidth] = useState(0);
  const [sample, setSample] = useState(null);
  useBackButton(onCancel);

  function readSample({ x, y }) {
    const unclampedPoint = toPagePoint({ x, y });
    const pagePoint = {
      x: clamp(unclampedPoint.x, 0, PAGE_SIZE - 1),
      y: clamp(unclampedPoint.y, 0, PAGE_SIZE - 1),
    };
    const pageUnitsPerDp = toPagePoint({ x: x + 1, y }).x - unclampedPoint.x;
    return { touch: { x, y }, pagePoint, pageUnitsPerDp, colour: readColour(pagePoint) };
  }

  // A tap never activates a Pan, and onFinalize cannot tell it from a cancelled touch.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => setSample(readSample(event)))
    .onUpdate((event) => setSample(readSample(event)))
    .onTouchesUp(({ changedTouches }) => onPick((sample ?? readSample(changedTouches[0])).colour))
    .onFinalize(() => setSample(null));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label="Pick a colour from the page"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onPick(readColour({ x: PAGE_CENTRE, y: PAGE_CENTRE }))}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <View style={styles.bar}>
        <View style={styles.hint}>
          <AppText variant="strongSmall">
            {sample ? getColourName(sample.colour) : 'Touch the page to pick a colour'}
          </AppText>
        </View>
        <IconButton icon={X} label="Cancel eyedropper" onPress={onCancel} />
      </View>
      {sample && (
        <Magnifier
          picture={picture}
          pagePoint={sample.pagePoint}
          pageUnitsPerDp={sample.pageUnitsPerDp}
          colour={sample.colour}
          style={getMagnifierPosition(sample.touch, { size: MAGNIFIER_SIZE, viewWidth })}
        />
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      padding: SPACING.sm,
      pointerEvents: 'box-none',
    },
    hint: {
      flexShrink: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colours.strongBorder,
      backgroundColor: colours.surface,
      pointerEvents: 'none',
    },
  });
