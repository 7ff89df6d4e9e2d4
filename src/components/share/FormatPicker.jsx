/** The four share formats, each pictured by its outline. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SHARE_FORMATS } from '../../rendering/share/getFormatLayout';
import { RADIUS, SPACING } from '../../theme';
import { AppText, SpringPressable } from '../shared';

/** In square dp. Equal areas make the four outlines look equally large. */
const OUTLINE_AREA = 480;
const OUTLINE_ROW_HEIGHT = 32;

function getOutlineSize({ width, height }) {
  const scale = Math.sqrt(OUTLINE_AREA / (width * height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function FormatPicker({ format, onChange }) {
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useScreenLayout();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {Object.entries(SHARE_FORMATS).map(([optionFormat, option]) => {
        const isSelected = optionFormat === format;
        return (
          <SpringPressable
            key={optionFormat}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(optionFormat)}
            style={[
              styles.option,
              hasLargeText && styles.halfWidthOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <View style={styles.outlineRow}>
              <View
                style={[
                  styles.outline,
                  getOutlineSize(option),
                  isSelected && styles.selectedOutline,
                ]}
              />
            </View>
            <AppText variant="caption" tone={isSelected ? 'accentText' : 'secondaryText'} isCentred>
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    option: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colours.strongBorder,
      backgroundColor: colours.raisedSurface,
    },
    halfWidthOption: { flexBasis: '40%' },
    selectedOption: { borderColor: colours.accentText, backgroundColor: colours.accentTint },
    outlineRow: {
      width: SPACING.page + SPACING.sm,
      height: OUTLINE_ROW_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outline: { borderRadius: SPACING.xs, borderWidth: 2, borderColor: colours.secondaryText },
    selectedOutline: { borderColor: colours.accentText },
  });
