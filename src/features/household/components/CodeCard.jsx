import Clock from 'lucide-react-native/icons/clock';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { size, spacing } from '../../../constants/theme';
import { getLocalDate } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlanName } from '../../../store/selectors/settings';
import CodeTiles from './CodeTiles';
import CopyButton from './CopyButton';

/**
 * Shows `invite` (`{ code, expiresAt }`) with its expiry, or a skeleton while it is `null`. `children` are
 * further buttons beside Copy.
 */
export default function CodeCard({ invite, isExpired = false, onCopy, children }) {
  const { t } = useTranslation();
  const { formatRelativeDays } = useFormat();
  const planName = usePlan(selectPlanName);
  const statusColor = isExpired ? 'warning' : 'textSecondary';

  function describeStatus() {
    if (!invite) return t('household.code.creating');
    if (isExpired) return t('household.code.expired');
    const expiryDate = getLocalDate(invite.expiresAt);
    return t('household.code.expires', { relativeDay: formatRelativeDays(expiryDate) });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="footnote" color="textSecondary" align="center">
        <Trans
          i18nKey="household.code.caption"
          components={{ planName: <AppText variant="footnoteStrong">{planName}</AppText> }}
        />
      </AppText>
      <CodeTiles code={invite?.code} color={isExpired ? 'textSecondary' : 'textPrimary'} />
      <View style={styles.status}>
        <Icon icon={Clock} color={statusColor} size={size.iconSmall} />
        <AppText variant="footnote" color={statusColor} style={styles.statusText}>
          {describeStatus()}
        </AppText>
      </View>
      {!isExpired && (
        <ButtonRow>
          <CopyButton text={invite?.code} label={t('common.actions.copy')} onCopy={onCopy} />
          {children}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
