import type { MenuSlot } from '@topoff/core/food/menu';
import type { ShopAmount } from '@topoff/core/food/shopAmounts';
import { shopMeasureOf } from '@topoff/core/food/shopMeasures';
import { shoppingList } from '@topoff/core/food/shoppingList';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { Units } from '@topoff/core/units';
import { formatFraction, formatNumber } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import type { ChecklistGroup } from './checklist';

interface Display {
  units: Units;
  /** Plate view shows no grams. */
  plate: boolean;
}

function measureText(metric: number, kind: 'g' | 'ml', units: Units): string {
  const { unit, amount } = shopMeasureOf(metric, kind, units);
  return t(`prep.amounts.${unit}`, {
    amount: units === 'metric' ? formatNumber(amount, 2) : formatFraction(amount),
  });
}

function shopAmountText(amount: ShopAmount, { units, plate }: Display): string | undefined {
  if (amount.unit === 'ml') return measureText(amount.ml, 'ml', units);
  if (amount.unit !== 'g') return t(`prep.amounts.${amount.unit}`, { count: amount.count });
  if (plate && units === 'metric') return undefined;
  const weight = measureText(amount.grams, 'g', units);
  return amount.dry ? t('prep.amounts.dry', { weight }) : weight;
}

export function shoppingGroups(
  catalog: Catalog,
  weeks: readonly { athleteId: string; slots: MenuSlot[] }[],
  display: Display,
): ChecklistGroup[] {
  const needs = weeks.map(({ athleteId, slots }) => ({
    athleteId,
    foodIds: new Set(
      shoppingList(catalog, slots).flatMap(({ items }) => items.map(item => item.foodId)),
    ),
  }));
  const everything = weeks.flatMap(week => week.slots);
  return shoppingList(catalog, everything).map(({ aisle, items }) => ({
    label: t(`prep.shopping.aisles.${aisle}`),
    lines: items.map(({ foodId, name, amount }) => ({
      keys: needs.flatMap(({ athleteId, foodIds }) =>
        foodIds.has(foodId) ? `${athleteId} ${foodId}` : [],
      ),
      title: name,
      detail: shopAmountText(amount, display),
    })),
  }));
}
