import { compareStrings } from '../arrays';
import { addDays } from '../dates';
import { buildFieldChanges, pickChangedFields } from '../recordChanges';

const DEFAULT_DUE_DAY_COUNT = 7;

export function getDefaultDueDate(today) {
  return addDays(today, DEFAULT_DUE_DAY_COUNT);
}

/**
 * A next move has `text`, `assigneeId` (the uid of its owner), `dueDate`, `deleted` and `completion`, which
 * is `null` or `{ memberId, date, time }` with `time` in ms. `topicId` is the id of the agenda item or
 * suggestion that it follows up, or `null`.
 */
export function buildCreateNextMoveChanges({ text, assigneeId, dueDate, topicId = null }, { createId }) {
  const fields = { text, assigneeId, dueDate, topicId, completion: null, deleted: false };
  return buildFieldChanges('nextMoves', createId(), fields);
}

/** Writes only the `values` that differ from `nextMove`, so a concurrent edit of another field survives. */
export function buildEditNextMoveChanges(nextMove, values) {
  return buildFieldChanges('nextMoves', nextMove.id, pickChangedFields(nextMove, values));
}

/** A `completion` of `null` reopens the next move. */
export function buildCompletionChanges(nextMoveId, completion) {
  return buildFieldChanges('nextMoves', nextMoveId, { completion });
}

export function buildDeleteNextMoveChanges(nextMoveId) {
  return buildFieldChanges('nextMoves', nextMoveId, { deleted: true });
}

/** Lists the records that are not deleted, by due date. */
export function listNextMoves(records) {
  return records
    .filter((nextMove) => !nextMove.deleted)
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate));
}
