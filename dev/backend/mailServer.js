import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from '../ports';
import { PROJECT_ID } from '../project';

/** Returns the first six-digit number in the body of the quoted-printable message `source`, or null. */
function extractCode(source) {
  const body = source.slice(source.indexOf('\r\n\r\n'));
  const asciiBody = body.replaceAll('=\r\n', '').replaceAll(/=[0-9A-F]{2}/g, ' ');
  return asciiBody.match(/\b\d{6}\b/)?.[0] ?? null;
}

/**
 * Starts an SMTP server that delivers nothing, and an HTTP inbox that lists what it received.
 * Resolves to a function that stops both.
 */
export async function startMailServer({ onNotice }) {
  const messages = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledgeMessage) {
      const source = await readText(stream);
      const message = { to: session.envelope.rcptTo[0].address, code: extractCode(source), source };
      messages.push(message);
      onNotice(`Sign-in code for ${message.to}: ${message.code}`);
      acknowledgeMessage();
    },
  });
  smtpServer.on('error', (error) => onNotice(`SMTP connection failed: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ projectId: PROJECT_ID, messages }));
  });

  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(PORTS.inbox, LOOPBACK_HOST), 'listening');

  return function stopMailServer() {
    smtpServer.close();
    inboxServer.close();
  };
}
