import type { DealtMeal } from '@topoff/core/progress/day';
import { plateOf, type GroupProgress } from '@topoff/core/progress/plate';
import { formatFraction, formatPortion } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { GROUP_LOOKS } from '../today/foodGroups';
import { Plate } from '../today/Plate';
import { MealCard } from './MealCard';
import { TargetBars } from './TargetBars';

interface Props {
  dealt: DealtMeal;
  lead: boolean;
  minor: boolean;
  plate: boolean;
}

function portionText({ unit, planned, eaten }: GroupProgress): string {
  const amount = formatPortion({ amount: Math.max(planned, eaten), unit });
  if (eaten >= planned) return t('meals.targets.met', { amount });
  return eaten > 0
    ? t('meals.targets.progress', { eaten: formatFraction(eaten), target: amount })
    : amount;
}

function GroupChips({ groups }: { groups: readonly GroupProgress[] }) {
  return (
    <Row gap="xs" wrap>
      {groups
        .filter(({ planned }) => planned > 0)
        .map(progress => (
          <Chip
            key={progress.group}
            color={GROUP_LOOKS[progress.group].color}
            label={`${t(`common.foodGroups.${progress.group}`)} ${portionText(progress)}`}
          />
        ))}
    </Row>
  );
}

export function MealTargetsCard({ dealt: { meal, logs, eaten }, lead, minor, plate }: Props) {
  const Groups = plate && lead ? Plate : GroupChips;
  return (
    <MealCard
      testID="meal-targets"
      lead={lead}
      label={t(minor ? 'meals.targets.atLeast' : 'meals.targets.label')}
    >
      {!plate && <TargetBars target={meal} eaten={logs.length > 0 ? eaten : null} />}
      <Groups groups={plateOf([meal], logs)} />
    </MealCard>
  );
}
