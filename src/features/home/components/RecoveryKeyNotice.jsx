import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { usePlan } from '../../../hooks/usePlan';
import { selectRecoveryKeySavedAt } from '../../../store/selectors/recoveryKey';

/** Links to the recovery key. Renders nothing once the current member has saved it. */
export default function RecoveryKeyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedAt = usePlan(selectRecoveryKeySavedAt);
  if (savedAt !== null) return null;

  return (
    <Banner
      icon={KeyRound}
      title={t('household.recoveryKey.title')}
      message={t('household.recoveryKey.notice')}
      onPress={() => navigation.navigate('RecoveryKey')}
    />
  );
}
