import Amount from '../../../components/amounts/Amount';
import LedgerRow from '../../../components/ledger/LedgerRow';
import StatusIcon from '../../../components/ledger/StatusIcon';
import StatusLabel from '../../../components/ledger/StatusLabel';
import EntryCaption from './EntryCaption';

/** Confirmed or skipped money. `entry` is the payment or skip that settled it; an `amount` of 0 is omitted. */
export default function SettledRow({ entry, status, amount, ...rowProps }) {
  return (
    <LedgerRow
      leading={<StatusIcon status={status} />}
      subtitle={<EntryCaption entry={entry} />}
      trailing={
        <>
          {amount > 0 && (
            <Amount amount={amount} color={status === 'skipped' ? 'textSecondary' : 'success'} />
          )}
          <StatusLabel status={status} />
        </>
      }
      {...rowProps}
    />
  );
}
