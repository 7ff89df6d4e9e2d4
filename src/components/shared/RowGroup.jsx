/** A titled card of rows with dividers between them. */
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function RowGroup({ title, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      {title && (
        <AppText role="heading" variant="smallLabel" tone="secondaryText" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    title: { marginVertical: SPACING.sm, marginHorizontal: SPACING.xs },
    card: { padding: 0, overflow: 'hidden' },
    divider: { borderTopWidth: 1, borderTopColor: colours.border },
  });
