import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import CheckIndicator from '../../../components/form/CheckIndicator';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { sumBy } from '../../../domain/arrays';
import { buildConfirmAsPlannedChanges } from '../../../domain/payments/paymentChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useDefaultPayerId } from '../../../hooks/useDefaultPayerId';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectConfirmableCommitments } from '../../../store/selectors/commitments';
import { selectPaycheckSummary } from '../../../store/selectors/paychecks';
import UnavailableSheet from '../components/UnavailableSheet';
import { usePaymentActions } from '../hooks/usePaymentActions';

/** Returns `null` when the paycheck `paycheckId` is unknown or deleted. */
function selectListedCommitments(state, paycheckId) {
  if (!paycheckId) return selectConfirmableCommitments(state);
  return selectPaycheckSummary(state, paycheckId)?.confirmableCommitments ?? null;
}

function OpenAmount({ commitment }) {
  const { t } = useTranslation();
  const paycheckCount = commitment.lines.filter((line) => line.isOpen).length;

  return (
    <>
      <Amount amount={commitment.openAmount} />
      {paycheckCount > 1 && (
        <AppText variant="caption" color="textSecondary">
          {t('payments.several.fromPaychecks', { count: paycheckCount })}
        </AppText>
      )}
    </>
  );
}

/** Confirms the chosen open lines at their planned amounts: those of `paycheckId`, or of every paycheck. */
export default function ConfirmSeveralScreen({ route }) {
  const { t } = useTranslation();
  const { areAmountsHidden, formatAmount, formatDate } = useFormat();
  const { getTitle, describeDueDate } = useCommitmentText();
  const { changeOptions, saveEntries, closeSheet } = usePaymentActions();
  const getPayerId = useDefaultPayerId();
  const paycheckId = route.params?.paycheckId;
  const listedCommitments = usePlan((state) => selectListedCommitments(state, paycheckId));
  const commitments = listedCommitments ?? [];
  const [selectedIds, setSelectedIds] = useState(commitments.map(({ id }) => id));

  const selectedCommitments = commitments.filter(({ id }) => selectedIds.includes(id));
  const count = selectedCommitments.length;
  const amount = formatAmount(sumBy(selectedCommitments, 'openAmount'));

  const confirm = useAsyncAction(async () => {
    const changes = buildConfirmAsPlannedChanges(selectedCommitments, { ...changeOptions, getPayerId });
    await saveEntries(changes, t('payments.toasts.confirmedSeveral', { count, amount }));
    closeSheet(changes);
  });

  function toggleSelection(id) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    setSelectedIds(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  function describeDate(commitment) {
    if (commitment.dueDate) return describeDueDate(commitment);
    return paycheckId ? null : t('ledger.paycheck', { date: formatDate(commitment.paycheckDate) });
  }

  if (!listedCommitments) return <UnavailableSheet />;

  const footer = (
    <>
      <ErrorBanner error={confirm.error} />
      <Button
        label={
          count > 0 && !areAmountsHidden
            ? t('payments.several.confirm', { count, amount })
            : t('payments.confirm.submit')
        }
        disabled={count === 0}
        isLoading={confirm.isRunning}
        onPress={confirm.run}
      />
    </>
  );

  return (
    <SheetScreen
      title={t('payments.several.title')}
      subtitle={t('payments.several.subtitle')}
      footer={footer}
    >
      <RowGroup variant="plain">
        {commitments.map((commitment) => (
          <ListRow
            key={commitment.id}
            role="checkbox"
            aria-checked={selectedIds.includes(commitment.id)}
            leading={<CheckIndicator shape="square" isChecked={selectedIds.includes(commitment.id)} />}
            title={getTitle(commitment)}
            subtitle={describeDate(commitment)}
            subtitleColor={commitment.isPastDue ? 'warning' : 'textSecondary'}
            trailing={<OpenAmount commitment={commitment} />}
            onPress={() => toggleSelection(commitment.id)}
          />
        ))}
      </RowGroup>
      <AppText variant="footnote" color="textSecondary">
        {commitments.length > 0 ? t('payments.several.note') : t('payments.several.empty')}
      </AppText>
    </SheetScreen>
  );
}
