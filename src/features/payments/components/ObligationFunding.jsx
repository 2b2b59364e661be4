import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Field from '../../../components/form/Field';
import LedgerRow from '../../../components/ledger/LedgerRow';
import StatusIcon from '../../../components/ledger/StatusIcon';
import RowGroup from '../../../components/lists/RowGroup';
import MemberDot from '../../../components/members/MemberDot';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlanIndex } from '../../../store/selectors/ledger';
import EntryRows from './EntryRows';

function FundingRow({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { paycheckId } = line;
  const { earnerId, date } = usePlan(selectPlanIndex).paychecksById.get(paycheckId);

  return (
    <LedgerRow
      leading={<StatusIcon status="assigned" />}
      title={t('ledger.paycheck', { date: formatDate(date) })}
      subtitle={<MemberDot memberId={earnerId} label={getMemberName(earnerId)} />}
      trailing={
        <>
          <Amount amount={line.openAmount} />
          <AppText variant="caption" color="primaryText">
            {line.kind === 'setAside' ? t('ledger.funding.setAside') : t('common.statuses.assigned')}
          </AppText>
        </>
      }
      isPending={line.isPending}
      onPress={() => navigation.replace('PaydayPromise', { paycheckId })}
    />
  );
}

/** The open paycheck lines that fund `obligation`, followed by its payments and skips. */
export default function ObligationFunding({ obligation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLines = obligation.lines.filter((line) => line.isOpen);

  if (openLines.length === 0 && obligation.entries.length === 0) {
    return (
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {obligation.unpaidAmount > 0
          ? t('payments.obligation.notFunded')
          : t('payments.obligation.nothingToFund')}
      </AppText>
    );
  }

  return (
    <Field label={t('payments.obligation.funding')} style={styles.field}>
      <RowGroup variant="plain">
        {openLines.map((line) => (
          <FundingRow key={line.id} line={line} />
        ))}
        <EntryRows
          commitment={obligation}
          onOpen={(paymentId) => navigation.replace('PaymentDetail', { paymentId })}
        />
      </RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
});
