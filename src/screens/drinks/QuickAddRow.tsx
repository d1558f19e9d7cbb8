import { PLAIN_WATER, WATER_ID } from '@topoff/core/schemas/catalog';
import { MAX_BOTTLES, type Athlete } from '@topoff/core/schemas/profile';
import { GLASS_ML } from '@topoff/core/units';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QuickAddButton } from '../../components/drinks/QuickAddButton';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/useSheet';
import { formatVolume } from '../../i18n/formatAmounts';
import { useCatalog } from '../../state/useCatalog';
import { useUnits } from '../../state/usePreferences';
import { BottlesSheet } from './BottlesSheet';
import { useLogDrink } from './useLogDrink';

export const QuickAddRow = memo(function ({ athlete, date }: { athlete: Athlete; date: string }) {
  const { t } = useTranslation();
  const units = useUnits();
  const catalog = useCatalog();
  const water = catalog.data?.beverages.find(({ id }) => id === WATER_ID) ?? PLAIN_WATER;
  const logDrink = useLogDrink(athlete.userId, date);
  const bottles = useSheet<Athlete>();
  if (!catalog.data && !catalog.error) return null;
  // On a small phone a second row would lie under the toast, where another tap could hit Undo.
  const unitsBelow = athlete.bottlesMl.length === MAX_BOTTLES;

  return (
    <>
      <Row wrap align="stretch">
        <QuickAddButton
          label={t('drinks.glass')}
          aria-label={t('drinks.addGlass')}
          onPress={() => logDrink(water, GLASS_ML)}
        />
        {athlete.bottlesMl.map((ml, place) => {
          const volume = formatVolume(ml, units);
          return (
            <QuickAddButton
              key={place}
              label={t('drinks.bottle', {
                volume: unitsBelow ? volume.replace(' ', '\n') : volume,
              })}
              aria-label={t('drinks.addBottle', { volume })}
              onPress={() => logDrink(water, ml)}
            />
          );
        })}
        {athlete.bottlesMl.length === 0 && (
          <Button
            small
            variant="secondary"
            label={t('drinks.bottles.add')}
            onPress={() => bottles.open(athlete)}
          />
        )}
      </Row>
      {bottles.subject && (
        <BottlesSheet key={bottles.key} {...bottles.props} athlete={bottles.subject} />
      )}
    </>
  );
});
