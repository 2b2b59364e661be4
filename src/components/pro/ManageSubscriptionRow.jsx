import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import IconTile from '../IconTile';
import ExternalLinkRow from '../lists/ExternalLinkRow';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the subscription management page of `store`. */
export default function ManageSubscriptionRow({ store }) {
  const { t } = useTranslation();

  return (
    <ExternalLinkRow
      url={MANAGEMENT_URLS[store]}
      failureMessage={t('subscription.status.manageFailed')}
      leading={<IconTile icon={Store} />}
      title={
        store === 'appStore'
          ? t('subscription.status.manageInAppStore')
          : t('subscription.status.manageInGooglePlay')
      }
      subtitle={t('subscription.status.manageDetail')}
    />
  );
}
