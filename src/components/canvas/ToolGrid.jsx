/** A choice of one tool, as a grid. */
import { StyleSheet, View } from 'react-native';
import { TOOLS } from '../../drawing/tools';
import { SPACING } from '../../theme';
import { ToolButton } from './ToolButton';

const DEFAULT_TOOL_HEIGHT = 40;

/** `children` take the rest of the last row. */
export function ToolGrid({
  tools = TOOLS,
  selectedTool,
  onSelect,
  columnCount,
  toolHeight = DEFAULT_TOOL_HEIGHT,
  hasShortCaptions,
  children,
}) {
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.grid}>
      {tools.map((tool) => (
        <ToolButton
          key={tool}
          tool={tool}
          width={`${100 / columnCount}%`}
          height={toolHeight}
          hasShortCaption={hasShortCaptions}
          isSelected={tool === selectedTool}
          onPress={() => onSelect(tool)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
});
