import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../src/components/AppText';
import Chip from '../../src/components/Chip';
import { spacing } from '../../src/constants/theme';

/** Sets `fieldName` of a stand-in's zustand `store` to one of `options`, each a `{ label, value }`. */
export default function SettingChoice({ label, store, fieldName, options }) {
  const selectedValue = useStore(store, (state) => state[fieldName]);

  return (
    <>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => store.setState({ [fieldName]: option.value })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
