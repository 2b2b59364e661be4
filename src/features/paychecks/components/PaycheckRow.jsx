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

function describeStatus({ status, payableAmount, setAsideAmount }, { t, formatAmount }) {
  if (status === 'draft') return t('paychecks.history.draft');
  if (status === 'closed') return t('paychecks.history.closed');
  if (payableAmount === 0 && setAsideAmount > 0) {
    return t('paychecks.history.setAside', { amount: formatAmount(setAsideAmount) });
  }
  return t('paychecks.history.open', { amount: formatAmount(payableAmount) });
}

function listWarnings({ leftToAssign, shortfall, duplicatePaycheckId }, { t, formatAmount }) {
  return [
    leftToAssign > 0 && t('paychecks.leftToAssign', { amount: formatAmount(leftToAssign) }),
    shortfall > 0 && t('paychecks.short', { amount: formatAmount(shortfall) }),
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

  const routeName = paycheck.status === 'draft' ? 'PaycheckPlanner' : 'PaydayPromise';
  const statusColor = paycheck.status === 'closed' ? 'textSecondary' : 'primaryText';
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
          <AppText variant="caption" color={statusColor} align="right">
            {describeStatus(paycheck, { t, formatAmount })}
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
