import { useTranslation } from 'react-i18next';

import DetailTotal from '../../../components/amounts/DetailTotal';
import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import CommitmentRow from '../../../components/ledger/CommitmentRow';
import ConfirmSeveralButton from '../../../components/ledger/ConfirmSeveralButton';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectConfirmableCommitments, selectOpenTotal } from '../../../store/selectors/commitments';
import { selectCommitmentGroups } from '../../../store/selectors/home';

const GROUP_TITLE_KEYS = {
  pastDue: 'home.pastDue',
  due: 'home.commitments.groups.due',
  undated: 'home.commitments.groups.undated',
  setAside: 'home.commitments.groups.setAside',
};

export default function CommitmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const groups = usePlan(selectCommitmentGroups);
  const openTotal = usePlan(selectOpenTotal);
  const canConfirmSeveral = usePlan(selectConfirmableCommitments).length > 1;
  const header = <ScreenHeader title={t('home.commitments.title')} trailing={<HideAmountsButton />} />;

  if (groups.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="allClear"
          title={t('home.commitments.empty.title')}
          message={t('home.commitments.empty.message')}
          action={{ label: t('home.nextDue.lookAhead'), onPress: () => navigation.replace('Upcoming') }}
        />
      </Screen>
    );
  }

  const sections = groups.map(({ key, commitments, openAmount }) => ({
    key,
    title: t(GROUP_TITLE_KEYS[key]),
    trailing: formatAmount(openAmount),
    data: commitments,
  }));

  return (
    <ListScreen
      header={header}
      sections={sections}
      renderRow={(commitment) => <CommitmentRow commitment={commitment} />}
      ListHeaderComponent={
        <>
          <DetailTotal label={t('home.commitments.total')} amount={openTotal}>
            <AppText variant="footnote" color="textSecondary" align="center">
              {t('home.commitments.hint')}
            </AppText>
          </DetailTotal>
          {canConfirmSeveral && <ConfirmSeveralButton />}
        </>
      }
    />
  );
}
