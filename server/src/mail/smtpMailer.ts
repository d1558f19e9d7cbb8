import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Somebody may be waiting on a phone, and nodemailer's own limits run to minutes.
const TIMEOUT_MS = 8000;

function loginAddressOf(url: string): string {
  const login = decodeURIComponent(new URL(url).username);
  return login.includes('@') ? login : 'no-reply@localhost';
}

export function createSmtpMailer(url: string, address = loginAddressOf(url)): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: { name: 'Topoff', address } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
