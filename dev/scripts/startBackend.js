import { once } from 'node:events';

import { runWithBackend } from '../backend/backend';
import { INBOX_URL } from '../backend/inbox';
import { PORTS } from '../ports';
import { runScript } from '../tools/processes';

runScript((signal) =>
  runWithBackend({ onNotice: console.log, signal }, async () => {
    console.log(
      `Backend ready: Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}.`,
    );
    console.log(`Inbox: ${INBOX_URL}. Test commands reuse this backend. Press Ctrl-C to stop it.`);
    await once(signal, 'abort');
  }),
);
