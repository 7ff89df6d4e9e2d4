/** The fake store's switches: the result of a purchase, and events that arrive later. */
import { useState } from 'react';
import { PURCHASE_OUTCOMES } from '../fakeBilling';
import { PanelButton, PanelSection } from './PanelParts';

export function BillingControls({ services: { billing } }) {
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOutcome);

  function selectOutcome(outcome) {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  return (
    <>
      <PanelSection title="Purchase outcome">
        {PURCHASE_OUTCOMES.map((outcome) => (
          <PanelButton
            key={outcome}
            label={outcome}
            isSelected={outcome === selectedOutcome}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store events">
        <PanelButton label="Approve pending purchase" onPress={billing.approvePurchase} />
        <PanelButton label="Share from family" onPress={billing.shareFromFamily} />
        <PanelButton label="Refund" onPress={billing.refundPurchase} />
      </PanelSection>
    </>
  );
}
