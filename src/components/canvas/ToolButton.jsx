/** A tool's sample stroke on paper, above its name. */
import { Image, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { TOOL_LABELS } from '../../drawing/tools';
import { RADIUS, SHADOWS, SPACING } from '../../theme';
import { SpringPressable } from '../shared';
import { ControlLabel } from './ControlLabel';
import { TOOL_SAMPLES } from './toolSamples';

const SHORT_CAPTIONS = {
  ...TOOL_LABELS,
  monoline: 'Mono',
  fountain: 'Fountain',
  watercolour: 'Water',
};
const SAMPLE_ASPECT_RATIO = 2.6;
const RING_WIDTH = 2;
const RING_GAP = 1;

/** `height` is that of the paper and its selection ring, in dp. */
export function ToolButton({ tool, width, height, hasShortCaption, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);
  const sampleHeight = height - 2 * (RING_WIDTH + RING_GAP);
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={TOOL_LABELS[tool]}
      onPress={onPress}
      style={{ width }}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.paper}>
          <Image
            source={TOOL_SAMPLES[tool]}
            fadeDuration={0}
            resizeMode="contain"
            style={{
              width: sampleHeight * SAMPLE_ASPECT_RATIO,
              height: sampleHeight,
              maxWidth: '100%',
            }}
          />
        </View>
      </View>
      <View style={styles.caption}>
        <ControlLabel isCentred tone={isSelected ? 'accentText' : 'secondaryText'}>
          {hasShortCaption ? SHORT_CAPTIONS[tool] : TOOL_LABELS[tool]}
        </ControlLabel>
      </View>
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    ring: {
      padding: RING_GAP,
      borderRadius: RADIUS.small + RING_WIDTH + RING_GAP,
      borderWidth: RING_WIDTH,
      borderColor: 'transparent',
    },
    // On the smallest phone, "Fountain" is wider than its button.
    caption: { marginHorizontal: -SPACING.xs },
    selectedRing: { borderColor: colours.accentText },
    paper: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.small,
      backgroundColor: colours.paper,
      boxShadow: SHADOWS.paperOutline,
    },
  });
