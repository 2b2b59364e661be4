import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebt } from '../../../store/selectors/debts';
import UpdateBalanceSheet from '../components/UpdateBalanceSheet';

export default function UpdateBalanceScreen({ route }) {
  const debt = usePlan((state) => selectDebt(state, route.params.debtId));
  return debt ? (
    <UpdateBalanceSheet debt={debt} initialBalance={route.params.initialBalance} />
  ) : (
    <MissingTargetScreen />
  );
}
