/** A built-in palette as drops of ink on paper. A press selects it for the Canvas. */
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SPACING } from '../../theme';
import { AppText, PressableCard } from '../shared';
import { SelectionMark } from './SelectionMark';

// In view box units.
const DROP_PATH = 'M10 1C12 6 18 10 18 16A8 8 0 0 1 2 16C2 10 8 6 10 1Z';
const DROP_OUTLINE = { strokeWidth: 0.5, strokeOpacity: 0.12 };
const CELL_WIDTH = 20;
const CELL_HEIGHT = 26;
const COLUMN_COUNT = 6;
const VIEW_BOX_WIDTH = COLUMN_COUNT * CELL_WIDTH;
const VIEW_BOX_HEIGHT = 2 * CELL_HEIGHT;

function getDropTransform(index) {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  return `translate(${x} ${y})`;
}

export function InkSetCard({ palette, isSelected, onSelect, style }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      label={palette.name}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={styles.paper}>
        <View style={styles.drops}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
            {palette.colours.map((colour, index) => (
              <Path
                key={colour}
                d={DROP_PATH}
                fill={colour}
                stroke={colours.onPaper}
                {...DROP_OUTLINE}
                transform={getDropTransform(index)}
              />
            ))}
          </Svg>
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="strongSmall" style={styles.name}>
          {palette.name}
        </AppText>
        <SelectionMark isSelected={isSelected} />
      </View>
    </PressableCard>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: { gap: SPACING.xs, padding: SPACING.xs },
    selectedCard: { borderColor: colours.accentText },
    paper: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colours.paper },
    drops: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
    caption: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      padding: SPACING.sm,
    },
    name: { flex: 1 },
  });
