import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import HeroAmountField from '../../../components/form/HeroAmountField';
import TextField from '../../../components/form/TextField';
import TargetTile from '../../../components/ledger/TargetTile';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { getRecordedKind } from '../../../domain/buckets/bucketKinds';
import { getLaterDate } from '../../../domain/dates';
import { buildEditPaymentChanges } from '../../../domain/payments/revisionChanges';
import { pickChangedFields } from '../../../domain/recordChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectTarget } from '../../../store/selectors/ledger';
import { selectPaymentDetail } from '../../../store/selectors/payments';
import PaymentFields from '../components/PaymentFields';
import UnavailableSheet from '../components/UnavailableSheet';
import { usePaymentActions } from '../hooks/usePaymentActions';
import { getWordingKeys } from '../paymentWording';

function buildSchema(fields, { entry, target, today, t }) {
  if (entry.kind === 'skip') {
    return z.object({ note: fields.note({ emptyMessage: t('payments.skip.reasonEmpty') }) });
  }

  // A partner in a later time zone may have dated the entry after `today`.
  const sharedShape = { date: fields.date({ max: getLaterDate(today, entry.date) }), note: fields.note() };
  if (entry.kind === 'withdrawal') {
    // It can grow by `savedAmount`, which is `null` once the bucket is no longer a savings kind.
    const max = entry.amount + (target.savedAmount ?? 0);
    return z.object({ ...sharedShape, amount: fields.amount({ isPositive: true, max }) });
  }
  return z.object({ ...sharedShape, amount: fields.amount({ isPositive: true }), paidBy: z.string() });
}

function EditorFields({ control, entry, target }) {
  const { t } = useTranslation();

  if (entry.kind === 'skip') {
    return <TextField control={control} name="note" label={t('payments.skip.reason')} />;
  }

  const isPayment = entry.kind === 'payment';
  const { question, dateLabel, payerLabel } = getWordingKeys(getRecordedKind(entry, target));
  return (
    <>
      <HeroAmountField
        control={control}
        name="amount"
        label={isPayment ? t(question) : t('payments.editor.withdrawalQuestion')}
      />
      <PaymentFields
        control={control}
        dateLabel={isPayment ? t(dateLabel) : t('payments.detail.date')}
        payerLabel={isPayment && t(payerLabel)}
      />
    </>
  );
}

function PaymentEditor({ entry, target }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const { changeOptions, saveWithToast, closeSheet } = usePaymentActions();
  const [initialEntry] = useState(entry);
  const form = useSchemaForm(
    (fields) => buildSchema(fields, { entry, target, today: changeOptions.today, t }),
    {
      amount: formatAmountInput(initialEntry.amount),
      date: initialEntry.date,
      paidBy: initialEntry.paidBy,
      note: initialEntry.note,
    },
  );
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty && entry.isEditable);

  async function saveEdit(values) {
    // Only what the user changed is applied, so an edit that the partner made meanwhile survives.
    const changes = buildEditPaymentChanges(entry, pickChangedFields(initialEntry, values), changeOptions);
    if (changes.length > 0) await saveWithToast(changes, t('payments.toasts.edited'));
    skipPrompt();
    closeSheet(changes);
  }
  const save = useAsyncAction(form.handleSubmit(saveEdit));

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.actions.saveChanges')}
        disabled={!entry.isEditable}
        isLoading={save.isRunning}
        onPress={() => save.run()}
      />
    </>
  );

  return (
    <SheetScreen
      title={t('payments.editor.title')}
      subtitle={target.name}
      leading={<TargetTile target={target} />}
      footer={footer}
    >
      {!entry.isEditable && (
        <Banner
          tone="warning"
          isAnnounced
          message={entry.isUndone ? t('payments.editor.undone') : t('payments.detail.locked')}
        />
      )}
      <EditorFields control={form.control} entry={entry} target={target} />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}

/** Edits the payment, skip or withdrawal `paymentId`. */
export default function PaymentEditorScreen({ route }) {
  const entry = usePlan((state) => selectPaymentDetail(state, route.params.paymentId));
  const target = usePlan((state) => entry && selectTarget(state, entry.targetId));
  return target ? <PaymentEditor entry={entry} target={target} /> : <UnavailableSheet />;
}
