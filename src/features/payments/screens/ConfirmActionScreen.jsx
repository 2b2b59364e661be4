import { useState } from 'react';

import { usePlan } from '../../../hooks/usePlan';
import { selectCommitment } from '../../../store/selectors/commitments';
import { selectPaymentOptions } from '../../../store/selectors/paymentOptions';
import ConfirmForm from '../components/ConfirmForm';
import PurposeField from '../components/PurposeField';
import UnavailableSheet from '../components/UnavailableSheet';

/**
 * Confirms the line `assignmentId`, or the obligation of `targetId` in `dueMonth`. With `targetId` alone, it
 * asks what the payment is for.
 */
export default function ConfirmActionScreen({ route }) {
  const { targetId, dueMonth } = route.params;
  const currentOptions = usePlan((state) => selectPaymentOptions(state, targetId));
  // Fixed when the sheet opens, so that a partner's payment cannot move the selection to another month.
  const [options] = useState(dueMonth ? [] : currentOptions);
  const [query, setQuery] = useState(options[0] ?? route.params);
  const commitment = usePlan((state) => selectCommitment(state, query));
  if (!commitment) return <UnavailableSheet />;

  return (
    <ConfirmForm commitment={commitment}>
      {options.length > 1 && (
        <PurposeField options={options} selectedId={commitment.id} onSelect={setQuery} />
      )}
    </ConfirmForm>
  );
}
