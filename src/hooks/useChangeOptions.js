import { selectPaymentMemberIds } from '../store/selectors/payments';
import { usePlan } from './usePlan';
import { useServices } from './useServices';

/** Returns `{ today, createId, memberIds }`, the last argument of the `build…Changes` functions. */
export function useChangeOptions() {
  const { crypto } = useServices();
  const today = usePlan((state) => state.today);
  const memberIds = usePlan(selectPaymentMemberIds);
  return { today, createId: crypto.createId, memberIds };
}
