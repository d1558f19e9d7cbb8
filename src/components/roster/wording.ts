import { ageOn } from '@topoff/core/dates';
import { oncePer } from '@topoff/core/oncePer';
import type { Attention, AttentionReason } from '@topoff/core/schemas/attention';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { RosterRow } from '@topoff/core/schemas/roster';
import { formatGlasses, formatPercent } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

export interface Standing extends Pick<RosterRow, 'kcalPct' | 'waterPct'> {
  attention: Attention;
}

export const aboutText = ({ sport, birthDate }: Athlete, today: string): string =>
  t('roster.about', { sport, age: ageOn(birthDate, today) });

export function reasonText(reason: AttentionReason, { unloggedMeals }: Attention): string {
  switch (reason.kind) {
    case 'not_fueled':
      return t('roster.reasons.not_fueled', {
        time: formatTime(reason.startTime),
        count: unloggedMeals,
      });
    case 'missed_recovery':
      return t('roster.reasons.missed_recovery', { time: formatTime(reason.dueTime) });
    case 'behind_on_energy':
      return t('roster.reasons.behind_on_energy');
    case 'behind_on_water':
      return t(`roster.reasons.${reason.yesterday ? 'shortYesterday' : reason.kind}`, {
        glasses: formatGlasses(reason.glasses),
      });
    case 'under_target':
      return t('roster.reasons.under_target', { days: reason.days });
  }
}

/** These reasons say themselves that a meal has no log. */
const namesGap = ({ kind }: AttentionReason) => kind === 'not_fueled' || kind === 'missed_recovery';

export function unloggedText(attention: Attention): string | null {
  const { state, reasons, notLogged, unloggedMeals, trainsAt } = attention;
  const [first, second] = notLogged;
  if (state === 'ok') return second ? t('roster.unlogged.notDue') : null;
  if (unloggedMeals > 0 && !reasons.some(namesGap)) {
    return t(`roster.unlogged.${first ? 'mealsOrDrinks' : 'meals'}`, { count: unloggedMeals });
  }
  // In the small hours, a row flagged for earlier days has nothing to log yet.
  const nothingDue = !attention.expectedKcalPct && !attention.expectedWaterPct && !trainsAt;
  if (!first || (state === 'needs_attention' && nothingDue)) return null;
  const unlogged = t(`roster.unlogged.${second ? 'both' : first}`);
  return trainsAt && first === 'food'
    ? t('roster.unlogged.beforeTraining', { unlogged, time: formatTime(trainsAt) })
    : unlogged;
}

/** Why a row has no figures. */
export const waitingText = ({ locked }: Pick<RosterRow, 'locked'>): string =>
  t(locked ? 'roster.locked' : 'roster.noProfile');

function paceOf(measure: 'kcal' | 'water', pct: number, expectedPct: number, logged: boolean) {
  const amount = formatPercent(pct);
  return {
    measure,
    pct,
    expectedPct,
    label: t(`common.nutrients.${measure}`),
    written: logged ? amount : t('roster.noFigure'),
    spoken: logged
      ? t('roster.pace', { amount, expected: formatPercent(expectedPct) })
      : t('roster.notLogged'),
  };
}

/** Energy and water. What wasn't logged never reads as 0%. */
export const pacesOf = oncePer(({ kcalPct, waterPct, attention }: Standing) => {
  const { notLogged, expectedKcalPct, expectedWaterPct } = attention;
  return [
    paceOf('kcal', kcalPct, expectedKcalPct, kcalPct > 0 || !notLogged.includes('food')),
    paceOf('water', waterPct, expectedWaterPct, !notLogged.includes('drinks')),
  ];
});

/** A whole row, for a screen reader. */
export function spokenRow(row: RosterRow & Standing, lastLogAgo: string | null): string {
  const { attention } = row;
  const facts = [
    ...attention.reasons.map(reason => reasonText(reason, attention)),
    unloggedText(attention),
    ...pacesOf(row).map(({ label, spoken }) => t('common.labeled', { label, value: spoken })),
  ];
  const lastLog = lastLogAgo && t('roster.lastLog', { ago: lastLogAgo });
  return [row.displayName, ...facts, lastLog].filter(Boolean).join('. ');
}
