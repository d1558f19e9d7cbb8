import { useNavigation } from '@react-navigation/native';
import type { MenuSlot } from '@topoff/core/food/menu';
import type { NextMeal } from '@topoff/core/progress/nextMeal';
import { memo, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Loaded } from '../../components/Loaded';
import { NextMealCard, type NextMealFacts } from '../../components/today/NextMealCard';
import { useSheet } from '../../components/useSheet';
import { t } from '../../i18n/i18n';
import { useCatalog } from '../../state/useCatalog';
import { SwapSheet } from '../meals/SwapSheet';
import { useLogHelpings } from '../meals/useLogHelpings';
import { useMenu } from '../meals/useMenu';
import type { AthleteDay } from './LoadedDay';

interface Props extends AthleteDay {
  next: NextMeal;
  plate: boolean;
  readOnly: boolean;
}

interface LeadProps extends NextMealFacts {
  athleteId: string;
  date: string;
  readOnly: boolean;
  onSwap(slot: MenuSlot): void;
}

const CARD_HEIGHT = [210];

// Takes no logs, so that a glass of water doesn't redraw it.
const Lead = memo(function ({ athleteId, date, readOnly, onSwap, ...facts }: LeadProps) {
  const navigation = useNavigation();
  const logHelpings = useLogHelpings(athleteId, date);
  const { target, helpings } = facts.slot;
  const log = useLatestCallback(() => logHelpings(target, helpings));
  const swap = useLatestCallback(() => onSwap(facts.slot));
  const open = useLatestCallback(() =>
    navigation.navigate('MealDetail', { athleteId, date, slotKey: target.key }),
  );
  const actions = useMemo(() => ({ log, swap, open }), [log, swap, open]);
  return <NextMealCard {...facts} actions={readOnly ? undefined : actions} />;
});

export function NextMealSection({ athlete, day, next, plate, readOnly }: Props) {
  const catalog = useCatalog();
  const swapping = useSheet<MenuSlot>();
  const menu = useMenu(athlete, day) ?? [];
  const data = menu.find(({ target }) => target.key === next.meal.key);
  return (
    <>
      <Loaded
        from={{ ...catalog, data }}
        heights={CARD_HEIGHT}
        errorTitle={t('today.next.noCatalog')}
      >
        {slot => (
          <Lead
            athleteId={athlete.userId}
            date={day.date}
            slot={slot}
            menu={menu}
            minute={next.meal.minute - next.minutesUntil}
            plate={plate}
            assignedBy={day.assignment?.assignedByName}
            readOnly={readOnly}
            onSwap={swapping.open}
          />
        )}
      </Loaded>
      {swapping.subject && (
        <SwapSheet
          key={swapping.key}
          {...swapping.props}
          athlete={athlete}
          day={day}
          slot={swapping.subject}
          plate={plate}
        />
      )}
    </>
  );
}
