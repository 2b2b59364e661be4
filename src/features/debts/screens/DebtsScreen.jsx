import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import Screen from '../../../components/layout/Screen';
import TabHeader from '../../../components/layout/TabHeader';
import ArchiveLink from '../../../components/ledger/ArchiveLink';
import { usePlan } from '../../../hooks/usePlan';
import { selectArchivedDebts, selectDebts } from '../../../store/selectors/debts';
import DebtRow from '../components/DebtRow';
import DebtsOverview from '../components/DebtsOverview';
import PaidOffDebtRow from '../components/PaidOffDebtRow';

/** Returns the `data` or `sections` of the list, which has headings only once a debt is paid off. */
function buildListContent(debts, t) {
  const paidOffDebts = debts.filter((debt) => debt.isPaidOff);
  if (paidOffDebts.length === 0) return { data: debts };

  const sections = [
    { key: 'open', title: t('debts.list.openSection'), data: debts.filter((debt) => !debt.isPaidOff) },
    { key: 'paidOff', title: t('debts.list.paidOffSection'), data: paidOffDebts },
  ];
  return { sections: sections.filter((section) => section.data.length > 0) };
}

export default function DebtsScreen({ navigation }) {
  const { t } = useTranslation();
  const debts = usePlan(selectDebts);
  const archivedCount = usePlan((state) => selectArchivedDebts(state).length);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const addAction = { label: t('debts.add'), onPress: () => navigation.navigate('DebtEditor') };
  const archiveLink = (
    <ArchiveLink
      title={t('debts.archived.title')}
      count={archivedCount}
      onPress={() => navigation.navigate('ArchivedDebts')}
    />
  );

  if (debts.length === 0) {
    return (
      <Screen header={<TabHeader title={t('debts.title')} />}>
        <EmptyState
          illustration="debts"
          title={t('debts.empty.title')}
          message={t('debts.empty.message')}
          action={{ ...addAction, icon: Plus }}
        />
        {archiveLink}
      </Screen>
    );
  }

  const headerActions = (
    <>
      <HideAmountsButton />
      <Button size="pill" variant="secondary" label={t('debts.addShort')} onPress={addAction.onPress} />
    </>
  );

  return (
    <ListScreen
      ref={listRef}
      header={<TabHeader title={t('debts.title')} trailing={headerActions} />}
      ListHeaderComponent={<DebtsOverview />}
      ListFooterComponent={archiveLink}
      renderRow={(debt) => (debt.isPaidOff ? <PaidOffDebtRow debt={debt} /> : <DebtRow debt={debt} />)}
      {...buildListContent(debts, t)}
    />
  );
}
