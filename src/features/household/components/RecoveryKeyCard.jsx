import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import CopyButton from './CopyButton';

/** Shows `recoveryKey` as a grid of its groups, for copying by hand, above a copy button. */
export default function RecoveryKeyCard({ recoveryKey, onCopy }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View style={[styles.groups, { backgroundColor: colors.background }]}>
        {recoveryKey.split('-').map((group, index) => (
          <AppText key={index} variant="footnoteStrong" align="center" style={styles.group}>
            {group}
          </AppText>
        ))}
      </View>
      <CopyButton text={recoveryKey} label={t('household.recoveryKey.copy')} onCopy={onCopy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    borderRadius: radius.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  group: { minWidth: '20%', paddingHorizontal: spacing.xxs, fontVariant: ['tabular-nums'] },
});
