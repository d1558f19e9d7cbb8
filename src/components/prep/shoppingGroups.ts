import { foodsOn, shopNameOf } from '@topoff/core/food/catalogItems';
import type { MenuSlot } from '@topoff/core/food/menu';
import { conflictsOf } from '@topoff/core/food/restrictions';
import type { ShopAmount } from '@topoff/core/food/shopAmounts';
import { shopMeasureOf } from '@topoff/core/food/shopMeasures';
import { shoppingList } from '@topoff/core/food/shoppingList';
import { ALLERGENS, type Catalog, type CatalogItem } from '@topoff/core/schemas/catalog';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { Units } from '@topoff/core/units';
import { firstName } from '../../i18n/firstName';
import { formatFraction, formatNumber } from '../../i18n/formatAmounts';
import { formatContents } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';
import { problemsText, type Display } from '../meals/wording';
import type { ChecklistGroup } from './checklist';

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

/** "Not for Maya: contains peanuts", on what is bought for her brother. */
function warningOn(contains: CatalogItem['contains'], athletes: readonly Athlete[]) {
  const warnings = athletes.flatMap(({ displayName: name, allergens }) => {
    const problems = problemsText(conflictsOf(contains, { allergens, diets: [] }));
    return problems ? t('prep.shopping.notFor', { name: firstName(name), problems }) : [];
  });
  return warnings.join('. ') || undefined;
}

/** Names what to look for on a packet. Undefined when nobody has an allergy. */
export function packetWarning(athletes: readonly Athlete[]): string | undefined {
  const held = ALLERGENS.filter(one => athletes.some(({ allergens }) => allergens.includes(one)));
  const allergens = formatContents(held);
  return allergens ? t('prep.shopping.labels', { allergens }) : undefined;
}

export function shoppingGroups(
  catalog: Catalog,
  weeks: readonly { athlete: Athlete; slots: MenuSlot[] }[],
  display: Display,
): ChecklistGroup[] {
  const athletes = weeks.map(week => week.athlete);
  const needs = weeks.map(({ athlete, slots }) => ({
    athleteId: athlete.userId,
    names: new Set(foodsOn(catalog, slots).map(({ food }) => shopNameOf(food))),
  }));
  const everything = weeks.flatMap(week => week.slots);
  return shoppingList(catalog, everything).map(({ aisle, items }) => ({
    label: t(`prep.shopping.aisles.${aisle}`),
    lines: items.map(({ name, contains, amount }) => ({
      keys: needs.flatMap(({ athleteId, names }) =>
        names.has(name) ? `${athleteId} ${name}` : [],
      ),
      title: name,
      detail: shopAmountText(amount, display),
      subtitle: warningOn(contains, athletes),
    })),
  }));
}
