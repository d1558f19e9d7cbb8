import type { Focus } from '@topoff/core/staff/triage';
import type { messages } from '../../i18n/en/messages';
import { t } from '../../i18n/i18n';

export type ReadyText = keyof typeof messages.ready;

export const STAFF_TEXTS = [
  'water',
  'fuel',
  'recovery',
  'enough',
  'log',
  'checkIn',
  'praise',
] as const;
export const PARENT_TEXTS = ['proud', 'luck', 'bottle', 'snack'] as const;

/** What to say to those whom the roster was narrowed to. */
export const TEXT_ABOUT: Record<Focus, ReadyText> = {
  not_fueled: 'fuel',
  missed_recovery: 'recovery',
  behind_on_energy: 'enough',
  behind_on_water: 'water',
  under_target: 'enough',
  trains_unlogged: 'fuel',
  needs_attention: 'checkIn',
  not_logged: 'log',
  ok: 'praise',
};

export const wordsFor = (text: ReadyText): { title: string; body: string } => ({
  title: t(`messages.ready.${text}.title`),
  body: t(`messages.ready.${text}.body`),
});
