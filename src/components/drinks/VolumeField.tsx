import { DRINK_ML } from '@topoff/core/schemas/logs';
import { flOzToMl, GLASS_ML, type Units } from '@topoff/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGlasses, formatVolume } from '../../i18n/formatAmounts';
import { volumeIn, type Conversion } from '../forms/measures';
import { NumberField, type NumberFieldProps } from '../forms/NumberField';
import { Pills } from '../forms/Pills';
import { Segments } from '../Segments';
import { Stack } from '../Stack';

interface Props extends Omit<NumberFieldProps, 'label' | 'range'> {
  units: Units;
  bottlesMl: readonly number[];
}

const GLASSES: Conversion = {
  toTyped: ml => ml / GLASS_ML,
  toStored: glasses => Math.round(glasses * GLASS_ML),
};

const COMMON_ML = {
  metric: [GLASS_ML, 330, 500],
  imperial: [8, 12, 16].map(flOzToMl),
  glasses: [0.5, 1, 2].map(GLASSES.toStored),
};

/** A volume in ml, typed or picked in the viewer's own unit or in glasses. */
export function VolumeField({ units, bottlesMl, ...field }: Props) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<Units | 'glasses'>(units);
  const inGlasses = unit === 'glasses';
  const sizes = new Set([...(inGlasses ? [] : bottlesMl), ...COMMON_ML[unit]]);
  return (
    <Stack>
      <Segments<Units | 'glasses'>
        label={t('drinks.measure')}
        options={[
          { value: 'metric', label: t('units.symbols.ml') },
          { value: 'imperial', label: t('units.symbols.flOz') },
          { value: 'glasses', label: t('drinks.glasses') },
        ]}
        value={unit}
        onChange={setUnit}
      />
      <NumberField
        {...field}
        {...(inGlasses ? { suffix: t('drinks.glasses'), conversion: GLASSES } : volumeIn(unit))}
        label={t('drinks.amount')}
        range={DRINK_ML}
        selectTextOnFocus
      />
      <Pills<number>
        label={t('drinks.sizes')}
        hideLabel
        options={[...sizes]
          .sort((a, b) => a - b)
          .map(ml => ({
            value: ml,
            label: inGlasses ? formatGlasses(GLASSES.toTyped(ml)) : formatVolume(ml, unit),
          }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
