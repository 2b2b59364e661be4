import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';

/** Fills a bubble whose answer cannot be shown, and says why. */
export default function AnswerNotice({ icon, message }) {
  return (
    <View style={styles.notice}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
