import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import TabTotal from '../../../components/amounts/TabTotal';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectPaycheckHistory } from '../../../store/selectors/paycheckHistory';
import PaycheckRow from '../components/PaycheckRow';

export default function PaycheckHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonthHeading } = useFormat();
  const { drafts, months, plannedCount, plannedTotal } = usePlan(selectPaycheckHistory);

  const draftSection = { key: 'drafts', title: t('paychecks.history.drafts'), data: drafts };
  const monthSections = months.map(({ month, paychecks, total }) => ({
    key: month,
    title: formatMonthHeading(month),
    trailing: formatAmount(total),
    data: paychecks,
  }));
  const sections = drafts.length > 0 ? [draftSection, ...monthSections] : monthSections;
  const recordAction = {
    label: t('paychecks.history.record'),
    onPress: () => navigation.navigate('PaycheckPlanner'),
  };

  const summary = (
    <TabTotal amount={plannedTotal} caption={t('paychecks.history.summary', { count: plannedCount })} />
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('paychecks.history.title')} trailing={<HideAmountsButton />} />}
      footer={sections.length > 0 && <Button {...recordAction} />}
      sections={sections}
      renderRow={(paycheck) => <PaycheckRow paycheckId={paycheck.id} />}
      ListHeaderComponent={plannedCount > 0 ? summary : null}
      ListEmptyComponent={
        <EmptyState
          illustration="paychecks"
          title={t('paychecks.history.emptyTitle')}
          message={t('paychecks.history.emptyMessage')}
          action={recordAction}
        />
      }
    />
  );
}
