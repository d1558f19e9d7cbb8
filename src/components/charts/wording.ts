import { glassesIn } from '@topoff/core/progress/intake';
import type { Measure, Reading } from '@topoff/core/progress/trend';
import type { Units } from '@topoff/core/units';
import { formatGlasses, formatNutrient, formatVolume } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';

/** How amounts are put to this reader. */
export interface Voice {
  units: Units;
  /** No kcal or gram figures. */
  plate: boolean;
  /** Under 18 a food target is a floor. */
  atLeast: boolean;
}

const SHARES = [
  { least: 0.9, name: 'all' },
  { least: 0.6, name: 'most' },
  { least: 0.4, name: 'half' },
] as const;

function figure(measure: Measure, value: number, { units, plate }: Voice) {
  if (measure !== 'water') return formatNutrient(measure, value);
  return plate ? formatGlasses(glassesIn(value)) : formatVolume(value, units);
}

export function readingText(
  measure: Measure,
  reading: Reading | null,
  voice: Voice,
): { amount: string; target?: string } {
  if (!reading || reading.amount === null) return { amount: t('charts.notLogged') };
  const isFood = measure !== 'water';
  if (isFood && voice.plate) {
    const share = reading.amount / reading.target;
    const name = SHARES.find(({ least }) => share >= least)?.name ?? 'some';
    return { amount: t(`charts.shares.${name}`) };
  }
  const target = figure(measure, reading.target, voice);
  return {
    amount: figure(measure, reading.amount, voice),
    target: t(isFood && voice.atLeast ? 'charts.ofAtLeast' : 'charts.of', { target }),
  };
}

export function spokenReading(label: string, text: ReturnType<typeof readingText>): string {
  return t('common.labeled', { label, value: Object.values(text).join(' ') });
}
