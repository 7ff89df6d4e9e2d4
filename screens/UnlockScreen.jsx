/** Sells the Forever unlock, and closes once the app is unlocked. */
import { StyleSheet, View } from 'react-native';
import { AppText, Screen, TitleBar } from '../src/components/shared';
import { BenefitList } from '../src/components/unlock/BenefitList';
import { PurchasePanel } from '../src/components/unlock/PurchasePanel';
import { getUnlockLayout } from '../src/components/unlock/getUnlockLayout';
import { useCloseWhenUnlocked } from '../src/hooks/useCloseWhenUnlocked';
import { usePurchase } from '../src/hooks/usePurchase';
import { useScreenLayout } from '../src/hooks/useScreenLayout';
import { SPACING } from '../src/theme';

export function UnlockScreen() {
  const { maxWidth, isTablet, tileWidth, hasFixedPanel, hasColumns } =
    getUnlockLayout(useScreenLayout());
  const purchase = usePurchase();
  useCloseWhenUnlocked();

  const purchasePanel = <PurchasePanel purchase={purchase} />;
  return (
    <Screen
      header={<TitleBar title="Unlock" />}
      footer={hasFixedPanel && purchasePanel}
      maxWidth={maxWidth}
    >
      <View style={[styles.body, isTablet && styles.tabletBody, hasColumns && styles.row]}>
        <View style={[styles.body, hasColumns && styles.column]}>
          <View>
            <AppText
              variant="blotNumber"
              tone="accentText"
              isCentred={isTablet}
              style={isTablet && styles.tabletTitle}
            >
              Blotling Forever
            </AppText>
            <AppText tone="secondaryText" isCentred={isTablet}>
              One purchase. No subscription.
            </AppText>
          </View>
          {!hasFixedPanel && purchasePanel}
        </View>
        <View style={hasColumns && styles.column}>
          <BenefitList tileWidth={tileWidth} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.xxl },
  column: { flex: 1 },
  tabletBody: { flexGrow: 1, justifyContent: 'center', gap: SPACING.section },
  tabletTitle: { fontSize: 44, lineHeight: 56 },
});
