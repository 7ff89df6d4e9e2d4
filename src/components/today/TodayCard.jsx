/** Today's blot with "Draw", or today's drawing with "Continue". */
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { useThemedStyles } from '../../context/ColoursContext';
import { findLatestDrawing } from '../../drawing/findLatestDrawing';
import { useDrawingSummaries } from '../../hooks/useDrawingSummaries';
import { useOpenBlot } from '../../hooks/useOpenBlot';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { RADIUS, SPACING } from '../../theme';
import { DrawingPicture } from '../drawing/DrawingPicture';
import { AppText, Button, Card } from '../shared';
import { BlotPreview, getBlotTransform } from './BlotPreview';
import { CARD_ACCENT_WIDTH, CARD_PADDING } from './getTodayLayout';

export function TodayCard({ blotNumber, paperWidth, pageSize }) {
  const styles = useThemedStyles(createStyles);
  const summary = findLatestDrawing(useDrawingSummaries(), { blotNumber });
  const [orientation, setOrientation] = useState({ angleDeg: 0, isMirrored: false });
  const { hasLargeText } = useScreenLayout();
  const { openBlot } = useOpenBlot();
  return (
    <Card style={styles.card}>
      <View style={[styles.paper, { width: paperWidth }]}>
        {summary ? (
          <DrawingPicture summary={summary} size={pageSize} />
        ) : (
          <BlotPreview
            blotNumber={blotNumber}
            size={pageSize}
            orientation={orientation}
            onOrientationChange={setOrientation}
          />
        )}
      </View>
      <View style={[styles.footer, { width: paperWidth }]}>
        <View style={styles.caption}>
          <AppText variant="smallLabel" tone="secondaryText">
            {"Today's blot"}
          </AppText>
          <AppText variant="blotNumber">{formatBlotLabel({ blotNumber })}</AppText>
        </View>
        <Button
          label={summary ? 'Continue' : 'Draw'}
          icon={PenLine}
          onPress={() => openBlot({ blotNumber }, { transform: getBlotTransform(orientation) })}
          style={[styles.button, hasLargeText && styles.wideButton]}
        />
      </View>
    </Card>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: CARD_PADDING,
      borderLeftWidth: CARD_ACCENT_WIDTH,
      borderLeftColor: colours.accent,
    },
    paper: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      backgroundColor: colours.paper,
    },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    caption: { paddingLeft: SPACING.xs },
    button: { minWidth: 120 },
    wideButton: { flexGrow: 1 },
  });
