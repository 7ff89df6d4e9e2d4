/** A drawing in a list: thumbnail, title, number or code, date and conflict badge. */
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { formatDayKey } from '../../calendar/dayKeys';
import { useThemedStyles } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { RADIUS, SPACING } from '../../theme';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';
import { AppText, PressableCard } from '../shared';

const THUMBNAIL_SIZE = 112;
const COMPACT_THUMBNAIL_SIZE = 80;

/** With `isTile` the thumbnail fills the card's width, above the text. */
export function DrawingCard({ summary, isTile, ...pressableProps }) {
  const styles = useThemedStyles(createStyles);
  const { isNarrow, hasLargeText } = useScreenLayout();
  const rowThumbnailSize = isNarrow || hasLargeText ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const blotLabel = formatBlotLabel(summary);
  const dateLabel = formatDayKey(summary.dayKey, 'D MMMM YYYY');
  const badgeLabel = summary.syncState === 'conflict' && 'Conflict copy';
  return (
    <PressableCard
      label={[summary.title, blotLabel, dateLabel, badgeLabel].filter(Boolean).join(', ')}
      style={[styles.card, !isTile && styles.rowCard]}
      {...pressableProps}
    >
      <DrawingThumbnail
        summary={summary}
        style={[styles.thumbnail, { width: isTile ? '100%' : rowThumbnailSize }]}
      />
      <View style={[styles.text, !isTile && styles.rowText]}>
        {summary.title !== '' && (
          <AppText variant="subheading" numberOfLines={isTile ? 1 : 2}>
            {summary.title}
          </AppText>
        )}
        <AppText variant="smallBlotNumber" tone="accentText">
          {blotLabel}
        </AppText>
        <AppText variant="small" tone="secondaryText">
          {dateLabel}
        </AppText>
        {badgeLabel && (
          <View style={styles.badge}>
            <AppText variant="strongSmall" tone="accentText">
              {badgeLabel}
            </AppText>
          </View>
        )}
      </View>
    </PressableCard>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
    rowCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    thumbnail: { borderRadius: RADIUS.small },
    text: { gap: 2, padding: SPACING.xs },
    rowText: { flex: 1 },
    badge: {
      alignSelf: 'flex-start',
      marginTop: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.small,
      backgroundColor: colours.accentTint,
    },
  });
