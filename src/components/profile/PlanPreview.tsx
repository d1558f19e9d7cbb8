import { MACROS, type Nutrients } from '@topoff/core/nutrients';
import { plateOf, type GroupProgress } from '@topoff/core/progress/plate';
import type { DayPlan } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatGlasses, formatNutrient, formatPortion } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { colors, nutrientColors, space, type ColorName } from '../../theme/tokens';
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

interface TargetProps {
  name: string;
  amount: string;
  color: ColorName;
  narrow?: boolean;
}

function Target({ name, amount, color, narrow }: TargetProps) {
  const edge = { borderLeftColor: colors[color] };
  return (
    <Stack accessible gap="none" style={[styles.target, narrow && styles.narrow, edge]}>
      <Text variant={narrow ? 'subheading' : 'value'}>{amount}</Text>
      <Text variant="caption" color="soft">
        {name}
      </Text>
    </Stack>
  );
}

export function PlanPreview({ plan, plate, atLeast }: Props) {
  const { t } = useTranslation();
  const portion = ({ group, unit, planned }: GroupProgress) => ({
    name: t(`common.foodGroups.${group}`),
    amount: formatPortion({ amount: planned, unit }),
    color: GROUP_LOOKS[group].color,
  });
  const figure = (key: keyof Nutrients) => ({
    name: t(`common.nutrients.${key}`),
    amount: formatNutrient(key, plan[key]),
    color: nutrientColors[key],
    narrow: key !== 'kcal',
  });
  const water = {
    name: t('common.nutrients.water'),
    amount: formatGlasses(plan.waterGlasses),
    color: nutrientColors.water,
  };
  const targets = plate
    ? [...plateOf(plan.meals, []).map(portion), water]
    : [figure('kcal'), water, ...MACROS.map(figure)];

  return (
    <>
      <LeadCard eyebrow={t(atLeast ? 'profile.preview.eyebrowAtLeast' : 'profile.preview.eyebrow')}>
        <Row gap="none" wrap>
          {targets.map(target => (
            <Target key={target.name} {...target} />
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
  target: {
    minWidth: '50%',
    marginVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderLeftWidth: 3,
  },
  narrow: { minWidth: '33%' },
});
