import { StyleSheet } from 'react-native';

import { size, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import TextSlot from '../TextSlot';
import Touchable from '../Touchable';
import CheckIndicator from './CheckIndicator';
import ControlLabel from './ControlLabel';

/**
 * One row of a single choice: an optional `leading` element, `label` over an optional `hint`, an optional
 * short `detail`, and the indicator. At large text sizes, `detail` goes below `hint`.
 * Put the rows in a View with `role="radiogroup"`.
 */
export default function Radio({ label, hint, detail, leading, isSelected, onPress, style }) {
  const isLargeText = useIsLargeText();
  const secondaryLines = [hint, isLargeText && detail].filter(Boolean);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={[detail, hint].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {leading}
      <ControlLabel label={label} hint={secondaryLines.join('\n')} />
      <TextSlot variant="bodySmall" color="textSecondary">
        {!isLargeText && detail}
      </TextSlot>
      <CheckIndicator isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.rowSingleLine, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
