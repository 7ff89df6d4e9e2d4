/** Chooses a month from a year's twelve, each shown by its latest drawing. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import {
  MONTHS_PER_YEAR,
  addMonths,
  clampMonthKey,
  getYearMonthKeys,
} from '../../calendar/monthKeys';
import { useThemedStyles } from '../../context/ColoursContext';
import { formatDrawingCount } from '../../drawing/formatDrawingCount';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { RADIUS, SPACING } from '../../theme';
import { AppText, Sheet, SpringPressable } from '../shared';
import { Stepper } from './Stepper';
import { ThumbnailSlot } from './ThumbnailSlot';

function MonthTile({ monthKey, summaries = [], isSelected, disabled, onPress }) {
  const { isWide } = useScreenLayout();
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      label={`${formatDayKey(monthKey, 'MMMM YYYY')}, ${formatDrawingCount(summaries.length)}`}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, isWide && styles.smallTile, isSelected && styles.selectedTile]}
    >
      <ThumbnailSlot summary={summaries[0]} />
      <AppText variant="strongSmall" tone={isSelected ? 'accentText' : 'text'} isCentred>
        {formatDayKey(monthKey, 'MMM')}
      </AppText>
    </SpringPressable>
  );
}

/** `months` comes from getCalendarMonths. */
export function MonthSheet({ selectedMonthKey, months, onSelect, onClose }) {
  const styles = useThemedStyles(createStyles);
  const [monthKeys, setMonthKeys] = useState(() => getYearMonthKeys(selectedMonthKey));
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <Stepper
        unitName="year"
        hasPrevious={!monthKeys.includes(months.firstMonthKey)}
        hasNext={!monthKeys.includes(months.lastMonthKey)}
        onStep={(step) =>
          setMonthKeys(monthKeys.map((key) => addMonths(key, step * MONTHS_PER_YEAR)))
        }
      >
        <AppText aria-live="polite" variant="blotNumber" isCentred>
          {formatDayKey(monthKeys[0], 'YYYY')}
        </AppText>
      </Stepper>
      <View style={styles.tiles}>
        {monthKeys.map((monthKey) => (
          <MonthTile
            key={monthKey}
            monthKey={monthKey}
            summaries={months.summariesByMonth.get(monthKey)}
            isSelected={monthKey === selectedMonthKey}
            disabled={clampMonthKey(monthKey, months) !== monthKey}
            onPress={() => onSelect(monthKey)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
    tile: {
      width: '25%',
      gap: SPACING.xs,
      padding: SPACING.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    smallTile: { width: '16.6%' },
    selectedTile: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  });
