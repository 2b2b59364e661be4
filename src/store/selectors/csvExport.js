import { createStructuredSelector } from 'reselect';

import { selectBalanceUpdates } from './debts';
import { selectLedger } from './ledger';

/** What the tables of a CSV export are built from. */
export const selectExportSources = createStructuredSelector({
  ledger: selectLedger,
  balanceUpdates: selectBalanceUpdates,
});
