/** The blot's mode, ink opacity and ink colour. Each change is an undo step. */
import { updateBlotStyle } from '../../drawing/edits';
import { useDrawingValue } from '../../hooks/useCanvasState';
import { PaletteChooser } from '../colour/PaletteChooser';
import { SegmentedControl } from '../shared';
import { CanvasSheet } from './CanvasSheet';
import { OpacitySlider } from './LabelledSlider';

const MODE_LABELS = { filled: 'Filled', outline: 'Outline', faint: 'Faint' };

export function BlotStyleSheet({ layout, editor, canvasMode }) {
  const blotStyle = useDrawingValue(editor, (drawing) => drawing.blotStyle);
  const applyChanges = (changes) =>
    editor.applyEdit((drawing) => updateBlotStyle(drawing, changes));
  return (
    <CanvasSheet title="Blot style" layout={layout} onClose={canvasMode.resetMode}>
      <SegmentedControl
        label="Ink style"
        optionLabels={MODE_LABELS}
        value={blotStyle.mode}
        onChange={(mode) => applyChanges({ mode })}
      />
      <OpacitySlider
        label="Ink opacity"
        opacity={blotStyle.opacity}
        onPreview={(opacity) =>
          editor.previewEdit((drawing) => updateBlotStyle(drawing, { opacity }))
        }
        onChange={(opacity) => applyChanges({ opacity })}
      />
      <PaletteChooser
        colour={blotStyle.colour}
        onColourChange={(colour) => applyChanges({ colour })}
        onEyedropperPress={() => canvasMode.setMode('blotEyedropper')}
      />
    </CanvasSheet>
  );
}
