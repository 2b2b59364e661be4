import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import SkeletonRows from '../../../components/feedback/SkeletonRows';
import HeadlineCard from '../../../components/HeadlineCard';
import Screen from '../../../components/layout/Screen';
import Logo from '../../../components/Logo';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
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
  const retryLoad = useAsyncAction(useSession((state) => state.retryLoad));
  const signOut = useAsyncAction(useSession((state) => state.signOut));
  const errorMessage = useErrorMessage(loadErrorCode && { code: loadErrorCode });
  useAnnouncement(errorMessage);

  if (loadErrorCode) {
    return (
      <Screen>
        <EmptyState
          illustration={loadErrorCode === 'unreachable' ? 'offline' : 'error'}
          title={t('sync.firstSync.errorTitle')}
          message={errorMessage}
          action={{
            label: t('common.actions.retry'),
            isLoading: retryLoad.isRunning,
            onPress: retryLoad.run,
          }}
        >
          <Button
            variant="text"
            label={t('sync.firstSync.signOut')}
            isLoading={signOut.isRunning}
            onPress={signOut.run}
          />
        </EmptyState>
        <ErrorBanner error={signOut.error} />
      </Screen>
    );
  }

  return (
    <Screen contentStyle={styles.content}>
      <HeadlineCard
        caption={
          <View style={styles.logo}>
            <Logo />
          </View>
        }
        title={t('sync.firstSync.title')}
        message={t('sync.firstSync.message')}
      >
        <View style={styles.progress}>
          <ProgressBar variant="onHero" progress={progress} label={t('sync.firstSync.title')} />
        </View>
      </HeadlineCard>
      <SkeletonRows rowCount={5} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxxl },
  logo: { marginBottom: spacing.md },
  progress: { marginTop: spacing.md },
});
