import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ProgressBar from '../../../components/ProgressBar';
import { MILESTONE_TITLE_KEYS } from '../../../constants/progress';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectMilestones } from '../../../store/selectors/progress';

function MilestoneRow({ milestone, isNext }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormat();
  const { percent, remainingAmount, progressRatio, reachedMonth } = milestone;
  const title = t(MILESTONE_TITLE_KEYS[percent]);
  const isFinal = percent === 100;

  if (milestone.isReached) {
    return (
      <ListRow
        accessible
        leading={<IconTile icon={isFinal ? Trophy : Check} tone="success" isRound />}
        title={title}
        subtitle={t('progress.milestones.reached', { month: formatMonth(reachedMonth) })}
      />
    );
  }
  return (
    <ListRow
      accessible
      leading={<IconTile icon={isFinal ? Trophy : Flag} tone={isNext ? 'info' : 'neutral'} isRound />}
      title={title}
      titleColor={isNext ? 'textPrimary' : 'textSecondary'}
      subtitle={
        remainingAmount > 0
          ? t('progress.amountToGo', { amount: formatAmount(remainingAmount) })
          : t('progress.milestones.needsLenderBalance')
      }
    >
      {isNext && <ProgressBar progress={progressRatio} label={title} height={spacing.sm} />}
    </ListRow>
  );
}

export default function MilestonesSection() {
  const { t } = useTranslation();
  const milestones = usePlan(selectMilestones);
  const reachedCount = milestones.filter((milestone) => milestone.isReached).length;

  return (
    <Section
      title={t('progress.milestones.title')}
      trailing={t('progress.milestones.reachedCount', { reachedCount, total: milestones.length })}
    >
      <RowGroup>
        {milestones.map((milestone, index) => (
          <MilestoneRow key={milestone.percent} milestone={milestone} isNext={index === reachedCount} />
        ))}
      </RowGroup>
    </Section>
  );
}
