/** Shows the blot that the typed or pasted text was read as. */
import { useDeferredValue, useMemo } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { LAUNCH_DAY_KEY } from '../../blot/getBlotNumber';
import { addDays, formatDayKey } from '../../calendar/dayKeys';
import { PAGE_SIZE } from '../../drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { renderImage } from '../../rendering/renderImage';
import { renderPage } from '../../rendering/renderPage';
import { RADIUS, SPACING } from '../../theme';
import { AppText, Card } from '../shared';

const IMAGE_SIZE = 104;

function renderBlotUri(blot) {
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(IMAGE_SIZE);
  const image = renderImage({ width: pixelSize, height: pixelSize }, (canvas) => {
    canvas.scale(pixelSize / PAGE_SIZE, pixelSize / PAGE_SIZE);
    renderPage(canvas, { page: { ...blot, ...DEFAULT_BLOT_SETTINGS }, strokeLayer: null });
  });
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

function describeBlot({ blotNumber, randomSeed }) {
  if (randomSeed) return 'A random blot';
  return formatDayKey(addDays(LAUNCH_DAY_KEY, blotNumber - 1), 'D MMMM YYYY');
}

export function EnteredBlotCard({ blot, isLocked }) {
  // Deferred, so that generating a blot does not delay the next keystroke.
  const blotNumber = useDeferredValue(blot.blotNumber);
  const randomSeed = useDeferredValue(blot.randomSeed);
  const uri = useMemo(() => renderBlotUri({ blotNumber, randomSeed }), [blotNumber, randomSeed]);
  return (
    <Card accessible style={styles.card}>
      <Image source={{ uri }} fadeDuration={0} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="blotNumber">{formatBlotLabel(blot)}</AppText>
        <AppText tone="secondaryText">{describeBlot(blot)}</AppText>
        {isLocked && (
          <AppText variant="strongSmall" tone="accentText">
            Needs the unlock
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADIUS.control },
  text: { flexShrink: 1 },
});
