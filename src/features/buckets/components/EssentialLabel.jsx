import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';

export default function EssentialLabel({ label }) {
  return (
    <View style={styles.label}>
      <Icon icon={ShieldCheck} color="textSecondary" size={14} />
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
