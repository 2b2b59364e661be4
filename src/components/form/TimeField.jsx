import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import DateTimeSheet from './DateTimeSheet';
import PickerField from './PickerField';

/** A field whose value is an 'HH:mm' time of day or `null`. */
export default function TimeField(fieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  return (
    <PickerField
      icon={Clock}
      placeholder={t('forms.fields.chooseTime')}
      formatValue={(time) => time && formatTime(time)}
      renderSheet={(sheetProps) => <DateTimeSheet mode="time" {...sheetProps} />}
      {...fieldProps}
    />
  );
}
