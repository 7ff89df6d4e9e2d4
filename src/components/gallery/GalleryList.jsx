/** The virtualised list of drawings: rows on a phone, a grid of tiles on a tablet. */
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { AppText } from '../shared';
import { GalleryItem } from './GalleryItem';
import { UnreadableFileList } from './UnreadableFileList';

const MIN_TILE_WIDTH = 230;
const MIN_ROW_WIDTH = 330;

export function GalleryList({ summaries, onOpen, onDeleteRequest }) {
  const insets = useSafeAreaInsets();
  const { width, isTablet } = useScreenLayout();
  const listWidth = Math.min(width, SIZE.wideContentMaxWidth);
  const columnCount = Math.max(
    1,
    Math.floor(listWidth / (isTablet ? MIN_TILE_WIDTH : MIN_ROW_WIDTH)),
  );
  return (
    <FlashList
      // FlashList keeps a grid's row heights when numColumns changes.
      key={columnCount}
      testID="gallery-list"
      data={summaries}
      numColumns={columnCount}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => (
        <GalleryItem
          summary={item}
          isTile={isTablet}
          onOpen={onOpen}
          onDeleteRequest={onDeleteRequest}
        />
      )}
      ListHeaderComponent={UnreadableFileList}
      ListFooterComponent={
        <AppText variant="small" tone="secondaryText" isCentred style={styles.hint}>
          Swipe a drawing to the left to delete it.
        </AppText>
      }
      // By default the list holds its position, which would hide a new drawing above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SIZE.screenPadding - SIZE.cardGap / 2,
        paddingBottom: insets.bottom + SIZE.screenPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.md },
});
