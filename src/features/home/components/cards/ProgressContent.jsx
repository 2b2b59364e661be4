import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CaptionedAmount from '../../../../components/amounts/CaptionedAmount';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import ProgressBar from '../../../../components/ProgressBar';
import { MILESTONE_TITLE_KEYS, STANDING_APPEARANCES } from '../../../../constants/progress';
import { spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { selectNextMilestone, selectPlanStanding } from '../../../../store/selectors/progress';
import CardMessage from './CardMessage';

function StandingBadge({ standing }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { icon, tone, titleKey } = STANDING_APPEARANCES[standing.status];
  return <Badge icon={icon} tone={tone} label={t(titleKey, { amount: formatAmount(standing.amount) })} />;
}

/** The next milestone, and the standing against the chosen plan. The hero already shows the totals. */
export default function ProgressContent() {
  const { t } = useTranslation();
  const milestone = usePlan(selectNextMilestone);
  const standing = usePlan(selectPlanStanding);

  if (!milestone) {
    return (
      <CardMessage
        title={t('home.cards.progress.complete')}
        message={t('home.cards.progress.completeHint')}
      />
    );
  }

  const { percent, remainingAmount, progressRatio } = milestone;
  if (remainingAmount === 0) {
    return <CardMessage title={t('home.cards.progress.lastStep')} message={t('debts.zero.message')} />;
  }

  const title = t(MILESTONE_TITLE_KEYS[percent]);

  return (
    <>
      <CaptionedAmount amount={remainingAmount} caption={t('home.cards.progress.toMilestone')} />
      <ProgressBar progress={progressRatio} label={title} height={spacing.sm} />
      <View style={styles.footer}>
        <AppText variant="footnote" color="textSecondary">
          {t('home.cards.progress.next', { title })}
        </AppText>
        {standing && <StandingBadge standing={standing} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
});
