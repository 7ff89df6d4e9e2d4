/** The mark on a day whose blot was drawn on a later day. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';

const DOT_SIZE = 7;

export function DrawnLaterDot() {
  return <View style={useThemedStyles(createStyles).dot} />;
}

const createStyles = (colours) =>
  StyleSheet.create({
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accentText,
    },
  });
