import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import { spacing } from '../../../../constants/theme';

/** The content of a Pro card that has no figure to show. */
export default function CardMessage({ title, message }) {
  return (
    <View style={styles.text}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xxs },
});
