import { addAnswer, addQuestion } from '../../../dev/seed/together';
import { createTestPlan } from '../../../test/support/testPlan';
import { buildMarkReadChanges, buildWithdrawQuestionChanges } from '../../domain/questions/questionChanges';
import { selectAwaitingUserCount } from './activity';
import { selectQuestion, selectQuestions } from './questions';

function buildAnsweredQuestion(answererIds) {
  const builder = createTestPlan();
  addQuestion(builder, { id: 'question' });
  for (const userId of answererIds) addAnswer(builder, 'question', { userId });
  return builder;
}

const getStatus = (builder) => selectQuestion(builder.state, 'question').status;

test.each([
  [[], 'yourTurn'],
  [['sam'], 'yourTurn'],
  [['alex'], 'waiting'],
  [['alex', 'sam'], 'revealed'],
])('a question answered by %j is %s for alex', (answererIds, expectedStatus) => {
  expect(getStatus(buildAnsweredQuestion(answererIds))).toBe(expectedStatus);
});

test.each([
  [['sam'], 'withdrawn'],
  [['alex', 'sam'], 'revealed'],
])('a question answered by %j is %s after a withdrawal', (answererIds, expectedStatus) => {
  const builder = buildAnsweredQuestion(answererIds);

  builder.applyChanges(buildWithdrawQuestionChanges('question'));

  expect(getStatus(builder)).toBe(expectedStatus);
});

test.each([
  [['sam'], 'ended'],
  [['alex', 'sam'], 'revealed'],
])('a question answered by %j is %s after sam leaves', (answererIds, expectedStatus) => {
  const builder = buildAnsweredQuestion(answererIds);

  builder.setState({ household: { memberIds: ['alex'] } });

  expect(getStatus(builder)).toBe(expectedStatus);
});

test('hides earlier questions from a later partner', () => {
  const builder = buildAnsweredQuestion(['alex', 'sam']);

  builder.setState({ userId: 'robin', household: { memberIds: ['alex', 'robin'] } });

  expect(selectQuestions(builder.state)).toEqual([]);
});

describe('a reveal', () => {
  test('awaits the user until it is read', () => {
    const builder = buildAnsweredQuestion(['alex', 'sam']);
    expect(selectAwaitingUserCount(builder.state)).toBe(1);

    builder.applyChanges(buildMarkReadChanges('question', { userId: 'alex' }));

    expect(selectAwaitingUserCount(builder.state)).toBe(0);
  });

  test('stays unread when only the partner has read it', () => {
    const builder = buildAnsweredQuestion(['alex', 'sam']);

    builder.applyChanges(buildMarkReadChanges('question', { userId: 'sam' }), { userId: 'sam' });

    expect(selectQuestion(builder.state, 'question').isUnread).toBe(true);
  });
});
