import type { Range } from '@topoff/core/schemas/fields';
import { flOzToMl, kgToLb, lbToKg, mlToFlOz, type Units } from '@topoff/core/units';
import { t } from '../../i18n/i18n';

/** Between the unit that is stored and the one that is typed. */
export interface Conversion {
  toTyped(stored: number): number;
  toStored(typed: number): number;
}

export interface Measure {
  suffix?: string;
  conversion?: Conversion;
}

const POUNDS: Conversion = { toTyped: kgToLb, toStored: lbToKg };
const FLUID_OUNCES: Conversion = { toTyped: mlToFlOz, toStored: flOzToMl };

export const weightIn = (units: Units): Measure =>
  units === 'metric'
    ? { suffix: t('units.symbols.kg') }
    : { suffix: t('units.symbols.lb'), conversion: POUNDS };

export const volumeIn = (units: Units): Measure =>
  units === 'metric'
    ? { suffix: t('units.symbols.ml') }
    : { suffix: t('units.symbols.flOz'), conversion: FLUID_OUNCES };

/** Rounded inward, so that both limits can be typed as they are told. */
export const typedRange = ({ min, max }: Range, { toTyped }: Conversion): Range => ({
  min: Math.ceil(toTyped(min) * 10) / 10,
  max: Math.floor(toTyped(max) * 10) / 10,
});
