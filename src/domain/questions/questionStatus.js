/** Each member has their own field, so that two simultaneous answers merge instead of overwriting. */
export function getAnsweredAtField(memberId) {
  return `answeredAt:${memberId}`;
}

function getStatus(question, { hasUserAnswered, hasPartnerAnswered, isPartnerMember }) {
  // The server releases the partner's answer only once it has the user's, and a withdrawal cannot undo that.
  if (hasUserAnswered && hasPartnerAnswered) return question.isPending ? 'waiting' : 'revealed';
  if (question.withdrawn) return 'withdrawn';
  if (!isPartnerMember) return 'ended';
  return hasUserAnswered ? 'waiting' : 'yourTurn';
}

function resolveQuestion(question, { userId, memberIds, readQuestionIds }) {
  const partnerId = question.memberIds.find((memberId) => memberId !== userId);
  const answers = question.memberIds
    .map((memberId) => ({ memberId, answeredAt: question[getAnsweredAtField(memberId)] }))
    .filter((answer) => answer.answeredAt)
    .sort((left, right) => left.answeredAt - right.answeredAt);
  const hasUserAnswered = answers.some((answer) => answer.memberId === userId);
  const hasPartnerAnswered = answers.some((answer) => answer.memberId === partnerId);
  const isPartnerMember = memberIds.includes(partnerId);
  const status = getStatus(question, { hasUserAnswered, hasPartnerAnswered, isPartnerMember });
  const revealedAt = status === 'revealed' ? answers[1].answeredAt : null;
  const isUnread = status === 'revealed' && isPartnerMember && !readQuestionIds.includes(question.id);

  return {
    ...question,
    partnerId,
    answers,
    hasUserAnswered,
    hasPartnerAnswered,
    status,
    revealedAt,
    isUnread,
  };
}

/**
 * Returns the questions addressed to `userId`, newest first, each with:
 * - `status`: 'yourTurn', 'waiting', 'revealed', 'withdrawn' or 'ended' (the partner left before the reveal).
 * - `answers`: `{ memberId, answeredAt }` for each answer so far, oldest first. It never holds their text.
 * - `isUnread`: it is revealed, its other member is still in the plan, and `readQuestionIds` lacks it.
 * - `partnerId`, `hasUserAnswered`, `hasPartnerAnswered`, and `revealedAt` (ms, or `null`).
 */
export function resolveQuestions(questions, { userId, memberIds, readQuestionIds }) {
  return questions
    .filter((question) => question.memberIds.includes(userId))
    .map((question) => resolveQuestion(question, { userId, memberIds, readQuestionIds }))
    .reverse();
}

/** Either member can withdraw a resolved `question` until both have answered. */
export function canWithdrawQuestion(question) {
  return !question.withdrawn && question.answers.length < question.memberIds.length;
}
