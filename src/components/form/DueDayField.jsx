import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../AppText';
import Sheet from '../sheets/Sheet';
import OptionGrid from './OptionGrid';
import PickerField from './PickerField';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

function DueDaySheet({ isVisible, title, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatDueDay } = useFormat();
  const options = DAYS_OF_MONTH.map((day) => ({ value: day, text: String(day), label: formatDueDay(day) }));

  function selectDay(day) {
    onChange(day);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <OptionGrid label={title} options={options} columnCount={7} value={value} onChange={selectDay} />
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('forms.fields.dueDayNote')}
      </AppText>
    </Sheet>
  );
}

/** A field whose value is a day of the month from 1 to 31, or `null`. It reads "18th of each month". */
export default function DueDayField(fieldProps) {
  const { t } = useTranslation();
  const { formatMonthlyDay } = useFormat();

  return (
    <PickerField
      placeholder={t('forms.fields.chooseDay')}
      formatValue={(day) => day && formatMonthlyDay(day)}
      renderSheet={(sheetProps) => <DueDaySheet {...sheetProps} />}
      {...fieldProps}
    />
  );
}
