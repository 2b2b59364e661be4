import { StyleSheet } from 'react-native';

import Card from '../../../../components/Card';
import EmptyState from '../../../../components/feedback/EmptyState';
import ScreenTitle from '../../../../components/layout/ScreenTitle';
import { spacing } from '../../../../constants/theme';
import StepLayout from './StepLayout';

/** A step that lists agenda `items` below `headline`, or shows `allClear`. Both are `{ title, message }`. */
export default function AgendaStep({ items, headline, allClear, ...layoutProps }) {
  const intro =
    items.length > 0 ? (
      <ScreenTitle {...headline} />
    ) : (
      <Card style={styles.allClear}>
        <EmptyState isCompact illustration="allClear" {...allClear} />
      </Card>
    );

  return <StepLayout intro={intro} data={items} {...layoutProps} />;
}

const styles = StyleSheet.create({
  allClear: { marginTop: spacing.sm, paddingVertical: spacing.xxxl },
});
