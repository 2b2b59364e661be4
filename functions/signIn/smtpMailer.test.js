import * as logger from 'firebase-functions/logger';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './smtpMailer.js';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const HOST = '127.0.0.1';
const MESSAGE = { to: 'sam@example.com', subject: 'Subject', text: 'Text' };

describe('when the SMTP server refuses the recipient', () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, respond) => respond(new Error(`No mailbox for ${address}`)),
  });
  const mailer = createSmtpMailer(() => ({
    from: 'hello@example.com',
    host: HOST,
    port: smtpServer.server.address().port,
  }));

  beforeAll(() => once(smtpServer.listen(0, HOST), 'listening'));
  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

  test('rejects with emailUnavailable', async () => {
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({ details: { code: 'emailUnavailable' } });
  });

  test('logs the response code without the address', async () => {
    await expect(mailer.sendEmail(MESSAGE)).rejects.toThrow();

    expect(logger.error).toHaveBeenLastCalledWith('SMTP delivery failed', {
      code: 'EENVELOPE',
      responseCode: 550,
    });
  });
});
