import { LOOPBACK_HOST, PORTS } from '../ports';

const REQUEST_TIMEOUT_MS = 10_000;

export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;

/** Resolves to `{ projectId, messages }`. */
export async function fetchInbox() {
  const response = await fetch(INBOX_URL, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return response.json();
}

/** Resolves to the messages sent to `email`, oldest first, each as `{ to, code, source }`. */
export async function fetchMessages(email) {
  const { messages } = await fetchInbox();
  return messages.filter((message) => message.to === email);
}
