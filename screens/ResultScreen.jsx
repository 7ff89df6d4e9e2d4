/** A finished drawing, with its title, Replay, Share and Edit. */
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../src/blot/blotReference';
import { formatDayKey } from '../src/calendar/dayKeys';
import { MissingDrawing } from '../src/components/drawing/MissingDrawing';
import { DeleteDrawingDialog } from '../src/components/gallery/DeleteDrawingDialog';
import { ConflictNotice } from '../src/components/result/ConflictNotice';
import { COLUMN_GAP, getResultLayout } from '../src/components/result/getResultLayout';
import { OriginalBlotCard } from '../src/components/result/OriginalBlotCard';
import { ResultActions } from '../src/components/result/ResultActions';
import { ResultMenu } from '../src/components/result/ResultMenu';
import { ResultPage } from '../src/components/result/ResultPage';
import { TitleField } from '../src/components/result/TitleField';
import { UnsavedTitleGuard } from '../src/components/result/UnsavedTitleGuard';
import { ShareSheet } from '../src/components/share/ShareSheet';
import { AppText, IconButton, Screen, TitleBar } from '../src/components/shared';
import { getDrawingErrorMessage } from '../src/drawing/getDrawingErrorMessage';
import { useDrawingTitle } from '../src/hooks/useDrawingTitle';
import { useOpenBlot } from '../src/hooks/useOpenBlot';
import { useResultDrawing } from '../src/hooks/useResultDrawing';
import { useScreenLayout } from '../src/hooks/useScreenLayout';
import { SIZE, SPACING } from '../src/theme';

const DRAW_AGAIN_OPTIONS = { startsNewDrawing: true, replacesScreen: true };

function DrawingResult({ summary, navigation, onDeleteRequest }) {
  const screenLayout = useScreenLayout();
  const { pageSize, controlsWidth, hasBlotCard } = getResultLayout(screenLayout);
  const { title, hasSaveFailed, setTitle, saveTitle } = useDrawingTitle(summary);
  const { openBlot, isBlotLocked } = useOpenBlot();
  // 'replay', 'share', 'menu' or null. Opening a sheet therefore ends a replay.
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const isConflictCopy = summary.syncState === 'conflict';

  function openOverlay(name) {
    Keyboard.dismiss();
    setOverlay(name);
  }

  function handleEditPress() {
    // The store runs calls in order, so the Canvas reads the titled revision.
    saveTitle();
    navigation.replace('Canvas', { drawingId: summary.id });
  }

  function handleDeletePress() {
    closeOverlay();
    onDeleteRequest(summary);
  }

  const header = (
    <TitleBar title={formatBlotLabel(summary)} titleVariant="smallBlotNumber">
      {!screenLayout.hasLargeText && (
        <AppText variant="small" tone="secondaryText">
          {formatDayKey(summary.dayKey, 'D MMM YYYY')}
        </AppText>
      )}
      <IconButton icon={Ellipsis} label="More" onPress={() => openOverlay('menu')} />
    </TitleBar>
  );

  return (
    <>
      <Screen
        header={header}
        isCovered={overlay === 'share' || overlay === 'menu'}
        maxWidth={SIZE.wideContentMaxWidth}
      >
        <View style={[styles.body, screenLayout.isWide && styles.wideBody]}>
          <ResultPage
            summary={summary}
            size={pageSize}
            isReplaying={overlay === 'replay'}
            onReplayEnd={closeOverlay}
          />
          <View
            style={[
              styles.controls,
              { width: controlsWidth, flexGrow: screenLayout.isWide ? 0 : 1 },
            ]}
          >
            {isConflictCopy && <ConflictNotice drawingId={summary.id} />}
            <TitleField
              title={title}
              hasSaveFailed={hasSaveFailed}
              onChange={setTitle}
              onBlur={saveTitle}
            />
            {hasBlotCard && !isConflictCopy && <OriginalBlotCard summary={summary} />}
            <ResultActions
              isReplaying={overlay === 'replay'}
              onReplayPress={() => openOverlay(overlay === 'replay' ? null : 'replay')}
              onEditPress={handleEditPress}
              onSharePress={() => openOverlay('share')}
            />
          </View>
        </View>
      </Screen>
      {overlay === 'share' && (
        <ShareSheet
          subject={{ kind: 'drawing', summary: { ...summary, title } }}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'menu' && (
        <ResultMenu
          isDrawAgainLocked={isBlotLocked(summary, DRAW_AGAIN_OPTIONS)}
          onDrawAgainPress={() => openBlot(summary, DRAW_AGAIN_OPTIONS)}
          onDeletePress={handleDeletePress}
          onClose={closeOverlay}
        />
      )}
      {hasSaveFailed && <UnsavedTitleGuard />}
    </>
  );
}

export function ResultScreen({ navigation, route }) {
  const { summary, errorCode } = useResultDrawing(route.params.drawingId);
  const [summaryToDelete, setSummaryToDelete] = useState(null);
  // The store drops a deleted drawing before this screen closes.
  const displayedSummary = summary ?? summaryToDelete;
  if (!displayedSummary) {
    return <MissingDrawing errorMessage={errorCode && getDrawingErrorMessage(errorCode)} />;
  }
  return (
    <>
      <DrawingResult
        key={displayedSummary.id}
        summary={displayedSummary}
        navigation={navigation}
        onDeleteRequest={setSummaryToDelete}
      />
      {summaryToDelete && (
        <DeleteDrawingDialog
          summary={summaryToDelete}
          onClose={() => setSummaryToDelete(null)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xs },
  wideBody: { flexDirection: 'row', justifyContent: 'center', gap: COLUMN_GAP },
  controls: { gap: SPACING.lg },
});
