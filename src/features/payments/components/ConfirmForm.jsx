import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Field from '../../../components/form/Field';
import HeroAmountField from '../../../components/form/HeroAmountField';
import TargetTile from '../../../components/ledger/TargetTile';
import RowGroup from '../../../components/lists/RowGroup';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { buildPaymentChanges } from '../../../domain/payments/paymentChanges';
import { previewPayment } from '../../../domain/payments/paymentPreview';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { useSheetDismissal } from '../../../hooks/useSheetDismissal';
import { useConfirmForm } from '../hooks/useConfirmForm';
import { usePaymentActions } from '../hooks/usePaymentActions';
import { useSkipForm } from '../hooks/useSkipForm';
import { getWordingKeys } from '../paymentWording';
import BalancePreview from './BalancePreview';
import ComparisonBadge from './ComparisonBadge';
import ConfirmNotice from './ConfirmNotice';
import EntryRows from './EntryRows';
import PaymentFields from './PaymentFields';
import SkipSheet from './SkipSheet';

function describeOpenAmount(commitment, { t, formatAmount }) {
  const { openAmount, unpaidAmount, planned, entries } = commitment;
  if (openAmount > 0) {
    const amounts = { amount: formatAmount(openAmount), planned: formatAmount(planned) };
    if (commitment.isSetAside) return t('payments.breakdown.setAside', amounts);
    if (commitment.status === 'partial') return t('payments.confirm.leftOfPlanned', amounts);
    return t('payments.confirm.planned', amounts);
  }
  if (unpaidAmount > 0) return t('payments.confirm.toPay', { amount: formatAmount(unpaidAmount) });
  return entries.length > 0 ? t('payments.confirm.nothingOpen') : t('payments.purpose.unplannedHint');
}

/** The Confirm Action sheet for `commitment`. `children` go above its amount. */
export default function ConfirmForm({ commitment, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areAmountsHidden, formatAmount, parseAmountInput } = useFormat();
  const { getTitle, describeDueDate } = useCommitmentText();
  const { changeOptions, saveEntries, closeSheet } = usePaymentActions();
  const { form, isDirty } = useConfirmForm(commitment);
  const skipForm = useSkipForm();
  const { isDirty: hasSkipReason } = skipForm.formState;
  const { promptProps, skipPrompt } = useDiscardPrompt(isDirty || hasSkipReason);
  const [isSkipping, setIsSkipping] = useState(false);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();

  const { target, name, targetId, dueMonth } = commitment;
  const wordingKeys = getWordingKeys(target.kind);
  const canSkip = commitment.openAmount > 0;
  const [amountText, date] = useWatch({ control: form.control, name: ['amount', 'date'] });
  const { amount = 0 } = parseAmountInput(amountText);
  const preview = previewPayment(commitment, { amount, date });
  const subtitleParts = [
    describeOpenAmount(commitment, { t, formatAmount }),
    commitment.dueDate && describeDueDate(commitment),
  ];

  async function savePayment(values) {
    const changes = buildPaymentChanges(commitment, values, changeOptions);
    const message = t('payments.toasts.confirmed', {
      name: getTitle(commitment),
      amount: formatAmount(values.amount),
    });
    await saveEntries(changes, message);
    skipPrompt();
    closeSheet(changes);
  }
  const confirm = useAsyncAction(form.handleSubmit(savePayment));

  function startSkip() {
    Keyboard.dismiss();
    setIsSkipping(true);
  }

  function finishSkip() {
    setIsSkipping(false);
    skipPrompt();
    runAfterDismissal(navigation.goBack);
  }

  const footer = (
    <>
      <ErrorBanner error={confirm.error} />
      <Button
        label={
          amount > 0 && !areAmountsHidden
            ? t(wordingKeys.confirm, { amount: formatAmount(amount) })
            : t('payments.confirm.submit')
        }
        isLoading={confirm.isRunning}
        onPress={() => confirm.run()}
      />
      <View style={styles.secondaryActions}>
        {canSkip && (
          <Button
            label={
              commitment.status === 'partial' ? t('payments.confirm.skipRest') : t('payments.confirm.skip')
            }
            variant="text"
            onPress={startSkip}
          />
        )}
        {dueMonth && (
          <Button
            label={t('payments.confirm.moreOptions')}
            variant="text"
            onPress={() => navigation.replace('Obligation', { targetId, dueMonth })}
          />
        )}
      </View>
    </>
  );

  return (
    <SheetScreen
      title={t(wordingKeys.title, { name })}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      leading={<TargetTile target={target} />}
      footer={footer}
    >
      {children}
      <ConfirmNotice key={commitment.id} commitment={commitment} />
      <HeroAmountField
        control={form.control}
        name="amount"
        label={t(wordingKeys.question)}
        hint={amount > 0 && <ComparisonBadge commitment={commitment} preview={preview} />}
      />
      <PaymentFields
        control={form.control}
        dateLabel={t(wordingKeys.dateLabel)}
        payerLabel={t(wordingKeys.payerLabel)}
      />
      <BalancePreview target={target} amount={amount} preview={preview} />
      {commitment.entries.length > 0 && (
        <Field label={t('payments.confirm.recordedSoFar')}>
          <RowGroup variant="plain">
            <EntryRows
              commitment={commitment}
              onOpen={(paymentId) => navigation.replace('PaymentDetail', { paymentId })}
            />
          </RowGroup>
        </Field>
      )}
      <SkipSheet
        commitment={commitment}
        form={skipForm}
        isVisible={isSkipping && canSkip}
        onSkipped={finishSkip}
        onCancel={() => setIsSkipping(false)}
        {...dismissalProps}
      />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
