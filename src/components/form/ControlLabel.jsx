import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import TextSlot from '../TextSlot';

/** The `label` and optional `hint` beside a switch, checkbox or radio button. */
export default function ControlLabel({ label, hint }) {
  return (
    <View style={styles.container}>
      <AppText variant="label">{label}</AppText>
      <TextSlot variant="footnote" color="textSecondary">
        {hint}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm },
});
