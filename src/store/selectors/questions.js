// `resolveQuestions` documents the shape of a question. Show its wording with `useQuestionText`.

import { createSelector } from 'reselect';

import { resolveQuestions } from '../../domain/questions/questionStatus';
import { selectUserId } from './members';

/** The user's questions in every status, newest first. */
export const selectQuestions = createSelector(
  [(state) => state.records.questions, selectUserId, (state) => state.household?.memberIds],
  (questions, userId, memberIds = []) => resolveQuestions(questions, { userId, memberIds }),
);

export const selectQuestionsAwaitingUser = createSelector([selectQuestions], (questions) =>
  questions.filter((question) => question.status === 'yourTurn'),
);

export function selectQuestion(state, questionId) {
  return selectQuestions(state).find((question) => question.id === questionId) ?? null;
}

/** A `Set` of the `promptId` of each question that was not withdrawn. */
export const selectAskedPromptIds = createSelector(
  [selectQuestions],
  (questions) => new Set(questions.filter(({ withdrawn }) => !withdrawn).map(({ promptId }) => promptId)),
);
