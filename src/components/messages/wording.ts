import type { SentMessage } from '@topoff/core/schemas/message';
import { t } from '../../i18n/i18n';
import { namesText } from '../audience/wording';

export function recipientsText({ teamName, recipientNames, recipientCount }: SentMessage): string {
  const names = teamName ?? namesText(recipientNames, recipientCount);
  return names ? t('messages.to', { names }) : t('messages.sent.unlinked');
}
