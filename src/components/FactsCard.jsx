import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Card from './Card';
import TextSlot from './TextSlot';

/**
 * A card with `facts` side by side, each `{ label, value }`, where `value` is a string or an element.
 * The optional `header` and `footer` are set off by dividers.
 */
export default function FactsCard({ header, facts, footer }) {
  const { colors } = useTheme();
  const divider = <View style={[styles.divider, { backgroundColor: colors.divider }]} />;

  return (
    <Card style={styles.card}>
      {header}
      {header && divider}
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="footnote" color="textSecondary">
              {label}
            </AppText>
            <TextSlot variant="label">{value}</TextSlot>
          </View>
        ))}
      </View>
      {footer && divider}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  divider: { height: size.divider },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
});
