import Amount from '../../../components/amounts/Amount';
import LedgerRow from '../../../components/ledger/LedgerRow';
import StatusIcon from '../../../components/ledger/StatusIcon';
import StatusLabel from '../../../components/ledger/StatusLabel';
import EntryCaption from './EntryCaption';

/** Confirmed or skipped money. Each of `entries`, payments or skips, gets a caption. An `amount` of 0 is omitted. */
export default function SettledRow({ entries, status, amount, ...rowProps }) {
  return (
    <LedgerRow
      leading={<StatusIcon status={status} />}
      subtitle={entries.map((entry) => (
        <EntryCaption key={entry.id} entry={entry} />
      ))}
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
