import { useTranslation } from 'react-i18next';

import { getEntryNounKey } from '../paymentWording';
import SettledRow from './SettledRow';

/** A row for each of `entries`, which are payments and skips of `commitment`. */
export default function EntryRows({ commitment, entries = commitment.entries, onOpen }) {
  const { t } = useTranslation();

  return entries.map((entry) => (
    <SettledRow
      key={entry.id}
      entries={[entry]}
      title={t(getEntryNounKey(entry, commitment.target))}
      status={entry.kind === 'skip' ? 'skipped' : 'confirmed'}
      amount={entry.amount}
      isPending={entry.isPending}
      hasConflict={commitment.conflicts.some((conflict) => conflict.counted.id === entry.id)}
      onPress={() => onOpen(entry.id)}
    />
  ));
}
