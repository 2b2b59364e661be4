import { useController } from 'react-hook-form';

import Field from './Field';
import SegmentedControl from './SegmentedControl';

/** A field with two to four visible `options`, each `{ value, label, leading? }`. */
export default function SegmentedField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={field.disabled}
      />
    </Field>
  );
}
