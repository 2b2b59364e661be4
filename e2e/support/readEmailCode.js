import { expect } from '@playwright/test';

import { fetchMessages } from '../../dev/backend/inbox';

/** Waits until `email` has received `messageCount` messages, and resolves to the code in the last one. */
export async function readEmailCode(email, { messageCount = 1 } = {}) {
  await expect.poll(() => fetchMessages(email)).toHaveLength(messageCount);
  const messages = await fetchMessages(email);
  return messages.at(-1).code;
}
