/** The Canvas once its drawing has loaded. */
import { updateBlotStyle } from '../../drawing/edits';
import { useBrush } from '../../hooks/useBrush';
import { useCanvasExit } from '../../hooks/useCanvasExit';
import { useCanvasLayout } from '../../hooks/useCanvasLayout';
import { useCanvasMode } from '../../hooks/useCanvasMode';
import { useStylusGestures } from '../../hooks/useStylus';
import { ConfirmDialog } from '../shared';
import { BlotStyleSheet } from './BlotStyleSheet';
import { CanvasFrame } from './CanvasFrame';
import { CanvasTopBar } from './CanvasTopBar';
import { DrawingPage } from './DrawingPage';
import { ToolPaletteSheet } from './ToolPaletteSheet';
import { Toolbar } from './Toolbar';

export function CanvasEditor({ session, picture }) {
  const { editor } = session;
  const layout = useCanvasLayout();
  const brush = useBrush();
  const canvasMode = useCanvasMode();
  const exit = useCanvasExit(session);
  useStylusGestures({ doubleTap: brush.toggleEraser, squeeze: canvasMode.toggleToolPalette });

  function handleColourPick(colour) {
    if (canvasMode.mode === 'brushEyedropper') brush.selectColour(colour);
    else editor.applyEdit((drawing) => updateBlotStyle(drawing, { colour }));
    canvasMode.resetMode();
  }

  return (
    <>
      <CanvasFrame
        layout={layout}
        isCovered={canvasMode.isSheetOpen}
        topBar={<CanvasTopBar editor={editor} onDonePress={exit.finishDrawing} />}
        toolbar={
          <Toolbar
            layout={layout.toolbar}
            session={session}
            brush={brush}
            canvasMode={canvasMode}
          />
        }
      >
        <DrawingPage
          session={session}
          picture={picture}
          viewSize={layout.viewSize}
          brush={brush}
          canvasMode={canvasMode}
          onColourPick={handleColourPick}
        />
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
