import { useTranslation } from 'react-i18next';

import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

/** A field that opens a sheet of `options`, each `{ value, label, hint?, detail?, leading? }`. */
export default function SelectField({ options, ...fieldProps }) {
  const { t } = useTranslation();
  const findOption = (value) => options.find((option) => option.value === value);

  return (
    <PickerField
      placeholder={t('forms.fields.choose')}
      formatValue={(value) => findOption(value)?.label}
      formatDetail={(value) => findOption(value)?.detail}
      renderSheet={(sheetProps) => <OptionSheet options={options} {...sheetProps} />}
      {...fieldProps}
    />
  );
}
