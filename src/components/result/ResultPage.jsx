/** The finished drawing, with its replay on top while one is playing. */
import { Pressable, StyleSheet, View } from 'react-native';
import { useReplay } from '../../hooks/useReplay';
import { RADIUS, SHADOWS } from '../../theme';
import { DrawingPicture } from '../drawing/DrawingPicture';
import { PagePictureView } from '../drawing/PagePictureView';

// A tap on the page skips too. The "Skip" button offers that to a screen reader.
function ReplayView({ drawingId, size, onEnd }) {
  const picture = useReplay(drawingId, onEnd);
  return (
    <Pressable accessible={false} onPress={onEnd} style={StyleSheet.absoluteFill}>
      <PagePictureView picture={picture} size={size} />
    </Pressable>
  );
}

export function ResultPage({ summary, size, isReplaying, onReplayEnd }) {
  return (
    <View style={styles.page}>
      <DrawingPicture summary={summary} size={size} />
      {isReplaying && <ReplayView drawingId={summary.id} size={size} onEnd={onReplayEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.page,
  },
});
