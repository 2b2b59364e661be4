import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import CopyButton from './CopyButton';

// Points of window width for each column, at the default text size. This includes a share of the margins.
const WINDOW_WIDTH_PER_COLUMN = 76;

/** Shows `recoveryKey` as a grid of its groups, which screen readers spell out, above a copy button. */
export default function RecoveryKeyCard({ recoveryKey, onCopy }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.round(width / (WINDOW_WIDTH_PER_COLUMN * fontScale));
  const columnStyle = { minWidth: `${Math.floor(100 / columnCount)}%` };

  return (
    <Card style={styles.card}>
      <View style={[styles.groups, { backgroundColor: colors.background }]}>
        {recoveryKey.split('-').map((group, index) => (
          <AppText
            key={index}
            aria-label={[...group].join(' ')}
            variant="footnoteStrong"
            align="center"
            style={[styles.group, columnStyle]}
          >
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
  group: { paddingHorizontal: spacing.xxs, fontVariant: ['tabular-nums'] },
});
