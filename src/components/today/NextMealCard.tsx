import type { MenuSlot } from '@topoff/core/food/menu';
import { isLongPast } from '@topoff/core/progress/nextMeal';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatServings } from '../../i18n/formatAmounts';
import { formatDuration, formatTime } from '../../i18n/formatDates';
import { Button } from '../Button';
import { DishPicture } from '../dishes/DishPicture';
import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { LeadCard } from '../LeadCard';
import { WithheldBanner } from '../meals/WithheldBanner';
import { useAmountText } from '../meals/useAmountText';
import { keepingAmountsWhole } from '../meals/wording';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TapArea } from '../TapArea';
import { Text } from '../Text';
import { SLOT_ICONS, slotName } from './slots';

export interface NextMealFacts {
  slot: MenuSlot;
  minutesUntil: number;
  plate: boolean;
  /** The dietitian behind an assigned meal. */
  assignedBy?: string | null;
}

interface Props extends NextMealFacts {
  /** Without them the card is only to read. */
  actions?: { log(): Promise<void>; swap(): void; open(): void };
}

interface ButtonsProps extends Required<Pick<Props, 'actions'>> {
  empty: boolean;
  assigned: boolean;
}

const Buttons = memo(function ({ empty, assigned, actions }: ButtonsProps) {
  const { t } = useTranslation();
  if (empty) {
    return <Button pill icon={Search} label={t('today.next.find')} onPress={actions.open} />;
  }
  return (
    <Row wrap>
      <Button pill grow icon={Check} label={t('today.next.log')} onPress={actions.log} />
      {!assigned && (
        <Button pill variant="secondary" label={t('meals.swap.action')} onPress={actions.swap} />
      )}
      <IconButton
        icon={Search}
        variant="raised"
        label={t('today.next.other')}
        onPress={actions.open}
      />
    </Row>
  );
});

export function NextMealCard({ slot, minutesUntil, plate, assignedBy, actions }: Props) {
  const { t } = useTranslation();
  const amountText = useAmountText(plate);
  const { target, withheld } = slot;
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
    <LeadCard testID="lead-card">
      <TapArea onPress={actions?.open}>
        <Stack gap="sm">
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
        </Stack>
      </TapArea>
      {main && (
        <Text variant="captionStrong" color="mint">
          {assigned ? pickedBy() : t(`meals.reasons.${slot.reason}`)}
        </Text>
      )}
      {withheld.length > 0 && <WithheldBanner withheld={withheld} />}
      {actions && <Buttons empty={!main} assigned={assigned} actions={actions} />}
    </LeadCard>
  );
}

const styles = StyleSheet.create({ when: { flexShrink: 1 } });
