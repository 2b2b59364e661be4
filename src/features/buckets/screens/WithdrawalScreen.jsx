import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/form/DateField';
import HeroAmountField from '../../../components/form/HeroAmountField';
import TextField from '../../../components/form/TextField';
import IconTile from '../../../components/IconTile';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { buildWithdrawalChanges } from '../../../domain/payments/paymentChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectBucket } from '../../../store/selectors/buckets';

/** Records money taken out of the savings or goal bucket of the route param `bucketId`. */
export default function WithdrawalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const bucket = usePlan((state) => selectBucket(state, route.params.bucketId));
  const { today } = changeOptions;

  function buildSchema(fields) {
    const excessMessage = t('buckets.withdrawal.aboveSaved', { amount: formatAmount(bucket.savedAmount) });
    return z.object({
      amount: fields
        .amount({ isPositive: true })
        .refine((amount) => amount <= bucket.savedAmount, excessMessage),
      date: fields.date({ max: today }),
      note: fields.note(),
    });
  }
  const { control, formState, handleSubmit } = useSchemaForm(buildSchema, {
    amount: '',
    date: today,
    note: '',
  });
  const { promptProps, skipPrompt } = useDiscardPrompt(formState.isDirty);

  async function saveWithdrawal(values) {
    await saveChanges(buildWithdrawalChanges(bucket, values, changeOptions));
    playSuccessHaptic();
    showToast(t('buckets.withdrawal.saved'));
    skipPrompt();
    navigation.goBack();
  }
  const saveAction = useAsyncAction(handleSubmit(saveWithdrawal));

  if (!bucket) return <MissingTargetScreen />;

  return (
    <SheetScreen
      leading={<IconTile icon={getBucketIcon(bucket)} size={44} />}
      title={t('buckets.withdrawal.title')}
      subtitle={bucket.name}
      footer={
        <Button
          label={t('buckets.withdrawal.save')}
          isLoading={saveAction.isRunning}
          onPress={() => saveAction.run()}
        />
      }
    >
      <ErrorBanner error={saveAction.error} />
      <HeroAmountField
        control={control}
        name="amount"
        label={t('buckets.withdrawal.amount')}
        hint={t('buckets.list.saved', { amount: formatAmount(bucket.savedAmount) })}
        autoFocus
      />
      <DateField control={control} name="date" label={t('buckets.withdrawal.date')} max={today} />
      <TextField
        control={control}
        name="note"
        label={t('buckets.withdrawal.note')}
        placeholder={t('buckets.withdrawal.notePlaceholder')}
      />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
