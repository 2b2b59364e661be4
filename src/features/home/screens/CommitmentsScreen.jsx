import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import CommitmentRow from '../../../components/CommitmentRow';
import ConfirmSeveralButton from '../../../components/ConfirmSeveralButton';
import DetailTotal from '../../../components/DetailTotal';
import EmptyState from '../../../components/EmptyState';
import HideAmountsButton from '../../../components/HideAmountsButton';
import ListScreen from '../../../components/ListScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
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
