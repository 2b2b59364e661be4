import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import ControlLabel from './ControlLabel';
import Field from './Field';
import Switch from './Switch';

/** A boolean field: `label` and `hint` on the left, the switch on the right. */
export default function SwitchField({ control, name, label, hint }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field error={fieldState.error?.message}>
      <View style={styles.row}>
        <ControlLabel label={label} hint={hint} />
        <Switch label={label} value={field.value} onChange={field.onChange} disabled={field.disabled} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
