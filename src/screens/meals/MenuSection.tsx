import { leftToLog } from '@topoff/core/food/menu';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MenuCard } from '../../components/meals/MenuCard';
import { WithheldBanner } from '../../components/meals/WithheldBanner';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/useSheet';
import type { OpenMeal } from './openMeal';
import { SwapSheet } from './SwapSheet';
import type { MealLogger } from './useMealLogger';
import { useMenu } from './useMenu';

interface Props {
  open: OpenMeal;
  logger: MealLogger;
  lead: boolean;
}

export function MenuSection({ open, logger, lead }: Props) {
  const { t } = useTranslation();
  const { athlete, day, meal, logs, plate, canLog } = open;
  const swapping = useSheet();
  const slot = useMenu(athlete, day)?.find(({ target }) => target.key === meal.key);
  if (!slot) return null;

  const left = leftToLog(slot.helpings, logs);
  const done = left.length === 0;
  const action = left.length < slot.helpings.length ? 'logRest' : 'log';
  const assignedBy = day.assignment?.assignedByName ?? null;

  return (
    <>
      <WithheldBanner withheld={slot.withheld} />
      <MenuCard slot={slot} assignedBy={assignedBy} lead={lead} plate={plate}>
        {canLog && (
          <Row wrap>
            <Button
              pill
              grow
              variant={lead && !done ? 'primary' : 'secondary'}
              icon={Check}
              label={t(`meals.menu.${done ? 'done' : action}`)}
              disabled={done}
              onPress={() => logger.addAll(left)}
            />
            {slot.source !== 'assigned' && !done && (
              <Button
                pill
                variant="secondary"
                label={t('meals.swap.action')}
                onPress={swapping.open}
              />
            )}
          </Row>
        )}
      </MenuCard>
      <SwapSheet {...swapping.props} athlete={athlete} day={day} slot={slot} plate={plate} />
    </>
  );
}
