import { useTranslation } from 'react-i18next';

import { getBillingErrorMessage } from '../i18n/billingErrors';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** `restorePurchase()` sends the store account's subscription to the server and reports the result in a toast. */
export function useRestorePurchase() {
  const { t } = useTranslation();
  const { billing, functions } = useServices();
  const { showToast } = useToast();

  const { run, isRunning } = useAsyncAction(async () => {
    try {
      const purchase = await billing.restore();
      const reply = purchase && (await functions.call('setEntitlement', { purchase }));
      if (reply?.entitlement === 'pro') {
        showToast(t('subscription.restore.restored'));
      } else {
        showToast(t('subscription.restore.nothingFound'), { tone: 'info' });
      }
    } catch (error) {
      if (error.code !== 'purchaseCancelled') {
        showToast(getBillingErrorMessage(error, t), { tone: 'error' });
      }
    }
  });

  return { restorePurchase: run, isRestoring: isRunning };
}
