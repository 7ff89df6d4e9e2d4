/** Result's buttons: "Replay" and "Edit" above "Share", at the bottom, in thumb reach. */
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE } from '../../theme';
import { Button } from '../shared';

export function ResultActions({ isReplaying, onReplayPress, onEditPress, onSharePress }) {
  const { hasLargeText } = useScreenLayout();
  const secondaryStyle = hasLargeText ? styles.fullWidth : styles.halfWidth;
  return (
    <View style={styles.actions}>
      <Button
        label={isReplaying ? 'Skip' : 'Replay'}
        icon={isReplaying ? SkipForward : Play}
        variant="secondary"
        onPress={onReplayPress}
        style={secondaryStyle}
      />
      <Button
        label="Edit"
        icon={PenLine}
        variant="secondary"
        onPress={onEditPress}
        style={secondaryStyle}
      />
      <Button label="Share" icon={Share} onPress={onSharePress} style={styles.fullWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.cardGap },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
});
