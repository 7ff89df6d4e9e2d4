/** The Calendar's page: the month's name, the controls that change it, and its grid as children. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { addMonths, clampMonthKey } from '../../calendar/monthKeys';
import { useColours } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { AppText, SpringPressable } from '../shared';
import { PageSwipeView } from './PageSwipeView';
import { SketchbookPage } from './SketchbookPage';
import { Stepper } from './Stepper';

export function MonthPage({ monthKey, months, onMonthChange, onTitlePress, children }) {
  const colours = useColours();
  const { isNarrow, isTablet, hasLargeText } = useScreenLayout();
  const title = formatDayKey(monthKey, 'MMMM YYYY');
  const handleStep = (step) => onMonthChange(clampMonthKey(addMonths(monthKey, step), months));
  return (
    <SketchbookPage style={isNarrow && styles.narrowPage}>
      <Stepper
        unitName="month"
        hasPrevious={monthKey > months.firstMonthKey}
        hasNext={monthKey < months.lastMonthKey}
        onStep={handleStep}
        style={styles.stepper}
      >
        <SpringPressable
          label={title}
          accessibilityHint="Choose another month"
          onPress={onTitlePress}
          style={styles.titleButton}
        >
          <AppText
            variant={isTablet ? 'blotNumber' : 'smallBlotNumber'}
            isCentred
            style={styles.title}
          >
            {hasLargeText ? formatDayKey(monthKey, 'MMM YYYY') : title}
          </AppText>
          <ChevronDown size={SIZE.smallIcon} color={colours.secondaryText} />
        </SpringPressable>
      </Stepper>
      <PageSwipeView
        pageKey={monthKey}
        onStep={handleStep}
        style={[!isNarrow && styles.grid, isTablet && styles.tabletGrid]}
      >
        {children}
      </PageSwipeView>
    </SketchbookPage>
  );
}

const styles = StyleSheet.create({
  // At 320 dp, seven 44 dp targets need nearly all of the screen's padding.
  narrowPage: { marginHorizontal: SPACING.xs - SIZE.screenPadding },
  grid: { paddingHorizontal: SPACING.xs },
  tabletGrid: { paddingHorizontal: SPACING.md },
  stepper: { paddingHorizontal: SPACING.sm, marginBottom: SPACING.md },
  titleButton: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
