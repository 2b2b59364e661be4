import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import MonthSheet from './MonthSheet';
import PickerField from './PickerField';

/** A field whose value is a 'YYYY-MM' month or `null`. `min` is optional and inclusive. */
export default function MonthField({ min, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();

  return (
    <PickerField
      icon={Calendar}
      placeholder={t('forms.fields.chooseMonth')}
      formatValue={(month) => month && formatMonth(month)}
      renderSheet={(sheetProps) => <MonthSheet min={min} {...sheetProps} />}
      {...fieldProps}
    />
  );
}
