import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useProAccess } from '../../hooks/useProAccess';
import Card from '../Card';
import ProBadge from '../pro/ProBadge';
import ControlLabel from './ControlLabel';
import Switch from './Switch';

/**
 * A card with a boolean field that shows `children` while it is on. Without Pro, switching it on opens the
 * Paywall for `feature`; switching it off always works.
 */
export default function ProSwitchField({ control, name, label, hint, feature, children }) {
  const { field } = useController({ control, name });
  const { isPro, runProAction } = useProAccess();

  function changeValue(isOn) {
    if (isOn) runProAction(feature, () => field.onChange(true));
    else field.onChange(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ControlLabel label={label} hint={hint} />
        {!isPro && <ProBadge />}
        <Switch label={label} value={field.value} onChange={changeValue} disabled={field.disabled} />
      </View>
      {field.value && <View style={styles.fields}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fields: { gap: spacing.lg, paddingVertical: spacing.sm },
});
