/** A row of mutually exclusive choices. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

/** `optionLabels` maps each value to its label, in display order. */
export function SegmentedControl({ label, optionLabels, value, onChange, style }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {Object.entries(optionLabels).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <SpringPressable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            label={optionLabel}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="strongSmall" tone={isSelected ? 'onAccent' : 'secondaryText'}>
              {optionLabel}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.control,
      backgroundColor: colours.deepBackground,
    },
    segment: {
      flexGrow: 1,
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
    },
    selectedSegment: { backgroundColor: colours.accent },
  });
