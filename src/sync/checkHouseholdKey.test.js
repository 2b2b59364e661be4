import { buildChange, HOUSEHOLD_ID, startCouple } from '../../test/support/syncHousehold';
import { checkHouseholdKey } from './checkHouseholdKey';

function checkKey({ services }, householdKey) {
  return checkHouseholdKey({ services, householdId: HOUSEHOLD_ID, householdKey });
}

test('matches the household’s key even if the first document is corrupt', async () => {
  const { alex, server, householdKey } = await startCouple();
  server.writeDocuments(HOUSEHOLD_ID, [
    { collection: 'settings', recordId: 'plan', ownerId: 'sam', payload: 'corrupt' },
  ]);
  await alex.save(buildChange('debts', 'visa', {}));

  expect(await checkKey(alex, householdKey)).toBe('match');
});

test('reports a mismatch for another key', async () => {
  const { alex, crypto } = await startCouple();
  await alex.save(buildChange('debts', 'visa', {}));

  expect(await checkKey(alex, crypto.getRandomBytes(32))).toBe('mismatch');
});

test('reports a household with no documents', async () => {
  const { alex, householdKey } = await startCouple();

  expect(await checkKey(alex, householdKey)).toBe('noDocuments');
});
