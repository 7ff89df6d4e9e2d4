/** The exported file, fitted into an area whose size does not change with the format. */
import { Image, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SHADOWS, SPACING } from '../../theme';
import { Button, Notice, ProgressView } from '../shared';

/** `preview` comes from useExport; `size` is the area's `{ width, height }` in dp. */
export function ExportPreview({ preview, size, onRetry }) {
  const styles = useThemedStyles(createStyles);
  const { uri, aspectRatio, progress, hasFailed } = preview;
  const width = Math.min(size.width, size.height * aspectRatio);

  if (hasFailed) {
    return (
      <View style={[styles.area, { width: size.width, minHeight: size.height }]}>
        <Notice
          tone="error"
          message="Couldn't make the image. Your device may be full."
          style={styles.notice}
        />
        <Button label="Try again" variant="secondary" onPress={onRetry} />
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
    area: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
    notice: { alignSelf: 'stretch' },
    paper: {
      borderRadius: RADIUS.small,
      backgroundColor: colours.paper,
      boxShadow: SHADOWS.exportPreview,
    },
    image: { flex: 1, borderRadius: RADIUS.small },
  });
