import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/ErrorText';
import { PlanPicker } from './PlanPicker';
import { type ReportedOutcome, useBillingRequest } from './useBillingRequest';
import { useProducts } from './useProducts';

export function PurchaseControls() {
  const { t } = useTranslation();
  const { products, reloadProducts } = useProducts();
  const [chosenId, setChosenId] = useState<string>();
  const [outcome, setOutcome] = useState<ReportedOutcome | null>(null);
  const { pendingKind, startPurchase, startRestore } = useBillingRequest(setOutcome);
  const productId = chosenId ?? products?.[0]?.id;
  const isPending = pendingKind !== null;

  function purchaseProduct(): void {
    if (productId !== undefined) {
      setOutcome(null);
      startPurchase(productId);
    }
  }

  function restorePurchase(): void {
    setOutcome(null);
    startRestore();
  }

  return (
    <>
      <PlanPicker
        products={products}
        selectedId={productId}
        disabled={isPending}
        onSelect={setChosenId}
        onRetry={reloadProducts}
      />
      {outcome && outcome !== 'active' && <ErrorText message={t(`pro.outcomes.${outcome}`)} />}
      <Button
        label={t(pendingKind === 'purchase' ? 'pro.purchasing' : 'pro.purchase')}
        disabled={isPending || productId === undefined}
        isBusy={pendingKind === 'purchase'}
        onPress={purchaseProduct}
      />
      <Button
        label={t(pendingKind === 'restore' ? 'pro.restoring' : 'pro.restore')}
        variant="text"
        disabled={isPending}
        isBusy={pendingKind === 'restore'}
        onPress={restorePurchase}
      />
    </>
  );
}
