import { daysOfLife } from '@topoff/core/links/codes';
import { PRIVACY_SECTIONS } from '@topoff/core/privacy';
import { CONSENT_AGE } from '@topoff/core/schemas/profile';
import type { Mail } from './mailer';

const paragraphs = (...parts: string[]) => `${parts.join('\n\n')}\n`;

const PRIVACY_NOTICE = PRIVACY_SECTIONS.map(({ title, points }) =>
  [title, ...points.map(point => `- ${point}`)].join('\n'),
);

export function consentLetter(to: string, childName: string, code: string): Mail {
  const name = childName.replace(/\s+/g, ' ');
  return {
    to,
    subject: `${name} needs your OK to use Topoff`,
    text: paragraphs(
      `${name} signed up for Topoff, an app that tells athletes what to eat and drink around their training. Under ${CONSENT_AGE}, that needs a parent's consent.`,
      'To agree, get Topoff on your own phone, create a parent account and enter this code:',
      code,
      `It works once, for ${daysOfLife('consent')} days. Keep it to yourself: whoever enters it becomes your child's guardian in Topoff.`,
      "If you don't agree, or this isn't your child, do nothing. The account stays locked.",
      ...PRIVACY_NOTICE,
    ),
  };
}

export const resetLetter = (to: string, code: string, minutes: number): Mail => ({
  to,
  subject: 'Reset your Topoff password',
  text: paragraphs(
    'Enter this code in Topoff to choose a new password:',
    code,
    `It works once, for ${minutes} minutes.`,
    "If you didn't ask for it, do nothing. Your password stays as it is.",
  ),
});
