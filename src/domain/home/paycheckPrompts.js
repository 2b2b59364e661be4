import { findPaycheckForPayday } from '../paydays';

function createPaydayPrompt({ earnerId, date, expectedAmount }) {
  return { id: `${earnerId}-${date}`, type: 'payday', earnerId, date, amount: expectedAmount };
}

function createPaycheckPrompt(type, { id, earnerId, date }, amount) {
  return { id, type, paycheckId: id, earnerId, date, amount };
}

/**
 * Lists the paychecks that need planning as `{ id, type, earnerId, date, amount, paycheckId? }`:
 * - 'payday': a due payday that has no draft. `amount` is the expected pay.
 * - 'draft': an unfinished plan, newest first.
 * - 'unbalanced': a saved plan. `amount` is left to assign.
 */
export function listPaycheckPrompts(duePaydays, drafts, unbalancedPaychecks) {
  return [
    ...duePaydays.filter((payday) => !findPaycheckForPayday(drafts, payday)).map(createPaydayPrompt),
    ...drafts.map((draft) => createPaycheckPrompt('draft', draft, draft.amount)).reverse(),
    ...unbalancedPaychecks.map((paycheck) =>
      createPaycheckPrompt('unbalanced', paycheck, paycheck.leftToAssign),
    ),
  ];
}
