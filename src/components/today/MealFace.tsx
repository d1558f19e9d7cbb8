import type { MenuSlot } from '@topoff/core/food/menu';
import { isLongPast } from '@topoff/core/progress/nextMeal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatServings } from '../../i18n/formatAmounts';
import { formatDuration, formatTime } from '../../i18n/formatDates';
import { DishPicture } from '../dishes/DishPicture';
import { Icon } from '../icons/Icon';
import { useAmountText } from '../meals/useAmountText';
import { keepingAmountsWhole } from '../meals/wording';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SLOT_ICONS, slotName } from './slots';

export interface MealFacts {
  slot: MenuSlot;
  /** Now, counted from the midnight of the meal's day. */
  minute: number;
  plate: boolean;
  /** The dietitian behind an assigned meal. */
  assignedBy?: string | null;
}

/** What the lead card says of one meal. */
export function MealFace({ slot, minute, plate, assignedBy }: MealFacts) {
  const { t } = useTranslation();
  const amountText = useAmountText(plate);
  const { target } = slot;
  const minutesUntil = target.minute - minute;
  const [main, ...sides] = slot.helpings;
  const assigned = slot.source === 'assigned';
  const pickedBy = () =>
    assignedBy ? t('today.next.pickedBy', { name: assignedBy }) : t('today.next.picked');
  const extras = sides.map(({ serving: { name }, servings }) =>
    servings === 1
      ? t('today.next.side', { name })
      : t('today.next.sideServings', { name, servings: formatServings(servings) }),
  );

  return (
    <Stack gap="sm" justify="space-between" style={styles.face}>
      <Row justify="space-between" wrap>
        <Row style={styles.when}>
          <Icon icon={SLOT_ICONS[target.slot]} color="mint" size={15} bold />
          <Text variant="eyebrow" color="mint">
            {t('today.next.eyebrow', { meal: slotName(target), time: formatTime(target.time) })}
          </Text>
        </Row>
        <Text variant="captionStrong">
          {minutesUntil > 0
            ? t('today.next.soon', { gap: formatDuration(minutesUntil) })
            : t(isLongPast(minutesUntil) ? 'today.next.earlier' : 'today.next.now')}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Stack gap="xs" grow>
          <Text variant="heading" role="heading">
            {main?.serving.name ?? t('today.next.nothingSafe')}
          </Text>
          <Text variant="caption" color="soft">
            {main ? keepingAmountsWhole(amountText(main)) : t('today.next.nothingSafeWhy')}
          </Text>
          {extras.length > 0 && <Text variant="strong">{extras.join('  ')}</Text>}
        </Stack>
        {main && <DishPicture name={main.serving.name} size={68} />}
      </Row>
      {main && (
        <Text variant="captionStrong" color="mint">
          {assigned ? pickedBy() : t(`meals.reasons.${slot.reason}`)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ face: { flexGrow: 1 }, when: { flexShrink: 1 } });
