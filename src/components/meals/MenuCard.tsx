import type { MenuSlot } from '@topoff/core/food/menu';
import { nutrientsOf } from '@topoff/core/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { DishPicture } from '../dishes/DishPicture';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { MealCard } from './MealCard';
import { NutrientChips } from './NutrientChips';
import { useAmountText } from './useAmountText';
import { keepingAmountsWhole } from './wording';

interface Props {
  slot: MenuSlot;
  assignedBy: string | null;
  lead: boolean;
  plate: boolean;
  children?: ReactNode;
}

export function MenuCard({ slot, assignedBy, lead, plate, children }: Props) {
  const { t } = useTranslation();
  const amountText = useAmountText(plate);
  const [main, ...sides] = slot.helpings;
  if (!main) return <Banner title={t('meals.menu.noneTitle')} message={t('meals.menu.none')} />;
  const why =
    slot.source === 'assigned'
      ? assignedBy && t('meals.menu.assignedBy', { name: assignedBy })
      : t(`meals.reasons.${slot.reason}`);

  return (
    <MealCard testID="meal-menu" lead={lead} label={t(`meals.menu.${slot.source}`)}>
      <Stack gap="xs">
        <Row gap="md">
          <Stack gap="xs" grow>
            <Text variant={lead ? 'heading' : 'subheading'} role="heading">
              {main.serving.name}
            </Text>
            <Text variant="caption" color="soft">
              {keepingAmountsWhole(amountText(main))}
            </Text>
          </Stack>
          <DishPicture name={main.serving.name} size={68} />
        </Row>
        {sides.map((side, index) => (
          <Text key={index} variant="caption" color="soft">
            <Text variant="captionStrong">{t('meals.menu.side', { name: side.serving.name })}</Text>{' '}
            {amountText(side)}
          </Text>
        ))}
        {why ? (
          <Text variant="captionStrong" color="mint">
            {why}
          </Text>
        ) : null}
      </Stack>
      {!plate && <NutrientChips nutrients={nutrientsOf(slot.helpings)} />}
      {children}
    </MealCard>
  );
}
