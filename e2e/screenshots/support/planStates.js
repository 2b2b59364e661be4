import { adminFirestore } from '../../../dev/backend/admin';
import { openRoute } from '../../support/phone';

/** Turns on "Hide amounts" from Home. */
export async function hideAmounts(page, t) {
  await openRoute(page, 'Home');
  await page.getByRole('button', { name: t('common.amounts.hide') }).click();
}

/** Makes Sam a former member of `couple`, whose records stay in the plan. */
export async function removePartner(couple) {
  await adminFirestore.doc(`households/${couple.householdId}`).update({ memberIds: [couple.alex.id] });
}
