// `resolveQuestions` documents the shape of a question. Show its wording with `useQuestionText`.

import { createSelector } from 'reselect';

import { resolveQuestions } from '../../domain/questions/questionStatus';
import { selectUserId } from './members';

/** The ids of the revealed questions that the user has opened, or `undefined` before the first. */
export function selectReadQuestionIds(state) {
  return state.records.profiles.find((profile) => profile.id === state.userId)?.readQuestionIds;
}

/** The user's questions in every status, newest first. */
export const selectQuestions = createSelector(
  [
    (state) => state.records.questions,
    selectUserId,
    (state) => state.household?.memberIds,
    selectReadQuestionIds,
  ],
  (questions, userId, memberIds = [], readQuestionIds = []) =>
    resolveQuestions(questions, { userId, memberIds, readQuestionIds }),
);

export const selectQuestionsAwaitingUser = createSelector([selectQuestions], (questions) =>
  questions.filter((question) => question.status === 'yourTurn'),
);

export const selectUnreadQuestions = createSelector([selectQuestions], (questions) =>
  questions.filter((question) => question.isUnread),
);

export function selectQuestion(state, questionId) {
  return selectQuestions(state).find((question) => question.id === questionId) ?? null;
}

/** A `Set` of the `promptId` of each question that was not withdrawn. */
export const selectAskedPromptIds = createSelector(
  [selectQuestions],
  (questions) => new Set(questions.filter(({ withdrawn }) => !withdrawn).map(({ promptId }) => promptId)),
);
