/** A Gallery entry: press to open; swipe or use the accessibility action to delete. */
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from '../shared';
import { ConflictCopyActions } from './ConflictCopyActions';
import { DrawingCard } from './DrawingCard';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteIndicator() {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.deleteIndicator}>
      <Trash size={SIZE.icon} color={colours.onError} />
      <AppText variant="strongSmall" tone="onError">
        Delete
      </AppText>
    </View>
  );
}

export const GalleryItem = memo(function GalleryItem({ summary, isTile, onOpen, onDeleteRequest }) {
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const requestDelete = () => onDeleteRequest(summary);

  // The row never stays open, so the list cannot recycle an open row for another drawing.
  function handleSwipe() {
    swipeableRef.current.close();
    requestDelete();
  }

  // The card moves with the pointer, so the end of a swipe can also arrive as a press.
  function handlePress() {
    if (!isSwiping) onOpen(summary);
  }

  return (
    <View style={styles.item}>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={() => <DeleteIndicator />}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableWillOpen={handleSwipe}
        onSwipeableClose={() => setIsSwiping(false)}
        containerStyle={styles.swipeable}
        childrenContainerStyle={styles.cardBacking}
      >
        <DrawingCard
          summary={summary}
          isTile={isTile}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDelete}
          onPress={handlePress}
        />
      </Swipeable>
      {summary.syncState === 'conflict' && <ConflictCopyActions drawingId={summary.id} />}
    </View>
  );
});

const createStyles = (colours) =>
  StyleSheet.create({
    item: { flexGrow: 1, padding: SIZE.cardGap / 2 },
    swipeable: { flexGrow: 1 },
    cardBacking: { flexGrow: 1, borderRadius: RADIUS.card, backgroundColor: colours.background },
    deleteIndicator: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      marginLeft: SPACING.sm,
      paddingHorizontal: SPACING.section,
      borderRadius: RADIUS.card,
      backgroundColor: colours.error,
    },
  });
