/** A tool's sample stroke on paper, above its name. */
import { StyleSheet, View } from 'react-native';
import { BASE_COLOURS } from '../../colour/baseColours';
import { useThemedStyles } from '../../context/ColoursContext';
import { DEFAULT_TOOL_SIZES, TOOL_LABELS } from '../../drawing/tools';
import { RADIUS } from '../../theme';
import { SpringPressable } from '../shared';
import { ToolSample } from './ToolSample';
import { ControlLabel } from './ControlLabel';

/** Each tool has its own colour, so that it can be found at a glance. */
const SAMPLE_COLOUR_NAMES = {
  pen: 'Black',
  pencil: 'Black',
  marker: 'Turquoise',
  monoline: 'Green',
  fountain: 'Purple',
  watercolour: 'Blue',
  crayon: 'Red',
  eraser: 'Black',
};
const SHORT_CAPTIONS = {
  ...TOOL_LABELS,
  monoline: 'Mono',
  fountain: 'Fountain',
  watercolour: 'Water',
};
const SAMPLE_HEIGHT_IN_PAGE_UNITS = 130;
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
          <ToolSample
            tool={tool}
            colour={BASE_COLOURS.find(({ name }) => name === SAMPLE_COLOUR_NAMES[tool]).hex}
            size={DEFAULT_TOOL_SIZES[tool]}
            opacity={1}
            width={sampleHeight * SAMPLE_ASPECT_RATIO}
            height={sampleHeight}
            dpPerPageUnit={sampleHeight / SAMPLE_HEIGHT_IN_PAGE_UNITS}
          />
        </View>
      </View>
      <ControlLabel isCentred tone={isSelected ? 'accentText' : 'secondaryText'}>
        {hasShortCaption ? SHORT_CAPTIONS[tool] : TOOL_LABELS[tool]}
      </ControlLabel>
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
    selectedRing: { borderColor: colours.accentText },
    paper: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.small,
      backgroundColor: colours.paper,
      boxShadow: 'inset 0 0 0 1px rgba(0, 0, 0, 0.08)',
    },
  });
