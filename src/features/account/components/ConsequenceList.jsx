import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { spacing } from '../../../constants/theme';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { listConsequences } from '../consequences';

/** What leaving does to the plan, unsent edits and the subscription, after any `leadingConsequences`. */
export default function ConsequenceList({ leadingConsequences = [] }) {
  const { t } = useTranslation();
  const userId = useSession((state) => state.user?.id);
  const household = useSession((state) => state.household);
  const unsentCount = usePlan((state) => (state.household ? state.outboxEntries.length : null));
  const consequences = [...leadingConsequences, ...listConsequences(t, { userId, household, unsentCount })];

  return (
    <Card role="list" style={styles.card}>
      {consequences.map(({ icon, tone, title, message }) => (
        <View key={title} accessible role="listitem" style={styles.item}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
