import type { FoodOption } from '@topoff/core/food/options';
import { labelsOf } from '@topoff/core/food/restrictions';
import { scaleNutrients, waterIn } from '@topoff/core/nutrients';
import type { Serving } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { useState, type ReactNode } from 'react';
import { formatPortion } from '../../i18n/formatAmounts';
import { formatContents } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { NutrientChips } from './NutrientChips';
import { ProblemChips } from './ProblemChips';
import { ServingsStepper } from './ServingsStepper';
import { WaterChip } from './WaterChip';
import { useAmountText } from './useAmountText';

interface Props {
  visible: boolean;
  option: FoodOption;
  plate: boolean;
  units: Units;
  saveLabel: string;
  danger?: boolean;
  onSave(servings: number): unknown;
  onClose(): void;
  /** More fields, under the amount. */
  children?: ReactNode;
}

function contentsText(contains: Serving['contains']): string {
  const labels = labelsOf(contains);
  if (labels.length === 0) return t('meals.portion.containsNone');
  const known = labels.filter(label => label !== 'unknown');
  if (known.length === 0) return t('meals.portion.containsUnknown');
  return t(`meals.portion.${known.length < labels.length ? 'containsSome' : 'contains'}`, {
    contents: formatContents(known),
  });
}

export function PortionSheet({
  option,
  plate,
  units,
  saveLabel,
  danger,
  onSave,
  children,
  ...sheet
}: Props) {
  const { serving } = option.helping;
  const amountText = useAmountText(plate);
  const [servings, setServings] = useState(option.helping.servings);

  return (
    <Sheet
      {...sheet}
      title={serving.name}
      footer={
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={saveLabel}
          onPress={() => onSave(servings)}
        />
      }
    >
      <ProblemChips problems={option.conflicts} />
      <ServingsStepper
        label={t('meals.portion.servings')}
        hint={serving.servingDesc && amountText({ ...option.helping, servings })}
        value={servings}
        onChange={setServings}
      />
      <Stack gap="xs">
        {!plate && <NutrientChips nutrients={scaleNutrients(serving, servings)} />}
        <Row gap="xs" wrap>
          {serving.foodGroups.map(({ group, amount, unit }) => (
            <Chip
              key={group}
              label={`${t(`common.foodGroups.${group}`)} ${formatPortion({ amount: amount * servings, unit })}`}
            />
          ))}
          <WaterChip waterMl={waterIn({ serving, servings })} units={units} />
        </Row>
      </Stack>
      {children}
      <Text variant="caption" color="secondary">
        {contentsText(serving.contains)} {t('meals.checkPacket')}
      </Text>
    </Sheet>
  );
}
