/** The Canvas once its drawing has loaded. */
import { updateBlotStyle } from '../../drawing/edits';
import { FITTED_VIEWPORT, getDpPerPageUnit } from '../../drawing/viewport';
import { useBrush } from '../../hooks/useBrush';
import { useCanvasExit } from '../../hooks/useCanvasExit';
import { useCanvasLayout } from '../../hooks/useCanvasLayout';
import { useCanvasMode } from '../../hooks/useCanvasMode';
import { useStylusGestures } from '../../hooks/useStylus';
import { ConfirmDialog } from '../shared';
import { BlotStyleSheet } from './BlotStyleSheet';
import { CanvasFrame } from './CanvasFrame';
import { CanvasStatus } from './CanvasStatus';
import { CanvasTopBar } from './CanvasTopBar';
import { DrawingPage } from './DrawingPage';
import { PageOverlay } from './PageOverlay';
import { ToolPaletteSheet } from './ToolPaletteSheet';
import { Toolbar } from './Toolbar';

export function CanvasEditor({ session, picture }) {
  const { editor } = session;
  const layout = useCanvasLayout();
  const brush = useBrush();
  const canvasMode = useCanvasMode();
  const exit = useCanvasExit(session);
  useStylusGestures({ doubleTap: brush.toggleEraser, squeeze: canvasMode.toggleToolPalette });

  const eyedroppers = {
    brushEyedropper: {
      onPick(colour) {
        brush.selectColour(colour);
        canvasMode.resetMode();
      },
      onCancel: canvasMode.resetMode,
    },
    blotEyedropper: {
      onPick(colour) {
        editor.applyEdit((drawing) => updateBlotStyle(drawing, { colour }));
        canvasMode.resetMode();
      },
      onCancel: canvasMode.resetMode,
    },
  };

  return (
    <>
      <CanvasFrame
        layout={layout}
        topBar={<CanvasTopBar editor={editor} onDonePress={exit.finishDrawing} />}
        toolbar={
          <Toolbar layout={layout.toolbar} editor={editor} brush={brush} canvasMode={canvasMode}>
            <CanvasStatus session={session} />
          </Toolbar>
        }
      >
        <DrawingPage
          session={session}
          picture={picture}
          viewSize={layout.viewSize}
          brushStyle={brush.style}
          isRotating={canvasMode.isRotating}
          isSheetOpen={canvasMode.isSheetOpen}
          eyedropper={eyedroppers[canvasMode.mode]}
        >
          <PageOverlay
            session={session}
            isRotating={canvasMode.isRotating}
            previewStyle={brush.previewStyle}
            dpPerPageUnit={getDpPerPageUnit(FITTED_VIEWPORT, layout.viewSize)}
          />
        </DrawingPage>
      </CanvasFrame>
      {canvasMode.mode === 'toolPalette' && (
        <ToolPaletteSheet layout={layout} brush={brush} canvasMode={canvasMode} />
      )}
      {canvasMode.mode === 'blotStyle' && (
        <BlotStyleSheet layout={layout} editor={editor} canvasMode={canvasMode} />
      )}
      {exit.isExitBlocked && (
        <ConfirmDialog
          title="Your drawing isn't saved"
          message="Your device may be full. Free up some space and it saves by itself. If you leave now, your latest changes are lost."
          confirmLabel="Leave anyway"
          onConfirm={exit.exitWithoutSaving}
          onCancel={exit.cancelExit}
        />
      )}
    </>
  );
}
