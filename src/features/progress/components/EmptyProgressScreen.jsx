import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { useProAccess } from '../../../hooks/useProAccess';

/** Describes the Pro `feature`. It offers the Paywall while that is locked, and otherwise a first debt. */
export default function EmptyProgressScreen({ feature, headerTitle, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFeatureLocked } = useProAccess();

  const action = isFeatureLocked(feature)
    ? { label: t('progress.seePro'), onPress: () => navigation.navigate('Paywall', { feature }) }
    : { label: t('debts.add'), icon: Plus, onPress: () => navigation.navigate('DebtEditor') };

  return (
    <Screen header={<ScreenHeader title={headerTitle} />}>
      <EmptyState illustration="chart" title={title} message={message} action={action} />
    </Screen>
  );
}
