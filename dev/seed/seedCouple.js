import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { randomBytes, randomUUID } from 'node:crypto';

import { KEY_LENGTH } from '../../src/services/keyStore';
import { adminFirestore } from '../backend/admin';
import { buildCoupleActions } from './buildCoupleActions';
import { applyLongContent } from './longContent';
import { seedUser } from './seedUser';
import { setSubscription } from './setSubscription';
import { writeRecords } from './writeRecords';

async function writeHousehold(household) {
  const { id: householdId, memberIds } = household;
  const batch = adminFirestore.batch();
  batch.set(adminFirestore.doc(`households/${householdId}`), {
    memberIds,
    createdBy: memberIds[0],
    entitlement: 'free',
    entitlementExpiresAt: null,
    subscription: null,
    keyVersion: 1,
  });
  for (const memberId of memberIds) {
    batch.set(adminFirestore.doc(`users/${memberId}`), { householdId, createdAt: new Date() });
  }
  await batch.commit();
}

/** The server's clock and the phone's `currentTime` may differ, so the expiry clears both. */
async function writeSubscription(userId, { currentTime, hasLapsed }) {
  await setSubscription(userId, addYears(Math.max(currentTime, Date.now()), 1).getTime());
  if (hasLapsed) await setSubscription(userId, subDays(Math.min(currentTime, Date.now()), 1).getTime());
}

/**
 * Creates two accounts and their encrypted plan in the emulators. docs/testing.md lists the options.
 * Resolves to `{ alex, sam, householdId, householdKey, today, currentTime, clockOffsetMs }`.
 */
export async function seedCouple({
  householdId = randomUUID(),
  householdKey = new Uint8Array(randomBytes(KEY_LENGTH)),
  emails = [],
  today: fixedDate,
  hasPartner = true,
  isPro = false,
  hasLapsed = false,
  hasLongContent = false,
  ...planOptions
} = {}) {
  const clockOffsetMs = fixedDate ? new Date(`${fixedDate}T09:41`) - Date.now() : 0;
  const currentTime = Date.now() + clockOffsetMs;
  const today = lightFormat(currentTime, 'yyyy-MM-dd');
  const alex = await seedUser(emails[0]);
  const sam = await seedUser(emails[1]);
  const couple = { alex, sam, householdId, householdKey, today, currentTime, clockOffsetMs };

  const household = { id: householdId, memberIds: hasPartner ? [alex.id, sam.id] : [alex.id] };
  const actions = buildCoupleActions(couple, household, planOptions);

  await writeHousehold(household);
  await writeRecords(couple, hasLongContent ? applyLongContent(actions) : actions);
  if (isPro || hasLapsed) await writeSubscription(alex.id, { currentTime, hasLapsed });
  return couple;
}
