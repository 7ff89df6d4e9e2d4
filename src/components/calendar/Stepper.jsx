/** Previous and next buttons on either side of a title. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { IconButton } from '../shared';

/** `unitName` completes the buttons' labels. `onStep` receives -1 or 1. */
export function Stepper({ unitName, hasPrevious, hasNext, onStep, style, children }) {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unitName}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
