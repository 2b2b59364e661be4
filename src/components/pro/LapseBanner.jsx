import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/useProAccess';
import Banner from '../feedback/Banner';

/**
 * Explains a read-only screen and offers the Paywall. Renders nothing unless Pro has lapsed.
 * `feature` is a key of `PRO_FEATURES`; `message` replaces the general explanation.
 */
export default function LapseBanner({ feature, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLapsed } = useProAccess();
  if (!hasLapsed) return null;

  return (
    <Banner
      icon={Lock}
      title={t('subscription.lapse.title')}
      message={message ?? t('subscription.lapse.message')}
      action={{
        label: t('subscription.lapse.renew'),
        onPress: () => navigation.navigate('Paywall', { feature }),
      }}
    />
  );
}
