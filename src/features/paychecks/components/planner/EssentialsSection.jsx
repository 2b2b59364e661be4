import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import Banner from '../../../../components/feedback/Banner';
import Section from '../../../../components/layout/Section';
import { spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner } from '../../hooks/usePlanner';
import EssentialRow from './EssentialRow';
import LinesTotal from './LinesTotal';

export default function EssentialsSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { protectedLines, essentialsTotal, nextPayday } = usePlanner().plan;

  if (protectedLines.length === 0) {
    const message = nextPayday
      ? t('paychecks.essentials.noneBefore', { date: formatDate(nextPayday) })
      : t('paychecks.essentials.none');
    return <Banner tone="neutral" icon={ShieldCheck} message={message} />;
  }

  const carriedLines = protectedLines.filter((line) => line.isCarried);
  const newLines = protectedLines.filter((line) => !line.isCarried);

  return (
    <Section
      title={t('paychecks.essentials.title')}
      badge={<Badge icon={ShieldCheck} label={t('paychecks.essentials.protected')} />}
      trailing={<LinesTotal lines={protectedLines} minAmount={essentialsTotal} />}
    >
      <Card style={styles.card}>
        {[...carriedLines, ...newLines].map((line) => (
          <EssentialRow key={line.key} line={line} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
