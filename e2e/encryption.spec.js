import { expect } from '@playwright/test';

import { addDebt } from './support/debts';
import { test } from './support/fixtures';
import { startPlan } from './support/onboarding';
import { recordPaycheck } from './support/paychecks';
import { confirmLine } from './support/payments';
import { dumpFirestore, dumpPhoneStorage, findHouseholdRef } from './support/storedData';
import { waitForOutbox } from './support/waitForOutbox';

test('stores no name, note or amount in Firestore or on the phone', async ({ openPhone }) => {
  const { page, email } = await startPlan(openPhone, {
    displayName: 'Wilhelmina',
    planName: 'Marigold plan',
  });
  // The amounts are too long to occur by chance in a timestamp or in ciphertext.
  await addDebt(page, { name: 'Sapphire card', balance: '7364821.37', minimum: '1928374.65' });
  await recordPaycheck(page, { amount: '5647382.91' });
  await confirmLine(page, 'Sapphire card', { note: 'Birthday money' });
  await waitForOutbox(page);
  await page.context().setOffline(true);
  await addDebt(page, { name: 'Unsent mortgage' });

  const householdRef = await findHouseholdRef(email);
  const firestoreText = await dumpFirestore(householdRef);
  const phoneText = await dumpPhoneStorage(page);

  const plaintextPattern =
    /Wilhelmina|Marigold|Sapphire|Groceries|Birthday|mortgage|7364821\.?37|1928374\.?65|5647382\.?91/g;
  expect(firestoreText).toContain(`${householdRef.path}/confirmations/`);
  expect(firestoreText.match(plaintextPattern)).toBeNull();
  expect(phoneText).toContain('outbox');
  expect(phoneText.match(plaintextPattern)).toBeNull();
});
