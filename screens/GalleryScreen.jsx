/** Every drawing, newest first. */
import { useCallback, useState } from 'react';
import { DeleteDrawingDialog } from '../src/components/gallery/DeleteDrawingDialog';
import { EmptyLibraryMessage } from '../src/components/gallery/EmptyLibraryMessage';
import { GalleryList } from '../src/components/gallery/GalleryList';
import { UnreadableFileList } from '../src/components/gallery/UnreadableFileList';
import { AppText, Screen, TitleBar } from '../src/components/shared';
import { formatDrawingCount } from '../src/drawing/formatDrawingCount';
import { useDrawingSummaries } from '../src/hooks/useDrawingSummaries';
import { useScreenLayout } from '../src/hooks/useScreenLayout';
import { SIZE } from '../src/theme';

export function GalleryScreen({ navigation }) {
  const summaries = useDrawingSummaries();
  const { hasLargeText } = useScreenLayout();
  const [summaryToDelete, setSummaryToDelete] = useState(null);
  const isEmpty = summaries.length === 0;
  const openDrawing = useCallback(
    (summary) => navigation.navigate('Result', { drawingId: summary.id }),
    [navigation],
  );

  const header = (
    <TitleBar title="Gallery">
      {!isEmpty && !hasLargeText && (
        <AppText variant="small" tone="secondaryText">
          {formatDrawingCount(summaries.length)}
        </AppText>
      )}
    </TitleBar>
  );
  return (
    <>
      <Screen header={header} isScrollable={isEmpty} maxWidth={SIZE.wideContentMaxWidth}>
        {isEmpty ? (
          <>
            <UnreadableFileList />
            <EmptyLibraryMessage />
          </>
        ) : (
          <GalleryList
            summaries={summaries}
            onOpen={openDrawing}
            onDeleteRequest={setSummaryToDelete}
          />
        )}
      </Screen>
      {summaryToDelete && (
        <DeleteDrawingDialog summary={summaryToDelete} onClose={() => setSummaryToDelete(null)} />
      )}
    </>
  );
}
