/** A blot alone on a square of paper, in its default orientation and style. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { renderBlot } from '../../rendering/blot/renderBlot';
import { recordPicture } from '../../rendering/recordPicture';
import { RADIUS } from '../../theme';
import { PagePictureView } from './PagePictureView';

function recordBlot(blot) {
  return recordPicture((canvas) => renderBlot(canvas, { ...blot, ...DEFAULT_BLOT_SETTINGS }));
}

/** `size` is the side in dp. */
export function BlotPicture({ blot: { blotNumber, randomSeed }, size }) {
  const styles = useThemedStyles(createStyles);
  const picture = useMemo(() => recordBlot({ blotNumber, randomSeed }), [blotNumber, randomSeed]);
  return (
    <View style={[styles.paper, { width: size, height: size }]}>
      <PagePictureView picture={picture} size={size} />
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    paper: { borderRadius: RADIUS.control, backgroundColor: colours.paper },
  });
