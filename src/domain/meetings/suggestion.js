import { getMonth } from '../dates';
import { getAprInForce } from '../interest';
import { rankDebts } from '../payoff/simulation';

const NEXT_MEETING_TOPIC = { id: 'nextMeeting', type: 'nextMeeting' };

function createDebtTopic(type, debt) {
  return { id: `${type}-${debt.id}`, type, name: debt.name };
}

/**
 * Returns the first topic that no open next move follows up, or `null`: an agenda item, a card's APR, an extra
 * payment to the first debt under `strategy`, or the next meeting. A topic has at least `id` and `type`.
 */
export function suggestTopic({ agendaItems, debts, strategy, nextMoves, today }) {
  const month = getMonth(today);
  const hasNextMove = (topic) => nextMoves.some(({ topicId }) => topicId === topic.id);
  const hasOpenNextMove = (topic) =>
    nextMoves.some(({ topicId, completion }) => topicId === topic.id && !completion);

  const aprTopics = rankDebts(debts, 'avalanche', month)
    .filter((debt) => debt.type === 'card' && getAprInForce(debt, month) > 0)
    .map((debt) => createDebtTopic('lowerApr', debt))
    .filter((topic) => !hasNextMove(topic));
  const extraTopics = rankDebts(debts, strategy, month)
    .slice(0, 1)
    .map((debt) => createDebtTopic('extraPayment', debt));

  const topics = [...agendaItems, ...aprTopics, ...extraTopics, NEXT_MEETING_TOPIC];
  return topics.find((topic) => !hasOpenNextMove(topic)) ?? null;
}
