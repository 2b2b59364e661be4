import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import HeroCard from '../../../../components/HeroCard';
import Logo from '../../../../components/Logo';
import ProgressBar from '../../../../components/ProgressBar';
import { fontScaleLimit, spacing } from '../../../../constants/theme';

const MINUTES_BY_STEP = { partner: 1, debts: 2, paycheck: 3 };

export default function ChecklistHero({ steps }) {
  const { t } = useTranslation();
  const remainingSteps = steps.filter((step) => step.status !== 'done');
  const doneCount = steps.length - remainingSteps.length;
  const minuteCount = remainingSteps.reduce((total, step) => total + MINUTES_BY_STEP[step.key], 0);

  return (
    <HeroCard>
      <Logo size={44} />
      <AppText
        role="heading"
        variant="title"
        color="onHero"
        maxFontSizeMultiplier={fontScaleLimit.regular}
        style={styles.title}
      >
        {t('home.checklist.headline')}
      </AppText>
      <ProgressBar variant="onHero" progress={doneCount / steps.length} label={t('home.checklist.title')} />
      <View style={styles.summary}>
        <AppText variant="label" color="onHero">
          {t('home.checklist.doneCount', { doneCount, stepCount: steps.length })}
        </AppText>
        <AppText variant="footnote" color="onHeroSecondary">
          {t('home.checklist.minutesLeft', { count: minuteCount })}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
  },
});
