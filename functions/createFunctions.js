import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { deleteAccount } from './accounts/deleteAccount.js';
import { requireAccount, requireSession } from './accounts/sessions.js';
import { createHousehold, createHouseholdSchema } from './households/createHousehold.js';
import { joinHousehold, joinHouseholdSchema } from './households/joinHousehold.js';
import { leaveHousehold } from './households/leaveHousehold.js';
import { createInvite } from './invites/createInvite.js';
import { eraseInviteKey, eraseInviteKeySchema } from './invites/eraseInviteKey.js';
import { storeInviteKey, storeInviteKeySchema } from './invites/storeInviteKey.js';
import { setEntitlement, setEntitlementSchema } from './purchases/setEntitlement.js';
import { CallableError } from './shared/CallableError.js';
import { requestEmailCode, requestEmailCodeSchema } from './signIn/requestEmailCode.js';
import { verifyEmailCode, verifyEmailCodeSchema } from './signIn/verifyEmailCode.js';

const emptySchema = z.strictObject({});

// Google's front end appends the peer's address to the header. The caller controls any earlier entry, and
// `rawRequest.ip` is the first one.
function getIpAddress({ headers }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';
}

function getCaller(request) {
  return {
    uid: request.auth?.uid,
    authTime: request.auth?.token.auth_time,
    ipAddress: getIpAddress(request.rawRequest),
  };
}

function parseData(schema, data) {
  // The client SDK sends `undefined` as null, here and in optional fields.
  const result = schema.safeParse(data ?? {});
  if (!result.success) {
    const [{ path, code }] = result.error.issues;
    throw new CallableError('invalidArgument', `${['data', ...path].join('.')} is invalid: ${code}`);
  }
  return result.data;
}

/**
 * Builds the callables. Each handler is a function of `(dependencies, caller, data)` that returns
 * the reply or throws a `CallableError`; `data` has already passed the handler's schema.
 *
 * `dependencies`: `{ firestore, auth, clock, mailer, purchaseVerifiers, getServerSecret }`.
 * `options`: Cloud Functions options for every callable, such as `secrets`.
 */
export function createFunctions(dependencies, options = {}) {
  function createCallable(handler, schema, authorize) {
    return onCall(options, async (request) => {
      const caller = getCaller(request);
      const data = parseData(schema, request.data);
      await authorize?.(dependencies, caller);
      return handler(dependencies, caller, data);
    });
  }

  return {
    requestEmailCode: createCallable(requestEmailCode, requestEmailCodeSchema),
    verifyEmailCode: createCallable(verifyEmailCode, verifyEmailCodeSchema),
    createHousehold: createCallable(createHousehold, createHouseholdSchema, requireAccount),
    createInvite: createCallable(createInvite, emptySchema, requireAccount),
    storeInviteKey: createCallable(storeInviteKey, storeInviteKeySchema, requireAccount),
    joinHousehold: createCallable(joinHousehold, joinHouseholdSchema, requireAccount),
    eraseInviteKey: createCallable(eraseInviteKey, eraseInviteKeySchema, requireAccount),
    leaveHousehold: createCallable(leaveHousehold, emptySchema, requireAccount),
    setEntitlement: createCallable(setEntitlement, setEntitlementSchema, requireAccount),
    // A retry after a lost reply comes from an account that no longer exists.
    deleteAccount: createCallable(deleteAccount, emptySchema, requireSession),
  };
}
