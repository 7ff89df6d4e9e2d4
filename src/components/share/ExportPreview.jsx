/** The exported file, fitted into an area whose size does not change with the format. */
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS } from '../../theme';
import { Button, MessageView, ProgressView } from '../shared';

/** `preview` comes from useExport; `size` is the area's `{ width, height }` in points. */
export function ExportPreview({ preview, size, onRetry }) {
  const styles = useThemedStyles(createStyles);
  const { uri, aspectRatio, progress, hasFailed } = preview;
  const width = Math.min(size.width, size.height * aspectRatio);

  if (hasFailed) {
    return (
      <View style={[styles.area, { width: size.width, minHeight: size.height }]}>
        <MessageView
          icon={ImageOff}
          title="Couldn't make the image"
          message="Your device may be full."
        >
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        </MessageView>
      </View>
    );
  }
  return (
    <View style={[styles.area, size]}>
      <View style={[styles.paper, { width, height: width / aspectRatio }]}>
        {uri ? (
          <Image
            accessible
            role="img"
            aria-label="Preview"
            accessibilityIgnoresInvertColors
            source={{ uri }}
            style={styles.image}
          />
        ) : (
          <ProgressView label="Preparing…" fraction={progress} tone="onPaper" />
        )}
      </View>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    area: { alignItems: 'center', justifyContent: 'center' },
    paper: {
      borderRadius: RADIUS.small,
      backgroundColor: colours.paper,
      boxShadow: '0 1px 6px rgba(0, 0, 0, 0.2)',
    },
    image: { flex: 1, borderRadius: RADIUS.small },
  });
