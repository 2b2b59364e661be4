import { buildSaveMeetingChanges } from '../../src/domain/meetings/meetings';
import {
  buildCompletionChanges,
  buildCreateNextMoveChanges,
  getDefaultDueDate,
} from '../../src/domain/meetings/nextMoves';

/** Adds a next move through the plan `builder` and returns its id. It defaults to the user's, due in a week. */
export function addNextMove(builder, values) {
  const { userId, today } = builder.state;
  const defaults = { text: 'Call the bank', assigneeId: userId, dueDate: getDefaultDueDate(today) };
  return builder.applyChanges(buildCreateNextMoveChanges({ ...defaults, ...values }, builder.changeOptions));
}

export function completeNextMove(builder, nextMoveId) {
  const { userId, today, currentTime } = builder.state;
  builder.applyChanges(
    buildCompletionChanges(nextMoveId, { memberId: userId, date: today, time: currentTime }),
  );
}

/** Adds a finished meeting through the plan `builder` and returns its id. */
export function addMeeting(builder, values) {
  const { userId, currentTime } = builder.state;
  const defaults = { items: [], nextMoveIds: [], heldAt: currentTime, savedBy: userId, wasHeldOnPro: false };
  return builder.applyChanges(
    buildSaveMeetingChanges(null, { ...defaults, ...values }, builder.changeOptions),
  );
}
