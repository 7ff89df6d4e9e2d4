/** A palette's colours side by side, as a preview. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';

export function PaletteStrip({ colours, height }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.strip, { height }]}>
      {colours.map((colour) => (
        <View key={colour} style={[styles.band, { backgroundColor: colour }]} />
      ))}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: RADIUS.small,
      backgroundColor: colours.track,
    },
    band: { flex: 1 },
  });
