import Download from 'lucide-react-native/icons/download';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import SyncNotice from '../../../components/feedback/SyncNotice';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { useProAccess } from '../../../hooks/useProAccess';
import TableRow from '../components/TableRow';
import { useCsvExport } from '../hooks/useCsvExport';
import { TABLES } from '../tables';

/** The route param `isFree` waives Pro for someone who is about to leave the plan. */
export default function CsvExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isPro } = useProAccess();
  const { exportTables, isExporting, progress, error } = useCsvExport();
  const header = <ScreenHeader title={t('csvExport.title')} />;

  if (!isPro && !route.params?.isFree) {
    const openPaywall = () => navigation.navigate('Paywall', { feature: 'csvExport' });
    return (
      <Screen header={header}>
        <EmptyState
          illustration="lock"
          title={t('csvExport.locked.title')}
          message={t('csvExport.locked.message')}
          action={{ label: t('csvExport.locked.action'), onPress: openPaywall }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      {isExporting && (
        <>
          <AppText variant="footnote" color="textSecondary" align="center">
            {t('csvExport.preparing')}
          </AppText>
          <ProgressBar variant="primary" progress={progress} label={t('csvExport.preparing')} />
        </>
      )}
      <Button
        icon={Download}
        label={t('csvExport.exportAll')}
        isLoading={isExporting}
        onPress={() => exportTables(TABLES)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SyncNotice />
      <HeroCard style={styles.hero}>
        {!isPro && <Badge tone="onHero" label={t('csvExport.free')} style={styles.badge} />}
        <AppText role="heading" variant="heading" color="onHero">
          {t('csvExport.heading')}
        </AppText>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t('csvExport.message')}
        </AppText>
      </HeroCard>
      <Banner tone="neutral" icon={LockKeyholeOpen} message={t('csvExport.privacy')} />
      <Section title={t('csvExport.tablesTitle')}>
        <RowGroup>
          {TABLES.map((table) => (
            <TableRow key={table.id} table={table} onExport={() => exportTables([table])} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  badge: { alignSelf: 'flex-start' },
});
