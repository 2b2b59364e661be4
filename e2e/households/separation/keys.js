import { openPlanThrough, readInviteCode, signInWithCode } from '../steps/account';
import { expectMessage, fillField, getRow, goBack, pressButton, pressRow } from '../steps/controls';

/** Resolves to the recovery key, as copied from the notice on Home. */
export async function saveRecoveryKey(phone) {
  await pressRow(phone, 'household.recoveryKey.title');
  await pressButton(phone, 'household.recoveryKey.copy');
  await expectMessage(phone, 'household.copied');
  const recoveryKey = await phone.page.evaluate(() => navigator.clipboard.readText());
  await pressButton(phone, 'household.recoveryKey.confirm');
  return recoveryKey;
}

export async function unlockWithCode(newPhone, partnerPhone) {
  await signInWithCode(newPhone, { messageCount: 2 });
  await pressRow(newPhone, 'household.unlock.withCode.title');
  await pressButton(partnerPhone, 'home.settings');
  await getRow(partnerPhone, 'Chez nous').click();
  await pressRow(partnerPhone, 'household.unlockCode.title');
  await pressButton(partnerPhone, 'household.unlockCode.create');
  const code = await readInviteCode(partnerPhone);
  await openPlanThrough(newPhone, 'Home', () => fillField(newPhone, 'household.unlock.withCode.label', code));
  await pressButton(partnerPhone, 'common.actions.done');
  await goBack(partnerPhone);
  await goBack(partnerPhone);
}

export async function unlockWithRecoveryKey(newPhone, recoveryKey) {
  await signInWithCode(newPhone, { messageCount: 2 });
  await pressRow(newPhone, 'household.unlock.withKey.title');
  await fillField(newPhone, 'household.unlock.withKey.label', recoveryKey);
  await openPlanThrough(newPhone, 'Home', () => pressButton(newPhone, 'household.unlock.submit'));
}
