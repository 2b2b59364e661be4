import { usePlan } from './usePlan';
import { useServices } from './useServices';

/** Returns `{ today, createId }`, the last argument of the `build…Changes` functions. */
export function useChangeOptions() {
  const { crypto } = useServices();
  const today = usePlan((state) => state.today);
  return { today, createId: crypto.createId };
}
