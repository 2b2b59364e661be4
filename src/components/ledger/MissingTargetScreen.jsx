import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../feedback/EmptyState';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** Replaces a screen whose record is not on this device, such as a debt that has not synced yet. */
export default function MissingTargetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration="error"
        title={t('targets.missing.title')}
        message={t('targets.missing.message')}
        action={{ label: t('targets.missing.action'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
