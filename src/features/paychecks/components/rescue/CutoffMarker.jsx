import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../../components/Badge';
import { radius, spacing } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/useTheme';

export default function CutoffMarker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: colors.warningOutline }]} />;

  return (
    <View style={styles.marker}>
      {rule}
      <Badge tone="warning" label={t('paychecks.rescue.cutoff')} style={styles.badge} />
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  rule: { flexGrow: 1, height: 2, borderRadius: radius.full },
  badge: { flexShrink: 1 },
});
