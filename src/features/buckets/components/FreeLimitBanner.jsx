import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { FREE_LIMITS } from '../../../domain/entitlements';

/** Says that saving needs Pro before anything is typed. `feature` is 'buckets' or 'goals'. */
export default function FreeLimitBanner({ feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      icon={Lock}
      isAnnounced
      title={
        feature === 'goals'
          ? t('buckets.limits.goalsUsed')
          : t('buckets.limits.bucketsUsed', { max: FREE_LIMITS.customBuckets })
      }
      message={t('buckets.limits.upgradeHint')}
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  );
}
