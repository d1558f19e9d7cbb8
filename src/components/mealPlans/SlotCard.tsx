import type { Nutrients } from '@topoff/core/nutrients';
import type { MealSlot } from '@topoff/core/schemas/day';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatKcal } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../icons/IconTile';
import { TargetBars } from '../meals/TargetBars';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { SLOT_ICONS, slotName } from '../today/slots';

interface Props {
  target: MealSlot;
  /** Null while the slot is empty. */
  totals: Nutrients | null;
  onAdd?(): void;
  /** A row for each meal. */
  children: ReactNode;
}

export function SlotCard({ target, totals, onAdd, children }: Props) {
  const { t } = useTranslation();
  const meal = slotName(target);
  const time = formatTime(target.time);
  const empty = t('mealPlans.editor.emptySlot', { time, kcal: formatKcal(target.kcal) });
  return (
    <Card role="group" aria-label={meal}>
      <Row gap="md">
        <IconTile icon={SLOT_ICONS[target.slot]} color={totals ? 'mint' : 'soft'} />
        <RowText title={meal} subtitle={totals ? time : empty} />
        {onAdd && (
          <IconButton
            icon={Plus}
            variant="raised"
            label={t('mealPlans.editor.addTo', { meal })}
            onPress={onAdd}
          />
        )}
      </Row>
      {totals && (
        <>
          <Stack gap="sm">{children}</Stack>
          <TargetBars target={target} eaten={totals} />
        </>
      )}
    </Card>
  );
}
