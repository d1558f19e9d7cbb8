import type { FoodGroup } from '@topoff/core/nutrients';
import type { GroupProgress } from '@topoff/core/progress/plate';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFraction, formatPortion } from '../../i18n/formatAmounts';
import { colors } from '../../theme/tokens';
import { clampProgress, progressProps } from '../progressProps';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { GROUP_LOOKS } from './foodGroups';
import { PlatePicture } from './PlatePicture';

/** Progress in kitchen measures, with no kcal or grams. A full group earns its star. */
export function Plate({ groups }: { groups: readonly GroupProgress[] }) {
  const { t } = useTranslation();
  const shares = new Map(groups.map(one => [one.group, clampProgress(one.eaten / one.planned)]));
  const shareOf = (group: FoodGroup) => shares.get(group) ?? 0;

  function renderGroup({ group, unit, planned, eaten }: GroupProgress) {
    const name = t(`common.foodGroups.${group}`);
    const color = colors[GROUP_LOOKS[group].color];
    const amount =
      eaten >= planned
        ? t('today.plate.filled', { amount: formatPortion({ amount: eaten, unit }) })
        : t('today.targets.spoken', {
            eaten: formatFraction(eaten),
            target: formatPortion({ amount: planned, unit }),
          });
    return (
      <Row key={group} {...progressProps(name, shareOf(group), amount)}>
        <View aria-hidden>
          <Star size={16} color={color} fill={eaten >= planned ? color : 'none'} />
        </View>
        <View>
          <Text variant="small">{name}</Text>
          <Text variant="small" color="secondary">
            {amount}
          </Text>
        </View>
      </Row>
    );
  }

  return (
    <Row gap="none" lineGap="md" justify="space-evenly" wrap>
      <PlatePicture shareOf={shareOf} />
      <Stack gap="xs">{groups.filter(one => one.planned + one.eaten > 0).map(renderGroup)}</Stack>
    </Row>
  );
}
