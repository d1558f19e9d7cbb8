import type { DealtMeal } from '@topoff/core/progress/day';
import { plateOf, type GroupProgress } from '@topoff/core/progress/plate';
import { useTranslation } from 'react-i18next';
import { formatFraction, formatPortion } from '../../i18n/formatAmounts';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { GROUP_LOOKS } from '../today/foodGroups';
import { Plate } from '../today/Plate';
import { AmountBar } from './AmountBar';
import { MealCard } from './MealCard';
import { TargetBars } from './TargetBars';

interface Props {
  dealt: DealtMeal;
  lead: boolean;
  minor: boolean;
  plate: boolean;
}

function GroupBar({ group, unit, planned, eaten, started }: GroupProgress & { started: boolean }) {
  const { t } = useTranslation();
  const met = eaten >= planned;
  const amount = formatPortion({ amount: Math.max(planned, eaten), unit });
  return (
    <AmountBar
      label={t(`common.foodGroups.${group}`)}
      color={GROUP_LOOKS[group].color}
      progress={eaten / planned}
      eaten={started && !met ? formatFraction(eaten) : null}
      target={met ? t('meals.targets.met', { amount }) : amount}
    />
  );
}

export function MealTargetsCard({ dealt: { meal, logs, eaten }, lead, minor, plate }: Props) {
  const { t } = useTranslation();
  const started = logs.length > 0;
  const groups = plateOf([meal], logs);
  return (
    <MealCard
      testID="meal-targets"
      lead={lead}
      label={t(minor ? 'meals.targets.atLeast' : 'meals.targets.label')}
    >
      {plate ? (
        <Plate groups={groups} />
      ) : (
        <>
          <TargetBars target={meal} eaten={started ? eaten : null} />
          <Divider />
          <Row gap="md" align="flex-end" justify="space-between" wrap>
            {groups
              .filter(({ planned }) => planned > 0)
              .map(group => (
                <GroupBar key={group.group} {...group} started={started} />
              ))}
          </Row>
        </>
      )}
    </MealCard>
  );
}
