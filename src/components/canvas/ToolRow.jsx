/** The tools in one row, for a short screen: the brushes scroll and the eraser stays in view. */
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { TOOLS } from '../../drawing/tools';
import { SPACING } from '../../theme';
import { ToolButton } from './ToolButton';

const BRUSH_TOOLS = TOOLS.filter((tool) => tool !== 'eraser');
/** In dp. These leave part of a brush showing at the edge of a small phone, as a cue to scroll. */
const BRUSH_WIDTH = 72;
const ERASER_WIDTH = 52;

export function ToolRow({ selectedTool, onSelect, toolHeight }) {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const selectedIndex = BRUSH_TOOLS.indexOf(selectedTool);

  useEffect(() => {
    if (selectedIndex < 0 || visibleWidth === 0) return;
    const centredOffset = (selectedIndex + 0.5) * BRUSH_WIDTH - visibleWidth / 2;
    scrollViewRef.current.scrollTo({ x: Math.max(0, centredOffset) });
  }, [selectedIndex, visibleWidth]);

  const renderButton = (tool, width) => (
    <ToolButton
      key={tool}
      tool={tool}
      width={width}
      height={toolHeight}
      isSelected={tool === selectedTool}
      onPress={() => onSelect(tool)}
    />
  );
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        style={styles.brushes}
      >
        {BRUSH_TOOLS.map((tool) => renderButton(tool, BRUSH_WIDTH))}
      </ScrollView>
      {renderButton('eraser', ERASER_WIDTH)}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.xs },
    brushes: { borderRightWidth: 1, borderRightColor: colours.track },
  });
