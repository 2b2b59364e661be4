import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Amount from './Amount';

/** The main figure of a card or row. `caption` follows it on the same line, or wraps below it. */
export default function CaptionedAmount({ amount, caption }) {
  return (
    <View accessible style={styles.line}>
      <Amount amount={amount} variant="heading" />
      <AppText variant="footnote" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
