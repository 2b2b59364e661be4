import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import { usePlan } from '../../../hooks/usePlan';
import { selectPaydayPromise } from '../../../store/selectors/paydayPromise';
import { selectPaycheckRecord } from '../../../store/selectors/planner';
import PromiseLines from '../components/PromiseLines';
import PromiseNotices from '../components/PromiseNotices';
import PromiseSummary from '../components/PromiseSummary';

export default function PaydayPromiseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { paycheckId } = route.params;
  const paycheck = usePlan((state) => selectPaydayPromise(state, paycheckId));
  const hasRecord = usePlan((state) => selectPaycheckRecord(state, paycheckId) !== null);
  if (!hasRecord) return <MissingTargetScreen />;

  const openPlanner = () => navigation.navigate('PaycheckPlanner', { paycheckId });

  function renderContent() {
    if (!paycheck) {
      return (
        <EmptyState
          illustration="paychecks"
          title={t('payments.promise.deletedTitle')}
          message={t('payments.promise.deletedMessage')}
          action={{ label: t('targets.missing.action'), onPress: () => navigation.goBack() }}
        />
      );
    }
    if (paycheck.status === 'draft') {
      return (
        <EmptyState
          illustration="paychecks"
          title={t('payments.promise.draftTitle')}
          message={t('payments.promise.draftMessage')}
          action={{ label: t('payments.promise.draftAction'), onPress: openPlanner }}
        />
      );
    }
    return (
      <>
        <PromiseSummary paycheck={paycheck} onEdit={openPlanner} />
        <PromiseNotices paycheck={paycheck} onEdit={openPlanner} />
        <PromiseLines paycheck={paycheck} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('payments.promise.title')} trailing={<HideAmountsButton />} />}>
      {renderContent()}
    </Screen>
  );
}
