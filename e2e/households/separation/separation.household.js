// Camille and Noé keep a EUR plan in French. Each replaces a phone, and then Noé leaves.
// The expected figures are calculated from the rules in docs/user-guide.md, without the app's code.
import { createEmailAddress } from '../../../dev/seed/seedUser';
import { test } from '../../support/fixtures';
import { saveRecoveryKey, unlockWithCode, unlockWithRecoveryKey } from './keys';
import { simulateNovember } from './november';
import { simulateOctober } from './october';
import { simulateSeptember } from './september';
import { createSharedPlan } from './setup';

test.use({ locale: 'fr-FR', timezoneId: 'Europe/Paris' });

test('a EUR plan in French that loses its phones and later separates', async ({ openPhone, t }) => {
  // The dates are in the past, because a phone over a week ahead of the server shows every invite as expired.
  const openNewPhone = async (email, time) => ({ page: await openPhone({ time }), t, email });
  const camille = await openNewPhone(createEmailAddress(), '2025-09-01T07:00Z');
  const noe = await openNewPhone(createEmailAddress(), '2025-09-01T07:00Z');

  await createSharedPlan(camille, noe);
  const recoveryKey = await test.step('Camille saves the recovery key', () => saveRecoveryKey(camille));
  await simulateSeptember(camille, noe);

  await noe.page.context().close();
  const newNoe = await openNewPhone(noe.email, '2025-10-01T07:00Z');
  await test.step('Noé unlocks a new phone with Camille’s code', () => unlockWithCode(newNoe, camille));

  await camille.page.context().close();
  const newCamille = await openNewPhone(camille.email, '2025-10-01T08:00Z');
  await test.step('Camille unlocks a new phone with the recovery key', () =>
    unlockWithRecoveryKey(newCamille, recoveryKey));

  await simulateOctober(newCamille, newNoe);
  await simulateNovember(newCamille, newNoe);
});
