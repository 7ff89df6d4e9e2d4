/** The fonts and libraries in the app. dev/scripts/writeLicences.js generates the data. */
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licences from '../../../assets/licences.json';
import { SIZE, SPACING } from '../../theme';
import { AppText, ButtonRow, Card } from '../shared';

/** `onSelect` receives `{ name, licenceId, text }`. */
export function LicenceList({ onSelect }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={licences}
      keyExtractor={(licence) => licence.name}
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <ButtonRow
            label={item.name}
            description={item.licenceId}
            onPress={() => onSelect(item)}
          />
        </Card>
      )}
      ListHeaderComponent={
        <AppText tone="secondaryText" style={styles.introduction}>
          Blotling is made with these fonts and libraries. Our thanks to the people behind them.
        </AppText>
      }
      contentContainerStyle={{
        paddingHorizontal: SIZE.screenPadding,
        paddingBottom: insets.bottom + SIZE.screenPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: SPACING.lg },
  card: { marginBottom: SPACING.sm, padding: 0, paddingLeft: SPACING.xs },
});
