import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '../../components/forms/Pills';
import { firstName } from '../../i18n/firstName';
import { useUser } from '../../state/useAccount';
import { useHeldAthletes, useToday } from '../../state/useAthlete';

const EVERYONE = 'everyone';

export type Household = ReturnType<typeof useHousehold>;

/** Whom a list is for: the athlete themself, or one or all of a parent's children. */
export function useHousehold(athleteId = EVERYONE) {
  const { t } = useTranslation();
  const viewerId = useUser().id;
  const held = useHeldAthletes();
  const [choice, setChoice] = useState(athleteId);
  const only = held.find(({ userId }) => userId === choice || held.length === 1);
  const athletes = useMemo(() => (only ? [only] : held), [only, held]);
  const today = useToday(athletes[0]?.userId);

  const picker = held.length > 1 && (
    <Pills<string>
      hideLabel
      label={t('prep.whose')}
      options={[
        { value: EVERYONE, label: t('prep.everyone') },
        ...held.map(child => ({ value: child.userId, label: firstName(child.displayName) })),
      ]}
      value={only?.userId ?? EVERYONE}
      onChange={setChoice}
    />
  );
  const childName = only?.userId === viewerId ? undefined : only?.displayName;
  return { athletes, only, today, childName, picker };
}
