/** A notice that floats under the title bar and lets touches through. */
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours } from '../../context/ColoursContext';
import { SHADOWS, SIZE, SPACING } from '../../theme';
import { FadeInView } from './FadeInView';
import { Notice } from './Notice';

const TITLE_BAR_HEIGHT = SIZE.touchTarget + 2 * SPACING.md;

export function Toast({ message, tone }) {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  return (
    <FadeInView style={[styles.container, { top: insets.top + TITLE_BAR_HEIGHT }]}>
      <Notice
        message={message}
        tone={tone}
        style={[styles.notice, { borderColor: colours.secondaryText }]}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIZE.screenPadding,
    right: SIZE.screenPadding,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    boxShadow: SHADOWS.floating,
  },
});
