/** A choice of one tool. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOOLS } from '../../drawing/tools';
import { SPACING } from '../../theme';
import { ToolButton } from './ToolButton';

const DEFAULT_TOOL_HEIGHT = 44;
/** In dp. It leaves part of a tool showing at the edge of a small phone, as a cue to scroll. */
const SCROLLING_TOOL_WIDTH = 82;

/** Without `columnCount` the tools form one row that scrolls. */
export function ToolGrid({
  tools = TOOLS,
  selectedTool,
  onSelect,
  columnCount,
  toolHeight = DEFAULT_TOOL_HEIGHT,
}) {
  const width = columnCount ? `${100 / columnCount}%` : SCROLLING_TOOL_WIDTH;
  const group = (
    <View role="radiogroup" aria-label="Tools" style={styles.group}>
      {tools.map((tool) => (
        <ToolButton
          key={tool}
          tool={tool}
          height={toolHeight}
          isSelected={tool === selectedTool}
          onPress={() => onSelect(tool)}
          style={{ width }}
        />
      ))}
    </View>
  );
  if (columnCount) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
