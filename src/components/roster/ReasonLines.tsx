import type { Attention } from '@topoff/core/schemas/attention';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Utensils from 'lucide-react-native/icons/utensils';
import { t } from '../../i18n/i18n';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconShape } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SLOT_ICONS } from '../today/slots';
import { reasonText, unloggedText } from './wording';

interface Props {
  attention: Attention;
  /** Says so when all is well, where no heading does. */
  reassure?: boolean;
}

const ICONS = {
  not_fueled: SLOT_ICONS.snack,
  missed_recovery: SLOT_ICONS.recovery,
  behind_on_energy: Utensils,
  behind_on_water: Droplet,
  under_target: TrendingDown,
};

function Line({ icon, color, text }: { icon: IconShape; color: ColorName; text: string }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={14} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

/** Never "On track" while the athlete's water card says "Behind pace". */
function Reassurance({ attention }: Pick<Props, 'attention'>) {
  return attention.behindWaterPace ? (
    <Line icon={Droplet} color="soft" text={t('roster.unflagged.behindWaterPace')} />
  ) : (
    <Line icon={CircleCheck} color="mint" text={t('roster.unflagged.onTrack')} />
  );
}

/** Why an athlete needs a word, and, in a neutral tone, what they haven't logged. */
export function ReasonLines({ attention, reassure }: Props) {
  const unlogged = unloggedText(attention);
  if (attention.state === 'ok' && !unlogged) {
    return reassure && <Reassurance attention={attention} />;
  }
  return (
    <Stack gap="none">
      {attention.reasons.map(reason => (
        <Line
          key={reason.kind}
          icon={ICONS[reason.kind]}
          color="warning"
          text={reasonText(reason, attention)}
        />
      ))}
      {unlogged ? <Line icon={CircleDashed} color="soft" text={unlogged} /> : null}
    </Stack>
  );
}
