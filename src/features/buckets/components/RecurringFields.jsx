import { useTranslation } from 'react-i18next';

import AmountField from '../../../components/form/AmountField';
import DateField from '../../../components/form/DateField';
import ProSwitchField from '../../../components/form/ProSwitchField';
import SegmentedField from '../../../components/form/SegmentedField';

export default function RecurringFields({ control }) {
  const { t } = useTranslation();
  const intervalOptions = [
    { value: 'monthly', label: t('buckets.recurring.monthly') },
    { value: 'biweekly', label: t('buckets.recurring.biweekly') },
  ];

  return (
    <ProSwitchField
      control={control}
      name="isRecurring"
      feature="recurring"
      label={t('buckets.recurring.title')}
      hint={t('buckets.recurring.hint')}
    >
      <AmountField control={control} name="recurring.amount" label={t('buckets.recurring.amount')} />
      <SegmentedField
        control={control}
        name="recurring.interval"
        label={t('buckets.recurring.interval')}
        options={intervalOptions}
      />
      <DateField control={control} name="recurring.startDate" label={t('buckets.recurring.startDate')} />
    </ProSwitchField>
  );
}
