/** The default tool and the left-handed layout. */
import Hand from 'lucide-react-native/icons/hand';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { StyleSheet, View } from 'react-native';
import { BRUSH_TOOLS } from '../../drawing/tools';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme';
import { ToolGrid } from '../canvas/ToolGrid';
import { Row, RowGroup, SwitchRow } from '../shared';

function getToolColumnCount({ isNarrow, hasLargeText }) {
  if (hasLargeText) return 2;
  return isNarrow ? 3 : 4;
}

export function DrawingSection() {
  const columnCount = getToolColumnCount(useScreenLayout());
  const [defaultTool, setDefaultTool] = useSetting('defaultTool');
  const [leftHanded, setLeftHanded] = useSetting('leftHanded');
  return (
    <RowGroup title="Drawing">
      <View>
        <Row icon={PenTool} label="Default tool" description="In your hand when a page opens" />
        <View style={styles.tools}>
          <ToolGrid
            tools={BRUSH_TOOLS}
            selectedTool={defaultTool}
            onSelect={setDefaultTool}
            columnCount={columnCount}
          />
        </View>
      </View>
      <SwitchRow
        icon={Hand}
        iconTone="blue"
        label="Left-handed layout"
        description="Moves the tools to the other side"
        isOn={leftHanded}
        onChange={setLeftHanded}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
