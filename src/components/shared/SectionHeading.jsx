/** The uppercase title above a group of cards or rows. */
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';

export function SectionHeading({ title }) {
  return (
    <AppText role="heading" variant="smallLabel" tone="secondaryText" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.sm, marginHorizontal: SPACING.xs },
});
