/** The controls under or beside the page. They scroll when they do not fit. */
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { ColourRow } from '../colour/ColourRow';
import { EyedropperButton } from '../colour/EyedropperButton';
import { IconButton } from '../shared';
import { BlotControls } from './BlotControls';
import { BrushSliders } from './BrushSliders';
import { CanvasStatus } from './CanvasStatus';
import { FingerDrawingSwitch } from './FingerDrawingSwitch';
import { ToolGrid } from './ToolGrid';
import { ToolRow } from './ToolRow';

export function Toolbar({ layout, session, brush, canvasMode }) {
  const ToolSelector = layout.toolColumnCount ? ToolGrid : ToolRow;

  // Choosing a tool or a colour ends free rotation.
  function handleToolSelect(tool) {
    canvasMode.resetMode();
    brush.selectTool(tool);
  }

  function handleColourChange(colour) {
    canvasMode.resetMode();
    brush.selectColour(colour);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <CanvasStatus session={session} isNarrow={layout.isNarrow} />
      <BlotControls editor={session.editor} canvasMode={canvasMode} isNarrow={layout.isNarrow} />
      <ToolSelector
        selectedTool={brush.style.tool}
        onSelect={handleToolSelect}
        columnCount={layout.toolColumnCount}
        toolHeight={layout.toolHeight}
      />
      <BrushSliders brush={brush} isRow={layout.hasSliderRow} />
      <View style={[styles.colourSection, !layout.isNarrow && styles.row]}>
        <View style={!layout.isNarrow && styles.fill}>
          <ColourRow
            colour={brush.style.colour}
            onColourChange={handleColourChange}
            rowCount={layout.colourRowCount}
          />
        </View>
        <View style={[styles.colourButtons, layout.colourRowCount !== 2 && styles.row]}>
          <IconButton
            icon={SlidersHorizontal}
            label="Tool palette"
            onPress={canvasMode.toggleToolPalette}
          />
          <EyedropperButton
            isSelected={canvasMode.mode === 'brushEyedropper'}
            onPress={() => canvasMode.setMode('brushEyedropper')}
          />
        </View>
      </View>
      <FingerDrawingSwitch />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  colourSection: { gap: SPACING.xs },
  colourButtons: { justifyContent: 'space-evenly', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
