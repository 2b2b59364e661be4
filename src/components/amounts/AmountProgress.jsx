import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { roundToWholePercent } from '../../domain/wholePercent';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import Amount from './Amount';

/** A confirmed `amount`, its `caption` and `ratio` (0 to 1) above a progress bar whose name is `label`. */
export default function AmountProgress({ amount, caption, ratio, label }) {
  const { formatPercent } = useFormat();

  return (
    <View style={styles.progress}>
      <View style={styles.summary}>
        <View style={styles.description}>
          <Amount amount={amount} color={amount > 0 ? 'success' : 'textPrimary'} />
          <AppText variant="footnote" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <AppText variant="label">{formatPercent(roundToWholePercent(ratio))}</AppText>
      </View>
      <ProgressBar progress={ratio} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
