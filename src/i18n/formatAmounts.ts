import { QUARTERS } from '@topoff/core/food/servingParts';
import { roundTo } from '@topoff/core/numbers';
import type { Nutrients, Portion } from '@topoff/core/nutrients';
import { cmToInches, kgToLb, mlToFlOz, type Units } from '@topoff/core/units';
import { t } from './i18n';

const numbers = new Intl.NumberFormat('en-US');

export function formatNumber(value: number, decimals = 0): string {
  // Adding 0 turns -0 into 0.
  return numbers.format(roundTo(value, decimals) + 0);
}

export const formatKcal = (kcal: number): string => t('units.kcal', { amount: formatNumber(kcal) });

export const formatGrams = (grams: number): string =>
  t('units.grams', { amount: formatNumber(grams) });

export const formatNutrient = (nutrient: keyof Nutrients, value: number): string =>
  nutrient === 'kcal' ? formatKcal(value) : formatGrams(value);

/** 100 is the whole. */
export const formatPercent = (percent: number): string =>
  t('units.percent', { amount: formatNumber(percent) });

/** To the nearest quarter, and never down to nothing. Up to one is singular: "¾ cup", "1¼ cups". */
function inQuarters(value: number) {
  if (value <= 0) return { amount: '0', count: 0 };
  const quarters = Math.max(1, Math.round(value * 4));
  return {
    amount: `${Math.floor(quarters / 4) || ''}${QUARTERS[quarters % 4]}`,
    count: Math.ceil(quarters / 4),
  };
}

export const formatFraction = (value: number): string => inQuarters(value).amount;

export const formatServings = (servings: number): string =>
  t('units.serving', inQuarters(servings));

export const formatGlasses = (glasses: number): string => t('units.glass', inQuarters(glasses));

export const formatPortion = ({ amount, unit }: Pick<Portion, 'amount' | 'unit'>): string =>
  t(`units.${unit}`, inQuarters(amount));

export function formatVolume(ml: number, units: Units): string {
  return units === 'metric'
    ? t('units.ml', { amount: formatNumber(ml) })
    : t('units.flOz', { amount: formatNumber(mlToFlOz(ml), 1) });
}

export function formatWeight(kg: number, units: Units): string {
  return units === 'metric'
    ? t('units.kg', { amount: formatNumber(kg, 1) })
    : t('units.lb', { amount: formatNumber(kgToLb(kg), 1) });
}

export function formatHeight(cm: number, units: Units): string {
  if (units === 'metric') return t('units.cm', { amount: formatNumber(cm, 1) });
  const inches = Math.round(cmToInches(cm));
  return t('units.feetAndInches', { feet: Math.floor(inches / 12), inches: inches % 12 });
}
