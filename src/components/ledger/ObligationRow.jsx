import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { useCommitmentText } from '../../hooks/useCommitmentText';
import { useFormat } from '../../hooks/useFormat';
import Amount from '../amounts/Amount';
import AppText from '../AppText';
import Icon from '../Icon';
import LedgerRow, { LEDGER_ICON_SIZE } from './LedgerRow';
import StatusIcon from './StatusIcon';

// `amountField` names the obligation's amount that the row shows.
const APPEARANCES = {
  short: { labelKey: 'ledger.funding.short', color: 'warning', amountField: 'shortfall' },
  unfunded: { labelKey: 'ledger.funding.unfunded', color: 'textSecondary', amountField: 'unfundedAmount' },
  partlyFunded: {
    labelKey: 'ledger.funding.partlyFunded',
    color: 'textSecondary',
    amountField: 'unfundedAmount',
  },
  funded: {
    labelKey: 'ledger.funding.funded',
    color: 'primaryText',
    amountField: 'unpaidAmount',
    status: 'assigned',
  },
  setAside: {
    labelKey: 'ledger.funding.setAside',
    color: 'primaryText',
    amountField: 'setAsideAmount',
    status: 'assigned',
  },
  paid: {
    labelKey: 'ledger.funding.paid',
    color: 'success',
    amountField: 'paidAmount',
    status: 'confirmed',
  },
  notDue: {
    labelKey: 'ledger.funding.notDue',
    color: 'textSecondary',
    amountField: 'originalAmount',
    status: 'skipped',
  },
};

function ObligationSubtitle({ obligation }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { describeDueDate, describeObligation } = useCommitmentText();
  const { isNotDue, isPastDue, isSetAside, unfundedAmount } = obligation;

  return (
    <>
      <AppText variant="footnote" color={isPastDue ? 'warning' : 'textSecondary'}>
        {isNotDue ? describeObligation(obligation) : describeDueDate(obligation)}
      </AppText>
      {isSetAside && unfundedAmount > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {t('ledger.rows.leftToFund', { amount: formatAmount(unfundedAmount) })}
        </AppText>
      )}
    </>
  );
}

/** An `obligation` and its funding, which opens the Obligation sheet. `children` go below the row. */
export default function ObligationRow({ obligation, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetId, dueMonth, shortfall, fundingStatus } = obligation;
  const { labelKey, color, amountField, status } = APPEARANCES[shortfall > 0 ? 'short' : fundingStatus];

  return (
    <LedgerRow
      leading={
        status ? (
          <StatusIcon status={status} />
        ) : (
          <Icon icon={CircleDashed} color={color} size={LEDGER_ICON_SIZE} />
        )
      }
      title={obligation.name}
      subtitle={<ObligationSubtitle obligation={obligation} />}
      trailing={
        <>
          <Amount amount={obligation[amountField]} />
          <AppText variant="caption" color={color}>
            {t(labelKey)}
          </AppText>
        </>
      }
      isPending={obligation.isPending}
      hasConflict={obligation.conflicts.length > 0}
      onPress={() => navigation.navigate('Obligation', { targetId, dueMonth })}
    >
      {children}
    </LedgerRow>
  );
}
