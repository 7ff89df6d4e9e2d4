/** A drawing's thumbnail on a square of paper. The control around it carries the label. */
import Droplet from 'lucide-react-native/icons/droplet';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { useThumbnailUri } from '../../hooks/useThumbnailUri';
import { SIZE } from '../../theme';

const PLACEHOLDER_OPACITY = 0.4;

export function DrawingThumbnail({ summary, style }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  const { uri, hasFailed, handleImageError } = useThumbnailUri(summary);
  const inkColour = summary.blotStyle.colour;
  return (
    <View style={[styles.paper, style]}>
      {uri && (
        <Image
          // A recycled list row would show its previous drawing until the new one is decoded.
          key={summary.id}
          testID="drawing-thumbnail"
          source={{ uri }}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={handleImageError}
          style={styles.image}
        />
      )}
      {!uri && !hasFailed && (
        <View testID="thumbnail-placeholder" style={styles.placeholder}>
          <Droplet size={SIZE.icon} color={inkColour} fill={inkColour} />
        </View>
      )}
      {hasFailed && <ImageOff size={SIZE.icon} strokeWidth={1.5} color={colours.onPaper} />}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    paper: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colours.paper,
    },
    placeholder: { opacity: PLACEHOLDER_OPACITY },
    image: { width: '100%', height: '100%' },
  });
