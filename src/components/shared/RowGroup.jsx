/** A titled card of rows with dividers between them. */
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

export function RowGroup({ title, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      {title && <SectionHeading title={title} />}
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
    card: { padding: 0, overflow: 'hidden' },
    divider: { borderTopWidth: 1, borderTopColor: colours.border },
  });
