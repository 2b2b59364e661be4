import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { STANDING_APPEARANCES } from '../../../constants/progress';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectPayoffPlan } from '../../../store/selectors/forecast';
import { selectPlanStanding } from '../../../store/selectors/progress';
import { useRestartPlan } from '../hooks/useRestartPlan';

const MESSAGE_KEYS = {
  ahead: 'progress.standing.ahead.message',
  onTrack: 'progress.standing.onTrack.message',
  behind: 'progress.standing.behind.message',
  outdated: 'progress.standing.outdated.message',
};

/** How the total compares with the chosen plan, or an invitation to choose one. */
export default function PlanStandingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();
  const { runProAction } = useProAccess();
  const payoffPlan = usePlan(selectPayoffPlan);
  const standing = usePlan(selectPlanStanding);
  const restartAction = useRestartPlan();
  const openForecast = () => navigation.navigate('StrategyCompare');

  if (!standing) {
    return (
      <Banner
        icon={Route}
        title={t('progress.standing.none.title')}
        message={t('progress.standing.none.message')}
        onPress={openForecast}
      />
    );
  }

  const { icon, tone, titleKey } = STANDING_APPEARANCES[standing.status];
  const needsAttention = standing.status === 'behind' || standing.status === 'outdated';

  return (
    <>
      <ErrorBanner error={restartAction.error} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(titleKey, { amount: formatAmount(standing.amount) })}
          subtitle={t(MESSAGE_KEYS[standing.status], { date: formatDate(payoffPlan.chosenOn) })}
          hasChevron={!needsAttention}
          onPress={needsAttention ? undefined : openForecast}
          style={styles.row}
        >
          {needsAttention && (
            <View style={styles.actions}>
              <Button
                variant="secondary"
                size="small"
                label={t('progress.standing.restart')}
                isLoading={restartAction.isRunning}
                onPress={() => runProAction('progress', restartAction.run)}
              />
              <Button
                variant="outline"
                size="small"
                label={t('progress.standing.adjust')}
                onPress={openForecast}
              />
            </View>
          )}
        </ListRow>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
});
