import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Sheet from '../sheets/Sheet';
import Radio from './Radio';

/**
 * A sheet with a single choice among `options`, each `{ value, label, hint?, detail?, leading? }`.
 * Choosing one calls `onChange(value)` and then `onClose`.
 */
export default function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  const { colors } = useTheme();

  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <Radio
            key={String(option.value)}
            label={option.label}
            hint={option.hint}
            detail={option.detail}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
            style={index > 0 && [styles.dividedRow, { borderTopColor: colors.divider }]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dividedRow: { borderTopWidth: 1 },
});
