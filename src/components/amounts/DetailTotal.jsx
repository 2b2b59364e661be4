import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import NotSyncedBadge from '../feedback/NotSyncedBadge';
import Amount from './Amount';

/** The centred hero figure of a detail screen, with `label` above it and `children` below. */
export default function DetailTotal({ label, amount, isPending, children }) {
  return (
    <View style={styles.total}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {label}
      </AppText>
      <Amount amount={amount} variant="display" />
      {children}
      {isPending && <NotSyncedBadge style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: spacing.xxs },
  badge: { marginTop: spacing.sm },
});
