import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES } from '../../domain/currencies';
import SelectField from './SelectField';

/** A field whose value is the ISO code of a supported currency. */
export default function CurrencyField(fieldProps) {
  const { t } = useTranslation();
  const namesByCode = t('forms.currencies', { returnObjects: true });
  const options = CURRENCY_CODES.map((code) => ({ value: code, label: namesByCode[code], detail: code }));

  return <SelectField options={options} {...fieldProps} />;
}
