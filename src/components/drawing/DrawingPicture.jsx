/** A saved drawing at full resolution. Its thumbnail shows while it loads. */
import { Image, StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { useThemedStyles } from '../../context/ColoursContext';
import { getDrawingErrorMessage } from '../../drawing/getDrawingErrorMessage';
import { usePagePicture } from '../../hooks/usePagePicture';
import { useCachedThumbnailUri } from '../../hooks/useThumbnailUri';
import { SPACING } from '../../theme';
import { AppText, ProgressBar } from '../shared';
import { PagePictureView } from './PagePictureView';

/** `size` is the side in dp. It holds a Skia view, so a list uses DrawingThumbnail instead. */
export function DrawingPicture({ summary, size, style }) {
  const styles = useThemedStyles(createStyles);
  const thumbnailUri = useCachedThumbnailUri(summary);
  const { picture, progress, error } = usePagePicture(summary);
  const errorMessage = error && getDrawingErrorMessage(error.code);
  return (
    <View
      accessible
      role="img"
      aria-label={errorMessage ?? `Your drawing of ${formatBlotLabel(summary)}`}
      aria-busy={!picture && !error}
      accessibilityIgnoresInvertColors
      style={[styles.paper, { width: size, height: size }, style]}
    >
      {thumbnailUri && (
        <Image source={{ uri: thumbnailUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
      {picture && <PagePictureView picture={picture} size={size} />}
      {progress !== undefined && (
        <ProgressBar label="Opening drawing" fraction={progress} style={styles.progress} />
      )}
      {errorMessage && (
        <View style={styles.error}>
          <AppText tone="onPaper" isCentred>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    paper: { overflow: 'hidden', backgroundColor: colours.paper },
    progress: { position: 'absolute', left: '25%', right: '25%', bottom: SPACING.xxl },
    error: {
      flex: 1,
      justifyContent: 'center',
      padding: SPACING.xxl,
      backgroundColor: colours.paper,
    },
  });
