import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import FieldError from './FieldError';

/** Lays out any control with its `label` above and its `error`, or else its `hint`, below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="footnoteStrong">{label}</AppText> : null}
      {children}
      <FieldError message={error} fieldLabel={label} />
      {hint && !error ? (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
});
