import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Badge from '../Badge';
import NotSyncedBadge from '../feedback/NotSyncedBadge';
import ListRow from '../lists/ListRow';
import TextSlot from '../TextSlot';

/** The width in points of a `LedgerRow`'s `leading` element. */
export const LEDGER_ICON_SIZE = 26;

/**
 * The `ListRow` of a commitment, an obligation or a payment, with its sync and conflict badges. `children`
 * go below the row and outside its touch target, so they may be buttons.
 */
export default function LedgerRow({
  subtitle,
  subtitleColor = 'textSecondary',
  isPending = false,
  hasConflict = false,
  children,
  ...rowProps
}) {
  const { t } = useTranslation();

  const details = (
    <>
      <TextSlot variant="footnote" color={subtitleColor}>
        {subtitle}
      </TextSlot>
      {(isPending || hasConflict) && (
        <View style={styles.badges}>
          {hasConflict && <Badge tone="warning" icon={TriangleAlert} label={t('ledger.conflict.badge')} />}
          {isPending && <NotSyncedBadge />}
        </View>
      )}
    </>
  );

  return (
    <View>
      <ListRow subtitle={details} style={children && styles.rowAboveActions} {...rowProps} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  rowAboveActions: { minHeight: 68 },
  actions: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingLeft: spacing.cardPadding + LEDGER_ICON_SIZE + spacing.md,
    paddingRight: spacing.cardPadding,
  },
});
