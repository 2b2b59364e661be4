import { StyleSheet } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import { spacing } from '../../../../constants/theme';
import { sumLineAmounts } from '../../../../domain/planner/planAmounts';
import { usePlannerInput } from '../../hooks/usePlanner';

/** The sum of `lines`, and at least `minAmount`, for a section's header. It aligns with the amounts below. */
export default function LinesTotal({ lines, minAmount = 0 }) {
  const total = usePlannerInput(({ amounts }) => sumLineAmounts(lines, amounts));
  return <Amount amount={Math.max(total, minAmount)} color="textSecondary" style={styles.total} />;
}

const styles = StyleSheet.create({
  total: { paddingRight: spacing.cardPadding },
});
