import type { Serving } from '../schemas/logs';
import type { Units } from '../units';
import { scaledServing } from './scaledServing';

/** Of chopped meat, fish or nuts, which are what the catalog gives in ounces. */
const OZ_PER_CUP = 5;

const inCups = (ounces: string, amount: string) =>
  scaledServing(`${amount} ${/^[1¼½¾]$/.test(amount) ? 'cup' : 'cups'}`, 1 / OZ_PER_CUP) ?? ounces;

/** One serving in the reader's measures. Plate view shows no grams, so its metric is cups and spoons. */
export function servingIn(
  { servingDesc, metricDesc }: Pick<Serving, 'servingDesc' | 'metricDesc'>,
  units: Units,
  plate: boolean,
): string {
  if (units === 'imperial' || !metricDesc) return servingDesc;
  return plate ? servingDesc.replace(/([\d¼½¾]+) oz\b/g, inCups) : metricDesc;
}
