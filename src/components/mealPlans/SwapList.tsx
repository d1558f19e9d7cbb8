import type { PlanConflict } from '@topoff/core/schemas/mealPlan';
import { swapGroupsOf } from '@topoff/core/staff/swapGroups';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ListRow';
import { ProblemChips } from '../meals/ProblemChips';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { slotName } from '../today/slots';

export function SwapList({ conflicts }: { conflicts: readonly PlanConflict[] }) {
  const { t } = useTranslation();
  const count = new Set(conflicts.map(conflict => conflict.athleteId)).size;
  if (count === 0) return <Banner tone="success" message={t('mealPlans.preview.noConflicts')} />;
  return (
    <Stack gap="sm">
      <SectionLabel flush>{t('mealPlans.preview.swaps', { count })}</SectionLabel>
      {swapGroupsOf(conflicts).map(({ key, slot, mealName, swapName, problems, names }) => (
        <ListRow
          key={key}
          testID="swap"
          title={names.join(', ')}
          subtitle={t('common.labeled', {
            label: slotName({ slot }),
            value: mealName ?? t('mealPlans.editor.gone'),
          })}
        >
          <ProblemChips problems={problems} />
          <Row align="flex-start">
            <Icon icon={CornerDownRight} color="mint" size={16} bold />
            <Text variant="captionStrong" color="mint" grow>
              {swapName
                ? t('mealPlans.preview.swappedFor', { name: swapName })
                : t('mealPlans.preview.noSwap')}
            </Text>
          </Row>
        </ListRow>
      ))}
      <Text variant="caption" color="secondary">
        {t('meals.checkPacket')}
      </Text>
    </Stack>
  );
}
