import type { FoodGroup } from '@topoff/core/nutrients';
import type { GroupProgress } from '@topoff/core/progress/plate';
import Star from 'lucide-react-native/icons/star';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFraction, formatPortion } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { colors, space } from '../../theme/tokens';
import { clampProgress, progressProps } from '../progressProps';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTrailing } from '../useTrailing';
import { GROUP_LOOKS } from './foodGroups';
import { PlatePicture } from './PlatePicture';

interface Props {
  groups: readonly GroupProgress[];
  /** Where the day can change, so that another day's picture shows at once. */
  date?: string;
}

const shareOf = ({ eaten, planned }: GroupProgress) => clampProgress(eaten / planned);

const GroupStar = memo(function ({ group, earned }: { group: FoodGroup; earned: boolean }) {
  const color = colors[GROUP_LOOKS[group].color];
  return <Star aria-hidden size={16} color={color} fill={earned ? color : 'none'} />;
});

const GroupRow = memo(function (progress: GroupProgress) {
  const { group, unit, planned, eaten } = progress;
  const name = useMemo(() => t(`common.foodGroups.${group}`), [group]);
  const target = useMemo(() => formatPortion({ amount: planned, unit }), [planned, unit]);
  const amount =
    eaten >= planned
      ? t('today.plate.filled', { amount: formatPortion({ amount: eaten, unit }) })
      : t('today.targets.spoken', { eaten: formatFraction(eaten), target });
  return (
    <Row {...progressProps(name, shareOf(progress), amount)}>
      <GroupStar group={group} earned={eaten >= planned} />
      <View>
        <Text variant="small">{name}</Text>
        <Text variant="small" color="secondary">
          {amount}
        </Text>
      </View>
    </Row>
  );
});

const Picture = memo(function ({ groups }: Props) {
  return <PlatePicture places={groups.map(one => ({ group: one.group, share: shareOf(one) }))} />;
});

/** Progress in kitchen measures, with no kcal or grams. A full group earns its star. */
export function Plate({ date, groups }: Props) {
  // As with the rings, the figures come first and the picture fills after them.
  const drawn = useTrailing(groups, date);
  const listed = groups.filter(one => one.planned + one.eaten > 0);
  return (
    <Row lineGap="md" justify="space-evenly" wrap style={styles.whole}>
      <Picture groups={drawn} />
      <Stack gap="xs">
        {listed.map(one => (
          <GroupRow key={one.group} {...one} />
        ))}
      </Stack>
    </Row>
  );
}

// Borrows some of the card's padding, or the glass would touch the stars on a small phone.
const styles = StyleSheet.create({ whole: { marginHorizontal: -space.sm } });
