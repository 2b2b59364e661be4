import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebt } from '../../../store/selectors/debts';
import UpdateBalanceSheet from '../components/UpdateBalanceSheet';

/** The optional route param `initialBalance` replaces the debt's balance as the prefilled figure. */
export default function UpdateBalanceScreen({ route }) {
  const { debtId, initialBalance } = route.params;
  const debt = usePlan((state) => selectDebt(state, debtId));
  if (!debt) return <MissingTargetScreen />;

  return <UpdateBalanceSheet debt={debt} initialBalance={initialBalance} />;
}
