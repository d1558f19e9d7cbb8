import type { Clock } from '../../server/src/clock';
import type { Mail } from '../../server/src/mail/mailer';

/** A mailer that keeps what it is sent, newest first. */
export function createMailbox(clock: Clock) {
  const received: (Mail & { at: string })[] = [];
  return {
    received,
    async send(mail: Mail) {
      received.unshift({ ...mail, at: clock.now().toISOString() });
    },
  };
}

/** Topoff's mails give their code a line of its own. */
export const codeIn = (mail: Mail | undefined) =>
  /^[A-Z0-9]{6}$/m.exec(mail?.text ?? '')?.[0] ?? '';
