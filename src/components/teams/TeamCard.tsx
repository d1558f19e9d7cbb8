import type { Team } from '@topoff/core/schemas/team';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { formatDay, formatTime } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ownerNameOf, sizeText } from './wording';

interface Props {
  team: Team;
  owned: boolean;
  today: string;
  onPress(): void;
}

export function TeamCard({ team, owned, today, onPress }: Props) {
  const { t } = useTranslation();
  const { name, entitled, nextWorkout: next } = team;
  const facts = [
    sizeText(team),
    !owned && t('links.teams.owner', { name: ownerNameOf(team) }),
    !entitled && t('teams.card.locked'),
  ];
  return (
    <Tappable onPress={onPress}>
      <Card>
        <Row gap="md">
          <IconTile icon={entitled ? Shield : Lock} color={entitled ? 'water' : 'soft'} size={44} />
          <Stack gap="none" grow>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption" color="secondary">
              {formatFacts(facts)}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} color="secondary" size={18} />
        </Row>
        <Divider />
        <Row>
          <Icon
            icon={next?.game ? Trophy : CalendarDays}
            color={next ? 'mint' : 'secondary'}
            size={16}
          />
          <Text variant="captionStrong" color={next ? 'soft' : 'secondary'} grow>
            {next
              ? t('teams.card.workout', {
                  day: formatDay(next.date, today),
                  time: formatTime(next.startTime),
                  type: next.type,
                })
              : t('teams.card.noWorkout')}
          </Text>
        </Row>
      </Card>
    </Tappable>
  );
}
