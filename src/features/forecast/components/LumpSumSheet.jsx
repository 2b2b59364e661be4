import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import AmountField from '../../../components/form/AmountField';
import MonthField from '../../../components/form/MonthField';
import Sheet from '../../../components/sheets/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Calls `onAdd({ month, amount })`. Closing the sheet keeps what was typed for the next time. */
export default function LumpSumSheet({ isVisible, startMonth, onAdd, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    (fields) => z.object({ amount: fields.amount({ isPositive: true }), month: fields.month() }),
    { amount: '', month: startMonth },
  );

  const submitLumpSum = useAsyncAction(
    form.handleSubmit((lumpSum) => {
      onAdd(lumpSum);
      onClose();
      form.resetField('amount');
    }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('forecast.lumpSums.add')}
      subtitle={t('forecast.lumpSums.explanation')}
      footer={<Button label={t('forecast.lumpSums.confirm')} onPress={() => submitLumpSum.run()} />}
      onClose={onClose}
    >
      <AmountField control={form.control} name="amount" label={t('forecast.lumpSums.amount')} />
      <MonthField control={form.control} name="month" label={t('forecast.lumpSums.month')} min={startMonth} />
    </Sheet>
  );
}
