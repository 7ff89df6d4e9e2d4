/** Sells the Forever unlock. */
import { Screen, TitleBar } from '../src/components/shared';
import { PurchasePanel } from '../src/components/unlock/PurchasePanel';
import { useCloseWhenUnlocked } from '../src/hooks/useCloseWhenUnlocked';

export function UnlockScreen() {
  useCloseWhenUnlocked();
  return (
    <Screen header={<TitleBar title="Unlock" />}>
      <PurchasePanel />
    </Screen>
  );
}
