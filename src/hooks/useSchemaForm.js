import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldSchemas } from '../components/form/fieldSchemas';
import { useFormat } from './useFormat';

/**
 * Returns a react-hook-form form validated by `buildSchema(fields, values)`. `fields` are the builders of
 * `createFieldSchemas`; `values` are the current inputs, for fields that apply only to some choices.
 * `defaultValues` holds what the inputs show, so amounts and rates are text; `handleSubmit` receives the
 * parsed values. `disabled` makes every field read-only.
 *
 *     const form = useSchemaForm(
 *       (fields) => z.object({ name: fields.name(), balance: fields.amount() }),
 *       { name: debt?.name ?? '', balance: format.formatAmountInput(debt?.balance) },
 *     );
 *     const save = useAsyncAction(form.handleSubmit(saveDebt));
 */
export function useSchemaForm(buildSchema, defaultValues, { disabled } = {}) {
  const { t } = useTranslation();
  const format = useFormat();

  function resolveValues(values, context, options) {
    const schema = buildSchema(createFieldSchemas({ t, format }), values);
    return zodResolver(schema)(values, context, options);
  }

  return useForm({ resolver: resolveValues, defaultValues, disabled, mode: 'onTouched' });
}
