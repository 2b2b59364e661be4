import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, spacing } from '../../constants/theme';
import AppText from '../AppText';

/** The large headline at the top of a screen's content, with the optional sentence `message` below it. */
export default function ScreenTitle({ title, message, align }) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" align={align} maxFontSizeMultiplier={fontScaleLimit.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align={align} style={align === 'center' && styles.centeredMessage}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  centeredMessage: { alignSelf: 'center', maxWidth: 310 },
});
