import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldSchemas } from '../components/form/fieldSchemas';
import { useFormat } from './useFormat';

/** Returns the first of each field's zod `issues` as a field error, keyed by its dotted path. */
function convertToFieldErrors(issues) {
  const errorsByPath = {};
  for (const { path, code, message } of issues) {
    errorsByPath[path.join('.')] ??= { type: code, message };
  }
  return errorsByPath;
}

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

  // Metro resolves `zodResolver` to its CommonJS build, which bundles a second copy of react-hook-form.
  async function resolveValues(values, context, options) {
    const schema = buildSchema(createFieldSchemas({ t, format }), values);
    const { success, data, error } = await schema.safeParseAsync(values);
    if (success) return { values: data, errors: {} };
    return { values: {}, errors: toNestErrors(convertToFieldErrors(error.issues), options) };
  }

  return useForm({ resolver: resolveValues, defaultValues, disabled, mode: 'onTouched' });
}
