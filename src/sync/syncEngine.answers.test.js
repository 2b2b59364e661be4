import { buildAnswerChange, startCouple } from '../../test/support/syncHousehold';

async function startWithBothAnswers() {
  const couple = await startCouple({ isPro: true });
  await couple.alex.save(buildAnswerChange('sam', 'A house'));
  await couple.sam.save(buildAnswerChange('alex', 'A boat'));
  return couple;
}

test('resolves with null before the user has answered', async () => {
  const { alex } = await startCouple({ isPro: true });

  expect(await alex.engine.fetchAnswer('question', 'alex')).toBeNull();
});

test('returns the user’s own unsent answer offline', async () => {
  const { alex } = await startCouple({ isPro: true });
  await alex.setOnline(false);

  await alex.save(buildAnswerChange('sam', 'A house'));

  expect(await alex.engine.fetchAnswer('question', 'alex')).toMatchObject({
    text: 'A house',
    isPending: true,
  });
});

test('denies the partner’s answer until the user has answered', async () => {
  const { alex, sam } = await startCouple({ isPro: true });

  await alex.save(buildAnswerChange('sam', 'A house'));

  await expect(sam.engine.fetchAnswer('question', 'alex')).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('returns a fetched answer after an offline restart', async () => {
  const { sam } = await startWithBothAnswers();
  await sam.engine.fetchAnswer('question', 'alex');
  await sam.setOnline(false);

  await sam.restart();

  expect(await sam.engine.fetchAnswer('question', 'alex')).toMatchObject({
    text: 'A house',
    createdBy: 'alex',
  });
});

test('rejects offline for an answer that was never fetched', async () => {
  const { sam } = await startWithBothAnswers();

  await sam.setOnline(false);

  await expect(sam.engine.fetchAnswer('question', 'alex')).rejects.toMatchObject({ code: 'unreachable' });
});

test('changes an answer through sendChanges before the reveal', async () => {
  const { alex } = await startCouple({ isPro: true });
  await alex.save(buildAnswerChange('sam', 'A house'));

  await alex.engine.sendChanges([buildAnswerChange('sam', 'A garden')]);

  expect(await alex.engine.fetchAnswer('question', 'alex')).toMatchObject({ text: 'A garden' });
});
