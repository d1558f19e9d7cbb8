import type { Catalog } from '@topoff/core/schemas/catalog';
import type { DayPlan } from '@topoff/core/schemas/day';
import { totalsOf, type DraftMeal } from '@topoff/core/staff/draftDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { TargetBars } from '../meals/TargetBars';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  catalog: Catalog;
  plan: DayPlan;
  meals: readonly DraftMeal[];
}

/** The running totals, for the footer under a DayEditor. */
export function DayTotals({ catalog, plan, meals }: Props) {
  const { t } = useTranslation();
  if (meals.length === 0) return null;
  const label = t('mealPlans.editor.wholeDay');
  return (
    <Stack role="group" aria-label={label} gap="xs" style={styles.totals}>
      <Text variant="eyebrow" color="mint" capped>
        {label}
      </Text>
      <TargetBars target={plan} eaten={totalsOf(catalog, meals)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ totals: { paddingBottom: space.xs } });
