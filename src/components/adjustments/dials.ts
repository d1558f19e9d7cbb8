import {
  DEFAULT_CARB_G_PER_KG,
  DEFAULT_PROTEIN_G_PER_KG,
  TRAINING_LOADS,
  type TrainingLoad,
} from '@topoff/core/plan/macros';
import type { Range } from '@topoff/core/schemas/fields';
import {
  CARB_G_PER_KG,
  EXTRA_KCAL,
  EXTRA_WATER_ML,
  PROTEIN_G_PER_KG,
  type Adjustments,
} from '@topoff/core/schemas/profile';
import { GLASS_ML, type Units } from '@topoff/core/units';
import type { FieldPathByValue } from 'react-hook-form';
import { formatKcal, formatNumber, formatVolume } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';

/** One figure that a dietitian can adjust. */
export interface Dial {
  key: 'energy' | TrainingLoad | 'protein' | 'water';
  name: FieldPathByValue<Adjustments, number | null>;
  /** The only kind of day that it changes. */
  load?: TrainingLoad;
  range: Range;
  minorMin?: number;
  step: number;
  standard: number;
  read(adjustments: Adjustments): number | null;
  format(value: number, units: Units): string;
}

const perKg = (value: number) => t('adjustments.perKg', { amount: formatNumber(value, 2) });
const signed = (value: number, amount: string) =>
  value > 0 ? t('adjustments.more', { amount }) : amount;

const carbsOn = (load: TrainingLoad): Dial => ({
  key: load,
  name: `carbGPerKg.${load}`,
  load,
  range: CARB_G_PER_KG,
  step: 0.5,
  standard: DEFAULT_CARB_G_PER_KG[load],
  read: ({ carbGPerKg }) => carbGPerKg[load],
  format: perKg,
});

export const DIALS: readonly Dial[] = [
  {
    key: 'energy',
    name: 'extraKcal',
    range: EXTRA_KCAL,
    minorMin: 0,
    step: 100,
    standard: 0,
    read: ({ extraKcal }) => extraKcal,
    format: kcal => signed(kcal, formatKcal(kcal)),
  },
  ...TRAINING_LOADS.map(carbsOn),
  {
    key: 'protein',
    name: 'proteinGPerKg',
    range: PROTEIN_G_PER_KG,
    step: 0.1,
    standard: DEFAULT_PROTEIN_G_PER_KG,
    read: ({ proteinGPerKg }) => proteinGPerKg,
    format: perKg,
  },
  {
    key: 'water',
    name: 'extraWaterMl',
    range: EXTRA_WATER_ML,
    step: GLASS_ML,
    standard: 0,
    read: ({ extraWaterMl }) => extraWaterMl,
    format: (ml, units) => signed(ml, formatVolume(ml, units)),
  },
];

export const dialWords = ({ key, format, standard }: Dial, units: Units) => ({
  label: t(`adjustments.dials.${key}`),
  hint: t('adjustments.standard', { amount: format(standard, units) }),
});
