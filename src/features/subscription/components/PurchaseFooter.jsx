import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import LegalLinks from '../../../components/LegalLinks';
import { typography } from '../../../constants/theme';
import { getBillingErrorMessage } from '../../../i18n/billingErrors';
import { describePurchase } from '../planText';

// Outcomes after which the purchase can still complete.
const INFO_CODES = ['purchasePending', 'activationDelayed'];

/** The Paywall's action for the `status` of `useStorePlans`. `plan` is the selection once that is 'ready'. */
export default function PurchaseFooter({ status, plan, error, isPurchasing, onPurchase, onReload }) {
  const { t } = useTranslation();
  const { actionLabel, terms } = plan ? describePurchase(t, plan) : {};

  return (
    <>
      {error && error.code !== 'purchaseCancelled' && (
        <Banner
          isAnnounced
          tone={INFO_CODES.includes(error.code) ? 'info' : 'error'}
          message={getBillingErrorMessage(error, t)}
        />
      )}
      {status === 'loading' && <Button label={t('subscription.paywall.loadingPrices')} isLoading />}
      {status === 'unavailable' && <Button label={t('common.actions.retry')} onPress={onReload} />}
      {status === 'ready' && <Button label={actionLabel} isLoading={isPurchasing} onPress={onPurchase} />}
      <View>
        {status !== 'unavailable' && (
          <AppText variant="caption" color="textSecondary" align="center" style={styles.terms}>
            {terms}
          </AppText>
        )}
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved while prices load, so that the button does not move when they arrive.
  terms: { minHeight: 2 * typography.caption.lineHeight },
});
