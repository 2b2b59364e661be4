import { buildFieldChanges } from '../recordChanges';
import { getAnsweredAtField } from './questionStatus';

/**
 * Asks the two `memberIds` a question. `promptId` names a built-in prompt, which each member reads in their
 * own language; `text` is the asker's wording. `answerKey` is the base64 key that encrypts its answers.
 */
export function buildQuestionChanges({ promptId = null, text, memberIds, answerKey }, { createId }) {
  const fields = { promptId, text, memberIds, answerKey, withdrawn: false };
  return buildFieldChanges('questions', createId(), fields);
}

/** Writes the answer of `userId`, and marks the question as answered at `answeredAt` (ms) in one transaction. */
export function buildAnswerChanges(question, { userId, ciphertext, answeredAt }) {
  const recipientId = question.memberIds.find((memberId) => memberId !== userId);
  return [
    { collection: 'answers', recordId: question.id, recipientId, fields: { ciphertext } },
    ...buildFieldChanges('questions', question.id, { [getAnsweredAtField(userId)]: answeredAt }),
  ];
}

export function buildWithdrawQuestionChanges(questionId) {
  return buildFieldChanges('questions', questionId, { withdrawn: true });
}

/** Records that `userId` has read a reveal. It goes in their profile, which is writable without Pro. */
export function buildMarkReadChanges(questionId, { userId, readQuestionIds = [] }) {
  return buildFieldChanges('profiles', userId, { readQuestionIds: [...readQuestionIds, questionId] });
}
