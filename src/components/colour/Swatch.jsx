/** One selectable colour, labelled with its name. */
import { StyleSheet, View } from 'react-native';
import { getColourName } from '../../colour/getColourName';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE } from '../../theme';
import { SpringPressable } from '../shared';

const DOT_SIZE = 34;
const RING_WIDTH = 2;

export function Swatch({ colour, isSelected, onSelect }) {
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={getColourName(colour)}
      onPress={() => onSelect(colour)}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.dot, { backgroundColor: colour }]} />
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    ring: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: RING_WIDTH,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colours.accentText },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: RADIUS.round,
      borderWidth: 1,
      borderColor: colours.track,
    },
  });
