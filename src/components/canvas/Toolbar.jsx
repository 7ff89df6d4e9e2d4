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

const COLOUR_ROW_COUNT = 2;
const NARROW_COLOUR_ROW_COUNT = 5;

export function Toolbar({ layout, session, brush, canvasMode }) {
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
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingHorizontal: layout.padding }]}
    >
      <CanvasStatus session={session} isNarrow={layout.isNarrow} />
      <BlotControls editor={session.editor} canvasMode={canvasMode} isNarrow={layout.isNarrow} />
      <ToolGrid
        selectedTool={brush.style.tool}
        onSelect={handleToolSelect}
        columnCount={layout.toolColumnCount}
        toolHeight={layout.toolHeight}
        hasShortCaptions={layout.isCompact}
      >
        {layout.isCompact && <BrushSliders brush={brush} isRow style={styles.compactSliders} />}
      </ToolGrid>
      {!layout.isCompact && <BrushSliders brush={brush} isRow={layout.hasSliderRow} />}
      <View style={!layout.isNarrow && [styles.row, { gap: layout.padding }]}>
        <View style={!layout.isNarrow && styles.fill}>
          <ColourRow
            colour={brush.style.colour}
            onColourChange={handleColourChange}
            rowCount={layout.isNarrow ? NARROW_COLOUR_ROW_COUNT : COLOUR_ROW_COUNT}
          />
        </View>
        <View style={[styles.colourButtons, layout.isNarrow && styles.row]}>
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
  },
  compactSliders: { flexGrow: 1, flexBasis: '50%', marginLeft: SPACING.sm },
  colourButtons: { justifyContent: 'space-evenly', gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
