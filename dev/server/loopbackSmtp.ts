import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mailer } from '../../server/src/mail/mailer';

/** An SMTP server on this computer that passes every mail to `mailbox`, and none on. */
export async function startLoopbackSmtp(mailbox: Mailer) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => mailbox.send({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  smtp.on('error', error => console.warn(`The dev mailbox: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
