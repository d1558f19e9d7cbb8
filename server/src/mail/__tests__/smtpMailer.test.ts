import { startLoopbackSmtp } from '../../../../dev/server/loopbackSmtp';
import { codeIn, createMailbox } from '../../../../dev/server/mailbox';
import { systemClock } from '../../clock';
import { consentLetter } from '../letters';
import { createSmtpMailer } from '../smtpMailer';

test("a mail crosses SMTP with the child's name as plain text", async () => {
  const mailbox = createMailbox(systemClock);
  const smtp = await startLoopbackSmtp(mailbox);
  const mailer = createSmtpMailer(smtp.url);
  const letter = consentLetter('mom@example.com', 'Zoë\r\nBcc: x@example.com\nAAAAAA\n', 'K7M2QX');
  await mailer.send(letter).finally(smtp.stop);

  expect(mailbox.received).toMatchObject([{ to: 'mom@example.com', subject: letter.subject }]);
  expect(codeIn(mailbox.received[0])).toBe('K7M2QX');
});

test('a mail that the server refuses is an error', async () => {
  const smtp = await startLoopbackSmtp({ send: () => Promise.reject(new Error('Mailbox full')) });
  const sending = createSmtpMailer(smtp.url).send(consentLetter('mom@example.com', 'Zo', 'K7M2QX'));
  await expect(sending.finally(smtp.stop)).rejects.toThrow('Mailbox full');
});
