/** An icon on a tinted square. */
import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../context/ColoursContext';
import { RADIUS, SIZE } from '../../theme';

const TINT_OPACITY = 0.14;

/** `tone` is the name of a colour token. */
export function IconSquare({ icon: Icon, tone = 'accentText' }) {
  const colour = useColours()[tone];
  const backgroundColor = colord(colour).alpha(TINT_OPACITY).toRgbString();
  return (
    <View style={[styles.square, { backgroundColor }]}>
      <Icon size={SIZE.icon} color={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: SIZE.iconSquare,
    height: SIZE.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
