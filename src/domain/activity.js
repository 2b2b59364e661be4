// An event is `{ subject, action, time, memberId, record }`: `memberId` did `action` to `record`, which
// is of the kind `subject`, at `time` (ms). An editable record keeps only its creation and its latest edit.

import { startOfDay } from 'date-fns/startOfDay';

import { indexById } from './arrays';
import { getLocalDate } from './localTime';

function createEvent(subject, action, record, time = record.createdAt, memberId = record.createdBy) {
  return { subject, action, time, memberId, record };
}

function createEditEvent(subject, action, record) {
  return createEvent(subject, action, record, record.updatedAt, record.updatedBy);
}

function listTargetEvents(subject, target) {
  const events = target.isStarter ? [] : [createEvent(subject, 'added', target)];
  if (target.updatedAt === target.createdAt) return events;
  return [...events, createEditEvent(subject, target.archived ? 'archived' : 'edited', target)];
}

// The lender balance that is written with a new debt belongs to the debt's own event.
function listBalanceEvents(balanceUpdates, debts) {
  const debtsById = indexById(debts);
  return balanceUpdates
    .filter((update) => update.createdAt !== debtsById.get(update.debtId)?.createdAt)
    .map((update) => createEvent('balance', 'updated', update));
}

function listPaycheckEvents(paychecks) {
  return paychecks
    .filter((paycheck) => paycheck.status === 'planned')
    .map((paycheck) => createEditEvent('paycheck', paycheck.deleted ? 'deleted' : 'planned', paycheck));
}

function listAgreementEvents(agreement) {
  const { response } = agreement;
  const proposalEvent = createEvent('agreement', 'proposed', agreement);
  if (!response) return [proposalEvent];
  return [
    proposalEvent,
    createEvent('agreement', response.decision, agreement, response.createdAt, response.createdBy),
  ];
}

function listQuestionEvents(question) {
  const answerEvents = question.answers.map(({ answeredAt, memberId }) =>
    createEvent('question', 'answered', question, answeredAt, memberId),
  );
  return [createEvent('question', 'asked', question), ...answerEvents];
}

function listNextMoveEvents(nextMove) {
  const { completion } = nextMove;
  const creationEvent = createEvent('nextMove', 'added', nextMove);
  if (!completion) return [creationEvent];
  return [
    creationEvent,
    createEvent('nextMove', 'completed', nextMove, completion.time, completion.memberId),
  ];
}

/**
 * Lists every event, newest first. In `sources`, `agreements` and `questions` are resolved, `meetings` are
 * finished and `nextMoves` are not deleted; the rest are whole collections.
 */
export function listActivityEvents(sources) {
  const events = [
    ...sources.debts.flatMap((debt) => listTargetEvents('debt', debt)),
    ...sources.buckets.flatMap((bucket) => listTargetEvents('bucket', bucket)),
    ...listBalanceEvents(sources.balanceUpdates, sources.debts),
    ...sources.rescueOverrides.map((override) => createEvent('rescue', 'reordered', override)),
    ...listPaycheckEvents(sources.paychecks),
    ...sources.confirmations.map((confirmation) =>
      createEvent('confirmation', confirmation.kind, confirmation),
    ),
    ...sources.obligationAdjustments.map((adjustment) =>
      createEditEvent('obligation', adjustment.isNotDue ? 'canceled' : 'corrected', adjustment),
    ),
    ...sources.agreements.flatMap(listAgreementEvents),
    ...sources.questions.filter(({ status }) => status !== 'withdrawn').flatMap(listQuestionEvents),
    ...sources.nextMoves.flatMap(listNextMoveEvents),
    ...sources.meetings.map((meeting) =>
      createEvent('meeting', 'saved', meeting, meeting.heldAt, meeting.savedBy),
    ),
  ];
  return events.sort((left, right) => left.time - right.time).reverse();
}

export function getEventKey({ subject, action, record, memberId }) {
  return `${subject}-${action}-${record.id}-${memberId}`;
}

/** Returns the amount that `event` is about, in minor units, or `null`. */
export function getEventAmount({ subject, record }) {
  if (subject === 'balance') return record.balance;
  if (subject === 'paycheck') return record.amount;
  return subject === 'confirmation' && record.amount > 0 ? record.amount : null;
}

/** Groups `events`, which are newest first, by date in the device's time zone, as `[{ date, events }]`. */
export function groupEventsByDay(events) {
  const days = [];
  let dayStartTime = Infinity;
  let dayEvents;

  // Date formatting is the costly part, so it runs once per day instead of once per event.
  for (const event of events) {
    if (event.time < dayStartTime) {
      dayStartTime = startOfDay(event.time).getTime();
      dayEvents = [];
      days.push({ date: getLocalDate(event.time), events: dayEvents });
    }
    dayEvents.push(event);
  }
  return days;
}
