import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import SkeletonRows from '../../../components/feedback/SkeletonRows';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/layout/Screen';
import Logo from '../../../components/Logo';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';

function selectProgressFraction({ syncState: { progress } }) {
  return progress?.totalCount ? progress.completedCount / progress.totalCount : 0;
}

export default function FirstSyncScreen() {
  const { t } = useTranslation();
  const progress = usePlan(selectProgressFraction);
  const loadErrorCode = useSession((state) => state.loadErrorCode);
  const retryLoad = useSession((state) => state.retryLoad);
  const signOut = useSession((state) => state.signOut);
  const errorMessage = useErrorMessage(loadErrorCode && { code: loadErrorCode });

  if (loadErrorCode) {
    return (
      <Screen>
        <EmptyState
          illustration="offline"
          title={t('sync.firstSync.errorTitle')}
          message={errorMessage}
          action={{ label: t('common.actions.retry'), onPress: () => retryLoad() }}
        >
          <Button variant="text" label={t('sync.firstSync.signOut')} onPress={() => signOut()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen contentStyle={styles.content}>
      <HeroCard style={styles.hero}>
        <Logo />
        <AppText role="heading" variant="title" color="onHero">
          {t('sync.firstSync.title')}
        </AppText>
        <ProgressBar variant="onHero" progress={progress} label={t('sync.firstSync.title')} />
        <AppText variant="footnote" color="onHeroSecondary">
          {t('sync.firstSync.message')}
        </AppText>
      </HeroCard>
      <SkeletonRows rowCount={5} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxxl },
  hero: { gap: spacing.md },
});
