import { StyleSheet } from 'react-native';

import { size, spacing } from '../../constants/theme';
import Touchable from '../Touchable';
import CheckIndicator from './CheckIndicator';
import ControlLabel from './ControlLabel';

/**
 * A checkbox with its `label` and optional `hint`; `onChange` receives the new boolean `value`.
 * `isLabelHidden` leaves only the box, for a row that has its own text.
 */
export default function Checkbox({ label, hint, value, onChange, isLabelHidden = false, disabled }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckIndicator isChecked={value} shape="square" />
      {!isLabelHidden && <ControlLabel label={label} hint={hint} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
