import { nutrientsSchema } from '@topoff/core/nutrients';
import { plateOf } from '@topoff/core/progress/plate';
import type { DayPlan } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatGlasses, formatNutrient, formatPortion } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { colors, nutrientColors, space } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../icons/Icon';
import { LeadCard } from '../LeadCard';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { GROUP_LOOKS } from '../today/foodGroups';
import { SLOT_ICONS, slotName } from '../today/slots';

interface Props {
  plan: DayPlan;
  /** Portions in place of kcal and grams. */
  plate: boolean;
  /** Under 18 a target is a floor. */
  atLeast: boolean;
}

export function PlanPreview({ plan, plate, atLeast }: Props) {
  const { t } = useTranslation();
  const food = plate
    ? plateOf(plan.meals, []).map(({ group, unit, planned }) => ({
        name: t(`common.foodGroups.${group}`),
        amount: formatPortion({ amount: planned, unit }),
        color: GROUP_LOOKS[group].color,
      }))
    : nutrientsSchema.keyof().options.map(key => ({
        name: t(`common.nutrients.${key}`),
        amount: formatNutrient(key, plan[key]),
        color: nutrientColors[key],
      }));
  const water = {
    name: t('common.nutrients.water'),
    amount: formatGlasses(plan.waterGlasses),
    color: nutrientColors.water,
  };

  return (
    <>
      <LeadCard eyebrow={t(atLeast ? 'profile.preview.eyebrowAtLeast' : 'profile.preview.eyebrow')}>
        <Row gap="none" wrap style={styles.targets}>
          {[...food, water].map(({ name, amount, color }) => (
            <Stack
              key={name}
              accessible
              gap="none"
              style={[styles.target, { borderLeftColor: colors[color] }]}
            >
              <Text variant="value">{amount}</Text>
              <Text variant="caption" color="soft">
                {name}
              </Text>
            </Stack>
          ))}
        </Row>
      </LeadCard>
      <Card label={t('profile.preview.meals')}>
        {plan.meals.map(meal => (
          <Row key={meal.key} gap="md" accessible>
            <Icon icon={SLOT_ICONS[meal.slot]} color="mint" size={18} />
            <RowText title={slotName(meal)} value={formatTime(meal.time)} />
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  targets: { rowGap: space.lg },
  target: { minWidth: '50%', paddingHorizontal: space.md, borderLeftWidth: 3 },
});
