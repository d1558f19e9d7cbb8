import type { Problem } from '@topoff/core/food/restrictions';
import { poured } from '@topoff/core/journal/logs';
import type { DayTargets } from '@topoff/core/schemas/day';
import { drinkLogInputSchema, volumeSchema, type BeverageFacts } from '@topoff/core/schemas/logs';
import { GLASS_ML } from '@topoff/core/units';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { VolumeField } from '../../components/drinks/VolumeField';
import { WaterCup } from '../../components/drinks/WaterCup';
import { useTypedBinding } from '../../components/forms/useBinding';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { ProblemChips } from '../../components/meals/ProblemChips';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPercent, formatVolume } from '../../i18n/formatAmounts';
import { useUnits } from '../../state/usePreferences';

interface Props {
  beverage: BeverageFacts;
  problems: Problem[];
  /** Where the amount starts. */
  volumeMl: number;
  bottlesMl: readonly number[];
  targets: DayTargets;
  /** The day's water without this drink. */
  otherMl: number;
  saveLabel: string;
  onSave(volumeMl: number): Promise<void>;
  visible: boolean;
  onClose(): void;
  /** Once it has slid away after a save. */
  onDone?(): void;
  /** Shown in place of the form, which keeps its amount meanwhile. */
  picker?: ReactNode;
  children?: ReactNode;
}

const schema = drinkLogInputSchema.pick({ volumeMl: true });

/** How much of one beverage. */
export function DrinkSheet({
  beverage,
  problems,
  volumeMl,
  bottlesMl,
  targets,
  otherMl,
  saveLabel,
  onSave,
  visible,
  onClose,
  onDone,
  picker,
  children,
}: Props) {
  const { t } = useTranslation();
  const units = useUnits();
  const saved = useRef(false);
  const { control, submit, dirty } = useSchemaForm({
    schema,
    defaultValues: { volumeMl },
    async onSubmit(values) {
      if (saved.current) return;
      await onSave(values.volumeMl);
      saved.current = true;
      onClose();
    },
  });
  const field = useTypedBinding({ control, name: 'volumeMl' });
  const { waterMl } = poured(beverage, volumeSchema.safeParse(field.value).data ?? 0);
  // Once it is saved the day holds this drink, which must not count twice as the sheet slides away.
  const [totalBefore] = useState(otherMl);
  const totalMl = totalBefore + waterMl;
  const goalMl = targets.waterGlasses * GLASS_ML;
  const flagged = problems.length > 0;

  return (
    <Sheet
      visible={visible}
      title={picker ? t('drinks.change') : beverage.name}
      subtitle={
        picker ? undefined : t('drinks.waterShare', { percent: formatPercent(beverage.waterPct) })
      }
      dirty={dirty}
      onClose={onClose}
      onClosed={() => saved.current && onDone?.()}
      footer={
        !picker && (
          <Button
            variant={flagged ? 'danger' : 'primary'}
            label={flagged ? t('meals.ask.confirm') : saveLabel}
            onPress={submit}
          />
        )
      }
    >
      {picker || (
        <>
          {flagged && (
            <Banner tone="warning" title={t('meals.ask.title')}>
              <ProblemChips problems={problems} />
            </Banner>
          )}
          <Row gap="lg">
            <WaterCup progress={totalMl / goalMl} height={64} />
            <Stack gap="none" grow aria-live="polite">
              <Text variant="subheading">
                {t('drinks.adds', { volume: formatVolume(waterMl, units) })}
              </Text>
              <Text variant="caption" color="soft">
                {t('drinks.makes', {
                  drunk: formatVolume(totalMl, units),
                  goal: formatVolume(goalMl, units),
                })}
              </Text>
            </Stack>
          </Row>
          <VolumeField {...field} units={units} bottlesMl={bottlesMl} />
          {children}
        </>
      )}
    </Sheet>
  );
}
