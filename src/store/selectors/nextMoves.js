// `buildCreateNextMoveChanges` documents the fields of a next move.

import { createSelector } from 'reselect';

import { listNextMoves } from '../../domain/meetings/nextMoves';

export const selectNextMoves = createSelector([(state) => state.records.nextMoves], listNextMoves);

export const selectOpenNextMoves = createSelector([selectNextMoves], (nextMoves) =>
  nextMoves.filter((nextMove) => !nextMove.completion),
);

/** The next moves to show in a list. One completed today stays, so that a mistaken tap can be reverted. */
export const selectCurrentNextMoves = createSelector(
  [selectNextMoves, (state) => state.today],
  (nextMoves, today) => nextMoves.filter(({ completion }) => !completion || completion.date >= today),
);

export function selectNextMove(state, nextMoveId) {
  return selectNextMoves(state).find(({ id }) => id === nextMoveId) ?? null;
}
