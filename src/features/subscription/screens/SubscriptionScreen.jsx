import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import IconTile from '../../../components/IconTile';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Section from '../../../components/layout/Section';
import LegalLinks from '../../../components/LegalLinks';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ManageSubscriptionRow from '../../../components/pro/ManageSubscriptionRow';
import RestorePurchaseRow from '../../../components/pro/RestorePurchaseRow';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectSubscription, selectTier } from '../../../store/selectors/entitlement';
import { selectUserId } from '../../../store/selectors/members';
import { listBenefits } from '../benefits';
import SubscriptionDetails from '../components/SubscriptionDetails';
import SubscriptionHero from '../components/SubscriptionHero';

export default function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const userId = usePlan(selectUserId);
  const tier = usePlan(selectTier);
  const subscription = usePlan(selectSubscription);
  const expiresAt = usePlan((state) => state.household?.entitlementExpiresAt);

  const isPro = tier === 'pro';
  const activeSubscription = isPro ? subscription : null;
  const isSubscriber = subscription?.subscriberId === userId;
  const upgradeLabel = tier === 'lapsed' ? t('subscription.lapse.renew') : t('subscription.status.upgrade');

  return (
    <Screen
      header={<ScreenHeader title={t('subscription.status.title')} />}
      footer={!isPro && <Button label={upgradeLabel} onPress={() => navigation.navigate('Paywall')} />}
    >
      <SubscriptionHero tier={tier} isTrial={subscription?.isTrial} />
      {activeSubscription ? (
        <SubscriptionDetails subscription={activeSubscription} expiresAt={expiresAt} />
      ) : (
        <Section title={t('subscription.status.included')}>
          <RowGroup>
            {listBenefits(t).map(({ id, icon, title, detail }) => (
              <ListRow
                key={id}
                accessible
                leading={<IconTile icon={icon} />}
                title={title}
                subtitle={detail}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {activeSubscription && !isSubscriber && (
        <Banner
          message={t('subscription.status.managedByPartner', {
            name: getMemberName(subscription.subscriberId),
          })}
        />
      )}
      <RowGroup>
        {isSubscriber && <ManageSubscriptionRow store={subscription.store} />}
        <RestorePurchaseRow leading={<IconTile icon={RotateCcw} />} />
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
}
