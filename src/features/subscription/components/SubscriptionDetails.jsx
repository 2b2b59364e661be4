import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Avatar from '../../../components/members/Avatar';
import { getLocalDate } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';

function getExpiryLabel(t, { isTrial, willRenew }) {
  if (!willRenew) return t('subscription.status.endsOn');
  return isTrial ? t('subscription.status.firstPaymentOn') : t('subscription.status.renewsOn');
}

/** The subscriber, billing period and renewal date of an active `subscription`. `expiresAt` is in ms. */
export default function SubscriptionDetails({ subscription, expiresAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { subscriberId, planId } = subscription;

  return (
    <RowGroup>
      <ListRow
        accessible
        leading={<Avatar memberId={subscriberId} />}
        title={t('subscription.status.subscriber')}
        subtitle={getMemberName(subscriberId)}
      />
      <ListRow
        accessible
        leading={<IconTile icon={Receipt} />}
        title={t('subscription.status.billing')}
        subtitle={planId === 'annual' ? t('subscription.plans.annual') : t('subscription.plans.monthly')}
      />
      <ListRow
        accessible
        leading={<IconTile icon={CalendarClock} />}
        title={getExpiryLabel(t, subscription)}
        subtitle={formatDate(getLocalDate(expiresAt))}
      />
    </RowGroup>
  );
}
