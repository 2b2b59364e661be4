import { StyleSheet } from 'react-native';

import { size } from '../../constants/theme';
import Touchable from '../Touchable';
import CheckIndicator from './CheckIndicator';

/** The checkbox of a row. `label` is for screen readers; `onChange` receives the new boolean `value`. */
export default function Checkbox({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <CheckIndicator isChecked={value} shape="square" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
