/** The page: its picture under the zoom transform, and the input that draws on it. */
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import Minimize from 'lucide-react-native/icons/minimize';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ColoursContext';
import { getPageTransform, toPagePoint } from '../../drawing/viewport';
import { usePageInput } from '../../hooks/usePageInput';
import { usePageViewport } from '../../hooks/usePageViewport';
import { useStylus } from '../../hooks/useStylus';
import { SPACING } from '../../theme';
import { EyedropperOverlay } from '../colour/EyedropperOverlay';
import { IconButton } from '../shared';
import { PageOverlay } from './PageOverlay';
import { RotationGuide } from './RotationGuide';

/** `onColourPick` receives the eyedropper's colour. */
export function DrawingPage({ session, picture, viewSize, brush, canvasMode, onColourPick }) {
  const { isRotating, isSheetOpen } = canvasMode;
  const styles = useThemedStyles(createStyles);
  const stylus = useStylus();
  const pageViewport = usePageViewport(session, viewSize);
  const input = usePageInput({ session, pageViewport, viewSize, brush, canvasMode });
  const { viewport, committedViewport, resetViewport } = pageViewport;
  const pageTransform = useDerivedValue(() => getPageTransform(viewport.get(), viewSize));

  // In a tall view the page moves to the top, clear of the sheet.
  const offsetY = isSheetOpen ? Math.min(0, (viewSize.width - viewSize.height) / 2) : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offsetY) }],
  }));

  return (
    <View style={[styles.view, viewSize]}>
      <stylus.InputView onInput={input.handleStylusInput}>
        <GestureDetector gesture={input.fingerGesture}>
          <View accessible role="img" aria-label="Drawing page">
            <Animated.View style={[styles.picture, offsetStyle]}>
              <Canvas colorSpace="srgb" style={viewSize}>
                <Group transform={pageTransform}>
                  <Picture picture={picture} />
                  {isRotating && <RotationGuide />}
                </Group>
              </Canvas>
            </Animated.View>
          </View>
        </GestureDetector>
      </stylus.InputView>
      <PageOverlay
        session={session}
        isRotating={isRotating}
        brush={brush}
        viewport={committedViewport}
        viewSize={viewSize}
      />
      {committedViewport.zoom > 1 && (
        <IconButton
          icon={Minimize}
          label="Reset zoom"
          onPress={resetViewport}
          style={styles.resetButton}
        />
      )}
      {canvasMode.isPickingColour && (
        <EyedropperOverlay
          picture={picture}
          toPagePoint={(viewPoint) => toPagePoint(viewPoint, viewport.get(), viewSize)}
          readColour={session.readColour}
          onPick={onColourPick}
          onCancel={canvasMode.resetMode}
        />
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    view: {
      overflow: 'hidden',
      backgroundColor: colours.canvasBackground,
      boxShadow: `0 0 0 1px ${colours.border}`,
    },
    picture: { pointerEvents: 'none' },
    resetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  });
