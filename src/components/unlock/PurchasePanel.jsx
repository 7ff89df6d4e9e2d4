/** The store's price, "Buy" and "Restore", and the result of the last attempt. */
import { Platform, StyleSheet, View } from 'react-native';
import { usePrice } from '../../hooks/usePrice';
import { SIZE, SPACING } from '../../theme';
import { AppText, Button, Notice } from '../shared';

// Google Play's Family Library does not include in-app purchases.
const TERMS = Platform.select({
  ios: 'For your iPhone and iPad, and for your family with Family Sharing.',
  default: 'For your Android phones and tablets, on one Google account.',
});

function Price() {
  const { price, isLoading } = usePrice();
  if (price) return <AppText variant="blotNumber">{price}</AppText>;
  return (
    <AppText variant="strongBody">{isLoading ? 'Getting the price…' : 'Price unavailable'}</AppText>
  );
}

/** `purchase` is the result of `usePurchase`. */
export function PurchasePanel({ purchase }) {
  const { activeRequest, notice, buyForever, restorePurchases } = purchase;
  return (
    <View style={styles.panel}>
      {notice && <Notice message={notice.message} tone={notice.tone} />}
      <View style={styles.row}>
        <Price />
        <AppText variant="small" tone="secondaryText" style={styles.terms}>
          {TERMS}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          label="Restore"
          variant="secondary"
          isBusy={activeRequest === 'restore'}
          disabled={activeRequest !== null}
          onPress={restorePurchases}
          style={styles.restoreButton}
        />
        <Button
          label="Buy"
          isBusy={activeRequest === 'buy'}
          disabled={activeRequest !== null}
          onPress={buyForever}
          style={styles.buyButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: SIZE.sheetMaxWidth, alignSelf: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  terms: { flexGrow: 1, flexBasis: '50%' },
  restoreButton: { flexGrow: 1 },
  buyButton: { flexGrow: 8 },
});
