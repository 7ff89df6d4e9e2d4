/** The tool palette: every tool, both sliders and every colour. */
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { PaletteChooser } from '../colour/PaletteChooser';
import { BrushSliders } from './BrushSliders';
import { CanvasSheet } from './CanvasSheet';
import { ToolGrid } from './ToolGrid';

export function ToolPaletteSheet({ layout, brush, canvasMode }) {
  const { hasLargeText } = useScreenLayout();
  return (
    <CanvasSheet title="Tool palette" layout={layout} onClose={canvasMode.resetMode}>
      <ToolGrid
        selectedTool={brush.style.tool}
        onSelect={brush.selectTool}
        columnCount={hasLargeText ? 2 : 4}
      />
      <BrushSliders brush={brush} isRow />
      <PaletteChooser
        colour={brush.style.colour}
        onColourChange={brush.selectColour}
        onEyedropperPress={() => canvasMode.setMode('brushEyedropper')}
      />
    </CanvasSheet>
  );
}
