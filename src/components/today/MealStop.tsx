import type { MenuSlot } from '@topoff/core/food/menu';
import type { MealSlot } from '@topoff/core/schemas/day';
import type { Workout } from '@topoff/core/schemas/workout';
import { GLASS_ML } from '@topoff/core/units';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplet from 'lucide-react-native/icons/droplet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { formatGlasses } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { Chip } from '../Chip';
import { Icon } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { UnsyncedChip } from '../UnsyncedChip';
import { useTrailing } from '../useTrailing';
import { placementText } from './placementText';
import { SLOT_ICONS, slotName } from './slots';
import { StopTick, TimelineStop } from './TimelineStop';

interface Props {
  date: string;
  meal: MealSlot;
  /** Undefined until the catalog has loaded. */
  menu: MenuSlot | undefined;
  workouts: readonly Workout[];
  /** The names of what was logged. Empty if nothing was. */
  eaten: string;
  /** Its time has gone by with nothing logged. */
  missed: boolean;
  waterMl: number;
  unsynced: boolean;
  last: boolean;
  onOpen(slotKey: string): void;
}

type DetailsProps = Omit<Props, 'date' | 'eaten' | 'onOpen'> & { food?: string; logged: boolean };

const Details = memo(function ({
  meal,
  menu,
  workouts,
  food,
  logged,
  missed,
  waterMl,
  unsynced,
  last,
}: DetailsProps) {
  const why = placementText(meal, workouts);
  const chips = [
    unsynced && <UnsyncedChip key="unsynced" />,
    waterMl > 0 && (
      <Chip key="water" icon={Droplet} color="water" label={formatGlasses(waterMl / GLASS_ML)} />
    ),
    !logged && menu?.source === 'assigned' && (
      <Chip key="assigned" icon={ClipboardList} color="mint" label={t('today.timeline.assigned')} />
    ),
    !logged && !!menu?.withheld.length && (
      <Chip
        key="withheld"
        icon={TriangleAlert}
        color="warning"
        label={t('today.timeline.withheld')}
      />
    ),
  ].filter(Boolean);

  return (
    <TimelineStop
      minute={meal.minute}
      icon={SLOT_ICONS[meal.slot]}
      color={missed ? 'secondary' : 'mint'}
      last={last}
    >
      <Stack gap="none">
        <Row gap="xs">
          <Row gap="xs" justify="space-between" grow wrap>
            <Text variant="strong">{slotName(meal)}</Text>
            {(logged || missed) && (
              <Text variant="small" color={logged ? 'mint' : 'secondary'}>
                {t(logged ? 'today.timeline.logged' : 'today.timeline.notLogged')}
              </Text>
            )}
          </Row>
          <Icon icon={ChevronRight} color="secondary" size={16} />
        </Row>
        {food ? (
          <Text variant="caption" color={missed ? 'secondary' : 'soft'}>
            {food}
          </Text>
        ) : null}
        {why ? (
          <Text variant="caption" color="secondary">
            {why}
          </Text>
        ) : null}
      </Stack>
      {chips.length > 0 && (
        <Row gap="xs" wrap>
          {chips}
        </Row>
      )}
    </TimelineStop>
  );
});

export const MealStop = memo(function ({ date, eaten, unsynced, onOpen, ...facts }: Props) {
  const logged = eaten !== '';
  const food = eaten || facts.menu?.helpings.map(({ serving }) => serving.name).join(' + ');
  return (
    <Tappable onPress={() => onOpen(facts.meal.key)}>
      {/* The remarks on the tick have the page laid out again, so they come a frame later. */}
      <Details
        {...facts}
        food={food}
        logged={useTrailing(logged, date)}
        unsynced={useTrailing(unsynced, date)}
      />
      <StopTick done={logged} color="mint" />
    </Tappable>
  );
});
