import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRestorePurchase } from '../../../hooks/useRestorePurchase';
import { useServices } from '../../../hooks/useServices';
import { purchasePlan } from '../actions';
import { useStorePlans } from '../hooks/useStorePlans';
import PaywallLayout from './PaywallLayout';
import PlanPicker from './PlanPicker';
import PurchaseFooter from './PurchaseFooter';

/** The Paywall of a household without Pro. */
export default function PaywallOffer({ feature }) {
  const { t } = useTranslation();
  const services = useServices();
  const { status, plans, reloadPlans } = useStorePlans();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const purchaseAction = useAsyncAction(() => purchasePlan(services, selectedPlan.id));
  const { restorePurchase, isRestoring } = useRestorePurchase();

  return (
    <PaywallLayout
      feature={feature}
      headerAction={
        <Button
          variant="textOnHero"
          label={t('subscription.paywall.restore')}
          isLoading={isRestoring}
          onPress={restorePurchase}
        />
      }
    >
      <PlanPicker
        status={status}
        plans={plans}
        selectedPlanId={selectedPlan?.id}
        onSelect={setSelectedPlanId}
        disabled={purchaseAction.isRunning}
      />
      <PurchaseFooter
        status={status}
        plan={selectedPlan}
        error={purchaseAction.error}
        isPurchasing={purchaseAction.isRunning}
        onPurchase={purchaseAction.run}
        onReload={reloadPlans}
      />
    </PaywallLayout>
  );
}
