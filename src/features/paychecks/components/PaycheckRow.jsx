import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import ChipRow from '../../../components/ChipRow';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import ListRow from '../../../components/lists/ListRow';
import Avatar from '../../../components/members/Avatar';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPaycheckOverride, selectPaycheckSummary } from '../../../store/selectors/paychecks';

const STATUSES = {
  draft: { labelKey: 'paychecks.history.draft', color: 'primaryText', routeName: 'PaycheckPlanner' },
  planned: { labelKey: 'paychecks.history.open', color: 'primaryText', routeName: 'PaydayPromise' },
  closed: { labelKey: 'paychecks.history.closed', color: 'textSecondary', routeName: 'PaydayPromise' },
};

function listWarnings({ status, leftToAssign, shortfall, duplicatePaycheckId }, { t, formatAmount }) {
  const isUnbalanced = status !== 'draft' && leftToAssign > 0;
  return [
    isUnbalanced && t('paychecks.leftToAssign', { amount: formatAmount(leftToAssign) }),
    shortfall > 0 && t('paychecks.history.short', { amount: formatAmount(shortfall) }),
    duplicatePaycheckId && t('paychecks.possibleDuplicate'),
  ].filter(Boolean);
}

/** A paycheck in the history. A draft opens the planner, and any other its Payday Promise. */
export default function PaycheckRow({ paycheckId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const paycheck = usePlan((state) => selectPaycheckSummary(state, paycheckId));
  const override = usePlan((state) => selectPaycheckOverride(state, paycheckId));
  if (!paycheck) return null;

  const { labelKey, color, routeName } = STATUSES[paycheck.status];
  const name = getMemberName(paycheck.earnerId);
  const isRescue = paycheck.isRescue && paycheck.status !== 'draft';
  const isReordered = isRescue && override !== null;
  const warnings = listWarnings(paycheck, { t, formatAmount });
  const hasBadges = warnings.length > 0 || isReordered || paycheck.isPending;

  return (
    <ListRow
      leading={<Avatar memberId={paycheck.earnerId} />}
      title={formatDate(paycheck.date, 'weekday')}
      subtitle={isRescue ? t('paychecks.history.rescueSubtitle', { name }) : name}
      trailing={
        <>
          <Amount amount={paycheck.amount} />
          <AppText variant="caption" color={color} align="right">
            {t(labelKey, { amount: formatAmount(paycheck.openAmount) })}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate(routeName, { paycheckId })}
    >
      {hasBadges && (
        <ChipRow>
          {warnings.map((warning) => (
            <Badge key={warning} tone="warning" label={warning} />
          ))}
          {isReordered && (
            <Badge label={t('paychecks.history.reordered', { name: getMemberName(override.createdBy) })} />
          )}
          {paycheck.isPending && <NotSyncedBadge />}
        </ChipRow>
      )}
    </ListRow>
  );
}
