/** The selected tool's size and opacity. */
import { StyleSheet, View } from 'react-native';
import { MAX_STROKE_SIZE, MIN_STROKE_SIZE } from '../../drawing/constants';
import { SPACING } from '../../theme';
import { LabelledSlider, OpacitySlider } from './LabelledSlider';

const SIZE_RANGE = { minimumValue: MIN_STROKE_SIZE, maximumValue: MAX_STROKE_SIZE, step: 1 };

export function BrushSliders({ brush, isRow, style }) {
  return (
    <View style={[styles.sliders, isRow && styles.row, style]}>
      <LabelledSlider
        label="Size"
        range={SIZE_RANGE}
        value={brush.style.size}
        onPreview={(size) => brush.previewTool({ size })}
        onChange={(size) => brush.updateTool({ size })}
        style={isRow && styles.rowItem}
      />
      <OpacitySlider
        label="Opacity"
        opacity={brush.style.opacity}
        onPreview={(opacity) => brush.previewTool({ opacity })}
        onChange={(opacity) => brush.updateTool({ opacity })}
        style={isRow && styles.rowItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { rowGap: SPACING.xs, columnGap: SPACING.xl, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
});
