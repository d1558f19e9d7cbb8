import { alternativesFor, type MenuSlot } from '@topoff/core/food/menu';
import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog } from '@topoff/core/schemas/catalog';
import { AlternativeRow } from '../../components/meals/AlternativeRow';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCatalog } from '../../state/useCatalog';
import { useJournalActions } from '../../state/useJournal';

interface Subject {
  athlete: Athlete;
  day: Day;
  slot: MenuSlot;
  plate: boolean;
}

interface ListProps extends Subject {
  catalog: Catalog;
  onPick(mealId: string): Promise<void>;
}

interface Props extends Subject {
  visible: boolean;
  onClose(): void;
}

function Alternatives({ catalog, athlete, day, slot, plate, onPick }: ListProps) {
  const { t } = useTranslation();
  // Fixed at opening, since a pick would reorder the list while the sheet slides away.
  const [alternatives] = useState(() => alternativesFor(catalog, athlete, day, slot.target.key));
  if (alternatives.length === 0) return <Text color="soft">{t('meals.swap.none')}</Text>;
  return (
    <Stack gap="sm">
      {alternatives.map(({ mealId, helpings }) => (
        <AlternativeRow
          key={mealId}
          helpings={helpings}
          plate={plate}
          onPick={() => onPick(mealId)}
        />
      ))}
    </Stack>
  );
}

export function SwapSheet({ visible, onClose, ...subject }: Props) {
  const { t } = useTranslation();
  const { athlete, day, slot } = subject;
  const actions = useJournalActions(athlete.userId);
  const catalog = useCatalog();

  async function pick(mealId: string | null) {
    await actions.setSwap(day.date, slot.target.key, mealId);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('meals.swap.title')}
      subtitle={t(`meals.reasons.${slot.reason}`)}
      onClose={onClose}
      footer={
        slot.source === 'swapped' && (
          <Button variant="secondary" label={t('meals.swap.original')} onPress={() => pick(null)} />
        )
      }
    >
      <Loaded from={catalog}>
        {data => <Alternatives {...subject} catalog={data} onPick={pick} />}
      </Loaded>
    </Sheet>
  );
}
