import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';

/** A question that was withdrawn, or whose other member left, before the reveal. */
export default function ClosedView() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('questions.detailTitle')} />}>
      <EmptyState
        illustration="lock"
        title={t('questions.closed.title')}
        message={t('questions.closed.message')}
        action={{ label: t('questions.closed.action'), onPress: () => navigation.popTo('Questions') }}
      />
    </Screen>
  );
}
