import type { PlanConflict } from '@topoff/core/schemas/mealPlan';
import { swapGroupsOf, type Swap } from '@topoff/core/staff/swapGroups';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Icon } from '../icons/Icon';
import { ProblemChips } from '../meals/ProblemChips';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { slotName } from '../today/slots';

function SwapLines({ swap: { slot, mealName, swapName, problems } }: { swap: Swap }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row wrap lineGap="xs">
        <Text variant="caption" color="soft">
          {t('common.labeled', { label: slotName({ slot }), value: mealName ?? '' })}
        </Text>
        <ProblemChips problems={problems} />
      </Row>
      <Row align="flex-start">
        <Icon icon={CornerDownRight} color="mint" size={16} bold />
        <Text variant="captionStrong" color="mint" grow>
          {swapName
            ? t('mealPlans.preview.swappedFor', { name: swapName })
            : t('mealPlans.preview.noSwap')}
        </Text>
      </Row>
    </Stack>
  );
}

export function SwapList({ conflicts }: { conflicts: readonly PlanConflict[] }) {
  const { t } = useTranslation();
  const count = new Set(conflicts.map(conflict => conflict.athleteId)).size;
  if (count === 0) return <Banner tone="success" message={t('mealPlans.preview.noConflicts')} />;
  return (
    <Stack gap="sm">
      <SectionLabel flush>{t('mealPlans.preview.swaps', { count })}</SectionLabel>
      {swapGroupsOf(conflicts).map(({ key, names, swaps }) => (
        <Card key={key} testID="swap" gap="sm">
          <Text variant="strong">{names.join(', ')}</Text>
          {swaps.map(swap => (
            <SwapLines key={`${swap.slot} ${swap.mealId} ${swap.swapId}`} swap={swap} />
          ))}
        </Card>
      ))}
      <Text variant="caption" color="secondary">
        {t('meals.checkPacket')}
      </Text>
    </Stack>
  );
}
