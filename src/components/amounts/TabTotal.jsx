import { View } from 'react-native';

import AppText from '../AppText';
import Amount from './Amount';

/** The hero figure of a tab or list, with a `caption` that says what it totals. */
export default function TabTotal({ amount, caption }) {
  return (
    <View accessible>
      <Amount amount={amount} variant="display" />
      <AppText variant="bodySmall" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}
