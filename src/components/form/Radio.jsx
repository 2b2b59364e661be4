import { StyleSheet } from 'react-native';

import { size, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CheckIndicator from './CheckIndicator';
import ControlLabel from './ControlLabel';

/**
 * One row of a single choice: an optional `leading` element, `label` over an optional `hint`, an optional
 * short `detail`, and the indicator. Put the rows in a View with `role="radiogroup"`.
 */
export default function Radio({ label, hint, detail, leading, isSelected, onPress, disabled, style }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={[detail, hint].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {leading}
      <ControlLabel label={label} hint={hint} />
      {detail ? (
        <AppText variant="bodySmall" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      <CheckIndicator isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.rowSingleLine, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
