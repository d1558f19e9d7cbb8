import type { DayPlan, MealSlot } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatGlasses, formatKcal, formatNumber } from '../../i18n/formatAmounts';
import { formatDay, formatTime } from '../../i18n/formatDates';
import { Divider } from '../Divider';
import { Icon } from '../icons/Icon';
import { LeadCard } from '../LeadCard';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SLOT_ICONS, slotName } from '../today/slots';
import { ChangeLine } from './ChangeLine';

interface Props {
  before: DayPlan;
  after: DayPlan;
  today: string;
  plate: boolean;
}

function fuelChange(before: DayPlan, after: DayPlan) {
  if (after.kcal === before.kcal) return 'same';
  return after.kcal > before.kcal ? 'more' : 'matched';
}

function MealLine({ meal, was }: { meal: MealSlot; was: MealSlot | undefined }) {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <Icon icon={SLOT_ICONS[meal.slot]} color="soft" size={16} />
      <Row grow wrap>
        <Text>{slotName(meal)}</Text>
        {was?.time !== meal.time && (
          <Text variant="caption" color="mint">
            {was
              ? t('schedule.preview.was', { time: formatTime(was.time) })
              : t('schedule.preview.new')}
          </Text>
        )}
        <Text variant="strong" style={styles.time}>
          {formatTime(meal.time)}
        </Text>
      </Row>
    </Row>
  );
}

export function PlanChangeCard({ before, after, today, plate }: Props) {
  const { t } = useTranslation();
  const energy = plate
    ? { after: t(`schedule.preview.${fuelChange(before, after)}`) }
    : {
        before: before.kcal === after.kcal ? undefined : formatNumber(before.kcal),
        after: formatKcal(after.kcal),
      };
  return (
    <LeadCard
      testID="plan-change"
      eyebrow={t('schedule.preview.label', { day: formatDay(after.date, today) })}
    >
      <Row gap="xxl" wrap>
        <ChangeLine label={t('common.nutrients.kcal')} {...energy} />
        <ChangeLine
          label={t('common.nutrients.water')}
          before={
            before.waterGlasses === after.waterGlasses
              ? undefined
              : formatNumber(before.waterGlasses)
          }
          after={formatGlasses(after.waterGlasses)}
        />
      </Row>
      <Divider />
      <Stack gap="sm">
        {after.meals.map(meal => (
          <MealLine
            key={meal.key}
            meal={meal}
            was={before.meals.find(({ key }) => key === meal.key)}
          />
        ))}
      </Stack>
    </LeadCard>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: 'auto' } });
