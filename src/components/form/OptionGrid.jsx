import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** A single choice among short `options`, each `{ value, text, label, disabled? }`; `label` is spoken. */
export default function OptionGrid({ label, options, columnCount, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            // Rounded down, since widths that sum to a fraction above 100% wrap the last column.
            style={[
              styles.cell,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant={isSelected ? 'button' : 'body'}
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              maxFontSizeMultiplier={1.6}
              style={option.disabled && styles.disabledText}
            >
              {option.text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  disabledText: { opacity: 0.35 },
});
