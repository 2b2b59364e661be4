import { screen } from '@testing-library/react-native';

import { addAnswer, addQuestion } from '../../../../dev/seed/together';
import { chooseOption } from '../../../../test/support/formActions';
import { renderProPlan } from '../../../../test/support/renderProPlan';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { buildAnswerChanges, buildWithdrawQuestionChanges } from '../../../domain/questions/questionChanges';
import { ServiceError } from '../../../services/ServiceError';
import { encryptAnswer } from '../answerCrypto';

/** Opens a question with `answers`, which maps user ids to their text. */
function renderQuestion(answers, options) {
  function buildPlan(builder) {
    addQuestion(builder, { id: 'question', promptId: 'bestPurchase', text: 'Notre meilleure dépense ?' });
    for (const [userId, text] of Object.entries(answers)) addAnswer(builder, 'question', { userId, text });
  }
  return renderProPlan(buildPlan, {
    route: { name: 'Question', params: { questionId: 'question' } },
    ...options,
  });
}

function answerAsSam(app, text) {
  const { clock, crypto } = app.services;
  const [question] = app.getRecords('questions');
  const ciphertext = encryptAnswer(text, question.answerKey, crypto);
  return app.savePartnerChanges(
    buildAnswerChanges(question, { userId: 'sam', ciphertext, answeredAt: clock.now() }),
  );
}

test('lists a prompt in the language of the reader', async () => {
  await renderQuestion({}, { route: { name: 'Questions' } });

  expect(screen.getByText('What’s the best money we’ve ever spent together?')).toBeOnTheScreen();
});

test('opens a written question for answering', async () => {
  const app = await renderQuestion({}, { route: { name: 'QuestionComposer' } });

  await chooseOption(app, 'Write your own');
  await enterText(app, 'Your question', 'Should we sell the car?');
  await pressButton(app, 'Ask this question');

  expect(screen.getByRole('heading', { name: 'Should we sell the car?' })).toBeOnTheScreen();
});

test('rejects a blank answer', async () => {
  const app = await renderQuestion({});

  await enterText(app, 'Your answer', ' \n ');
  await pressButton(app, 'Save my answer');

  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
});

test('reveals an answer given offline only after it syncs', async () => {
  const app = await renderQuestion({ sam: 'The tent' });
  await app.goOffline();
  await enterText(app, 'Your answer', 'The bikes');
  await pressButton(app, 'Answer and reveal');
  expect(screen.getByText('Opens as soon as your answer syncs')).toBeOnTheScreen();

  await app.goOnline();

  expect(await screen.findByText('The tent')).toBeOnTheScreen();
});

test('loads revealed answers when the connection returns', async () => {
  const app = await renderQuestion({ alex: 'The bikes', sam: 'The tent' }, { route: null });
  await app.goOffline();
  await app.navigate('Question', { questionId: 'question' });
  expect(screen.getAllByText('Opens when you’re back online')).toHaveLength(2);

  await app.goOnline();

  expect(await screen.findByText('The tent')).toBeOnTheScreen();
});

test('loads revealed answers on a retry after a failure', async () => {
  const app = await renderQuestion({ alex: 'The bikes', sam: 'The tent' }, { route: null });
  jest
    .spyOn(app.services.database, 'getDocument')
    .mockRejectedValueOnce(new ServiceError('permissionDenied'));
  await app.navigate('Question', { questionId: 'question' });

  await pressButton(app, 'Try again');

  expect(await screen.findByText('The tent')).toBeOnTheScreen();
});

test('clears the badge on the Together tab once a reveal is read', async () => {
  const app = await renderQuestion({ alex: 'The bikes', sam: 'The tent' }, { route: { name: 'Together' } });

  await pressButton(app, /1 to read/);
  await pressButton(app, /Both answers are in/);
  await screen.findByText('The tent');
  await app.waitForIdle();

  expect(screen.queryByText('1 to read', { includeHiddenElements: true })).toBeNull();
});

describe('changing an answer', () => {
  async function renderAnswerEditor() {
    const app = await renderQuestion({ alex: 'The bikes' });
    await pressButton(app, 'Change my answer');
    await enterText(app, 'Your answer', 'The trip');
    return app;
  }

  test('shows the new text', async () => {
    const app = await renderAnswerEditor();

    await pressButton(app, 'Save changes');

    expect(await screen.findByText('The trip')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await renderAnswerEditor();

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('explains a reveal that happens meanwhile', async () => {
    const app = await renderAnswerEditor();

    await answerAsSam(app, 'The tent');

    expect(screen.getByText(/Both answers have just been revealed/)).toBeOnTheScreen();
  });
});

test('withdraws a question before the reveal', async () => {
  const app = await renderQuestion({ alex: 'The bikes' });

  await pressButton(app, 'Withdraw question');
  await pressButton(app, 'Withdraw');

  expect(app.getRecords('questions')[0].withdrawn).toBe(true);
});

test('keeps typed text when the partner withdraws the question', async () => {
  const app = await renderQuestion({});
  await enterText(app, 'Your answer', 'The bikes');

  await app.savePartnerChanges(buildWithdrawQuestionChanges('question'));

  expect(screen.getByText('This question is no longer open')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The bikes');
});

test('shows an answer read-only after a lapse', async () => {
  await renderQuestion({ alex: 'The bikes' }, { hasLapsed: true });

  expect(screen.getByText('The bikes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Change my answer|Withdraw/ })).toBeNull();
});

test('starts a next move from a revealed question', async () => {
  const app = await renderQuestion({ alex: 'The bikes', sam: 'The tent' });

  await pressButton(app, 'Add a next move');

  expect(screen.getByDisplayValue(/^Follow up on “What’s the best money/)).toBeOnTheScreen();
});
