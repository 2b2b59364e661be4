import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import HeroAmountInput from '../../../components/form/HeroAmountInput';
import { spacing } from '../../../constants/theme';
import { useTextController } from '../../../hooks/useTextController';

/** The form's large `amount` under its `label`. `children` follow it while it has no error. */
export default function HeroAmountField({ control, label, children }) {
  const { inputProps, error } = useTextController({ control, name: 'amount' });

  return (
    <View style={styles.field}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {label}
      </AppText>
      <HeroAmountInput label={label} error={error} {...inputProps} />
      {!error && children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.xs },
});
