import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import DateTimeSheet from './DateTimeSheet';
import PickerField from './PickerField';

/** A field whose value is a 'YYYY-MM-DD' date or `null`. `min` and `max` are optional and inclusive. */
export default function DateField({ min, max, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();

  return (
    <PickerField
      icon={Calendar}
      placeholder={t('forms.fields.chooseDate')}
      formatValue={(date) => date && formatRelativeDate(date)}
      renderSheet={(sheetProps) => <DateTimeSheet min={min} max={max} {...sheetProps} />}
      {...fieldProps}
    />
  );
}
