import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Banner from '../../../components/feedback/Banner';
import AmountField from '../../../components/form/AmountField';
import DateField from '../../../components/form/DateField';
import DueDayField from '../../../components/form/DueDayField';
import Field from '../../../components/form/Field';
import SwitchField from '../../../components/form/SwitchField';
import { PAY_FREQUENCIES } from '../../../domain/paySchedule';
import { IRREGULAR, usesAnchorDate } from '../scheduleForm';

const FREQUENCY_LABEL_KEYS = {
  weekly: 'paychecks.schedule.frequencies.weekly',
  biweekly: 'paychecks.schedule.frequencies.biweekly',
  semimonthly: 'paychecks.schedule.frequencies.semimonthly',
  monthly: 'paychecks.schedule.frequencies.monthly',
  [IRREGULAR]: 'paychecks.schedule.frequencies.irregular',
};

function PaydayFields({ control, frequency }) {
  const { t } = useTranslation();

  if (usesAnchorDate(frequency)) {
    return <DateField control={control} name="anchorDate" label={t('paychecks.schedule.anchorDate')} />;
  }
  if (frequency === 'monthly') {
    return <DueDayField control={control} name="firstDay" label={t('paychecks.schedule.day')} />;
  }
  return (
    <>
      <DueDayField control={control} name="firstDay" label={t('paychecks.schedule.firstDay')} />
      <DueDayField control={control} name="secondDay" label={t('paychecks.schedule.secondDay')} />
    </>
  );
}

/** The frequency of a pay schedule, and the fields that it needs. */
export default function ScheduleFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'frequency' });

  return (
    <>
      <Field label={t('paychecks.schedule.frequency')}>
        <ChipRow role="radiogroup" aria-label={t('paychecks.schedule.frequency')}>
          {[...PAY_FREQUENCIES, IRREGULAR].map((frequency) => (
            <Chip
              key={frequency}
              label={t(FREQUENCY_LABEL_KEYS[frequency])}
              isSelected={frequency === field.value}
              onPress={() => field.onChange(frequency)}
              style={styles.chip}
            />
          ))}
        </ChipRow>
      </Field>
      {field.value === IRREGULAR ? (
        <Banner
          title={t('paychecks.schedule.irregularTitle')}
          message={t('paychecks.schedule.irregularMessage')}
        />
      ) : (
        <>
          <PaydayFields control={control} frequency={field.value} />
          <AmountField
            control={control}
            name="expectedAmount"
            label={t('paychecks.schedule.expectedAmount')}
            hint={t('paychecks.schedule.expectedAmountHint')}
          />
          <SwitchField
            control={control}
            name="isPaidBeforeWeekend"
            label={t('paychecks.schedule.weekend')}
            hint={t('paychecks.schedule.weekendHint')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, justifyContent: 'center' },
});
