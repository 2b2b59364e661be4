import { toByteArray } from 'base64-js';

import { decryptBytes, deriveSubkey, encryptBytes } from '../../services/secretbox';
import { ServiceError } from '../../services/ServiceError';

// A 6-character code can be guessed offline whatever the hash costs, so the server encrypts the wrapped key
// again and limits join attempts.
function deriveWrappingKey({ code, salt }) {
  return deriveSubkey(toByteArray(salt), `zeroward invite ${code}`);
}

/** `invite` is `{ code, salt }`. The salt and the result are base64. */
export function wrapHouseholdKey(householdKey, invite, crypto) {
  return encryptBytes(householdKey, deriveWrappingKey(invite), crypto);
}

export function unwrapHouseholdKey(wrappedKey, invite) {
  const householdKey = decryptBytes(wrappedKey, deriveWrappingKey(invite));
  if (!householdKey) throw new ServiceError('inviteUnreadable');
  return householdKey;
}
