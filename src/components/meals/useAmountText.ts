import type { Helping } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { createContext, useContext } from 'react';
import { amountText } from './wording';

export const RecipeUnits = createContext<Units>('metric');

/** Words a helping in the viewer's measures. */
export function useAmountText(plate = false) {
  const units = useContext(RecipeUnits);
  return (helping: Helping) => amountText(helping, { units, plate });
}
