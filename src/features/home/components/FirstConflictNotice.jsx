import PaymentConflictNotice from '../../../components/ledger/PaymentConflictNotice';
import { usePlan } from '../../../hooks/usePlan';
import { selectConflicts } from '../../../store/selectors/payments';

/** Shows one unresolved conflict at a time, so that notices do not stack. */
export default function FirstConflictNotice() {
  const [conflict] = usePlan(selectConflicts);
  return conflict ? <PaymentConflictNotice conflict={conflict} /> : null;
}
