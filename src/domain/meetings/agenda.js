// An agenda item is `{ id, type, name, amount, date, source }`. `source` is the obligation or the paycheck,
// debt or agreement summary that raised it. `name`, `amount` and `date` are `null` where they do not apply.

import { indexById } from '../arrays';

function createObligationItem(type, obligation, amount) {
  return {
    id: obligation.id,
    type,
    name: obligation.name,
    amount,
    date: obligation.dueDate,
    source: obligation,
  };
}

function createPaycheckItem(paycheck) {
  const { id, leftToAssign, date } = paycheck;
  return { id, type: 'unbalanced', name: null, amount: leftToAssign, date, source: paycheck };
}

function createBalanceItem(debt) {
  const { id, name, asOfDate } = debt;
  return { id: `balance-${id}`, type: 'staleBalance', name, amount: null, date: asOfDate, source: debt };
}

function createAgreementItem(summary) {
  return {
    id: `agreement-${summary.id}`,
    type: summary.isStale ? 'staleAgreement' : 'missingAgreement',
    name: summary.debt.name,
    amount: null,
    date: summary.agreement?.reviewBy ?? null,
    source: summary,
  };
}

/** Returns the items of a meeting's first three steps, as `{ funding, payments, agreements }`. */
export function buildAgenda({
  unfundedObligations,
  unbalancedPaychecks,
  pastDueObligations,
  debts,
  staleAgreements,
}) {
  const pastDueMinimums = pastDueObligations.filter(({ targetType }) => targetType === 'debt');
  return {
    funding: [
      ...unfundedObligations.map((obligation) =>
        createObligationItem('unfunded', obligation, obligation.unfundedAmount),
      ),
      ...unbalancedPaychecks.map(createPaycheckItem),
    ],
    payments: [
      ...pastDueMinimums.map((obligation) =>
        createObligationItem('pastDue', obligation, obligation.unpaidAmount),
      ),
      ...debts.filter((debt) => debt.isStale).map(createBalanceItem),
    ],
    agreements: staleAgreements.map(createAgreementItem),
  };
}

/**
 * Lists each item of `agenda` once. An obligation that is in two steps is listed as 'unfunded' if a plan left it
 * short, and otherwise as 'pastDue', since it may only need confirming.
 */
export function listAgendaItems({ funding, payments, agreements }) {
  const paymentsWithoutShortfall = payments.filter(({ source }) => !source.shortfall);
  return [...indexById([...funding, ...paymentsWithoutShortfall, ...agreements]).values()];
}
