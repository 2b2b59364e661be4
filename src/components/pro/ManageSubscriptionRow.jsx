import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { size } from '../../constants/theme';
import { useToast } from '../../hooks/useToast';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../lists/ListRow';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the subscription management page of `store`. */
export default function ManageSubscriptionRow({ store }) {
  const { t } = useTranslation();
  const { showToast } = useToast();

  async function openManagementPage() {
    try {
      await openURL(MANAGEMENT_URLS[store]);
    } catch {
      showToast(t('subscription.status.manageFailed'), { tone: 'error' });
    }
  }

  return (
    <ListRow
      role="link"
      leading={<IconTile icon={Store} />}
      title={
        store === 'appStore'
          ? t('subscription.status.manageInAppStore')
          : t('subscription.status.manageInGooglePlay')
      }
      subtitle={t('subscription.status.manageDetail')}
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={size.iconSmall} />}
      onPress={openManagementPage}
    />
  );
}
