import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import MemberDot from '../../../components/members/MemberDot';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectSettings } from '../../../store/selectors/settings';
import { useForecastText } from '../hooks/useForecastText';

/** The plan in use. Pass `onShow` while the screen shows other choices. */
export default function ChosenPlanCard({ payoffPlan, planChoices, onShow, onStop }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { describeChoices } = useForecastText();
  const getMemberName = useMemberName();
  const { isPending } = usePlan(selectSettings);
  const { chosenBy, chosenOn } = payoffPlan;
  const freedAmount = planChoices.extraMonthly - payoffPlan.extraMonthly;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Route} />}
        title={onShow ? t('forecast.plan.current') : t('forecast.plan.inUse')}
        subtitle={describeChoices(planChoices)}
      >
        {freedAmount > 0 && (
          <AppText variant="footnote" color="textSecondary">
            {t('forecast.plan.freed', { amount: formatAmount(freedAmount) })}
          </AppText>
        )}
        <MemberDot
          memberId={chosenBy}
          label={t('forecast.plan.chosenBy', { name: getMemberName(chosenBy), date: formatDate(chosenOn) })}
        />
        <View style={styles.actions}>
          {onShow && (
            <Button size="small" variant="secondary" label={t('forecast.plan.show')} onPress={onShow} />
          )}
          <Button size="small" variant="outline" label={t('forecast.plan.stop')} onPress={onStop} />
          {isPending && <NotSyncedBadge />}
        </View>
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
