import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import EmptyState from '../../../components/feedback/EmptyState';
import { spacing } from '../../../constants/theme';

/** Replaces an empty list of agenda items. */
export default function AllClearCard({ title, message }) {
  return (
    <Card style={styles.card}>
      <EmptyState isCompact illustration="allClear" title={title} message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: spacing.xxxl },
});
