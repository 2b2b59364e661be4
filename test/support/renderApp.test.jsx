import { DAY_MS } from '../../functions/shared/durations';
import { renderApp } from './renderApp';
import { DEBT_CHANGE } from './sessionDevice';

test.each(['signedOut', 'syncing', 'ready'])('launches in stage %s', async (stage) => {
  const app = await renderApp({ stage });

  expect(app.sessionStore.getState().stage).toBe(stage);
});

test('seeds each record under its owner, in array order', async () => {
  const app = await renderApp({
    changes: [DEBT_CHANGE, { ...DEBT_CHANGE, recordId: 'car' }],
    partnerChanges: [{ ...DEBT_CHANGE, recordId: 'amex' }],
  });

  expect(app.getRecords('debts')).toMatchObject([
    { id: 'visa', createdBy: 'alex' },
    { id: 'car', createdBy: 'alex' },
    { id: 'amex', createdBy: 'sam' },
  ]);
});

test('waits for a first sync of several pages', async () => {
  const changes = Array.from({ length: 250 }, (_, index) => ({ ...DEBT_CHANGE, recordId: `debt-${index}` }));

  const app = await renderApp({ changes });

  expect(app.getRecords('debts')).toHaveLength(250);
});

test('opens a tab by its name', async () => {
  const app = await renderApp({ route: { name: 'Home' } });

  expect(app.getCurrentRoute().name).toBe('Home');
});

test('applies the preferences', async () => {
  const app = await renderApp({ preferences: { areAmountsHidden: true } });

  expect(app.preferencesStore.getState().areAmountsHidden).toBe(true);
});

test('receives the changes of the partner', async () => {
  const app = await renderApp({ changes: [DEBT_CHANGE] });

  await app.savePartnerChanges([{ ...DEBT_CHANGE, fields: { name: 'Joint Visa' } }]);

  expect(app.getRecords('debts')).toMatchObject([{ name: 'Joint Visa', updatedBy: 'sam' }]);
});

test('keeps an offline edit across a restart', async () => {
  const app = await renderApp();
  await app.goOffline();
  await app.saveChanges([DEBT_CHANGE]);

  await app.restart();

  expect(app.getRecords('debts')).toMatchObject([{ name: 'Visa', isPending: true }]);
});

test('advances today with the clock', async () => {
  const app = await renderApp();

  await app.advanceClock(DAY_MS);

  expect(app.planStore.getState().today).toBe('2027-01-20');
});
