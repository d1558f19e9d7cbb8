import { laterOf } from '@topoff/core/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Loaded } from '../../components/Loaded';
import { RestrictionChips } from '../../components/meals/RestrictionChips';
import { LastKnownCard } from '../../components/roster/LastKnownCard';
import { aboutText } from '../../components/roster/wording';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { DaySwitcher } from '../../components/today/DaySwitcher';
import { hasCode } from '../../services/api/failures';
import { useUser } from '../../state/useAccount';
import { useAthlete } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useDay } from '../../state/useJournal';
import { useRosterRow } from '../../state/useRosterRow';
import { AdjustmentsSection } from '../adjustments/AdjustmentsSection';
import { FatPointer } from '../adjustments/FatPointer';
import { AthleteGoalsSection } from '../goals/AthleteGoalsSection';
import { ChartsSection } from '../progress/ChartsSection';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';
import { ReadOnlyDay } from '../today/ReadOnlyDay';
import { useShownDate } from '../today/useShownDate';
import { AttentionBanner } from './AttentionBanner';
import { LinkEndedNotice } from './LinkEndedNotice';
import { MainActions } from './MainActions';
import { MoreSection } from './MoreSection';
import { StaffActions } from './StaffActions';

interface Props {
  athleteId: string;
  openAt?: { date?: string };
  /** Beside the roster, which has the banners, and needs no way back. */
  beside?: boolean;
  onLeave(): void;
}

/** Asks for what the day's cards need while the profile is on its way, and not after it. */
function HeadStart({ athleteId, date }: { athleteId: string; date: string }) {
  useDay(athleteId, date);
  useCatalog();
  return null;
}

export const AthletePane = memo(function ({ athleteId, openAt, beside, onLeave }: Props) {
  const { t } = useTranslation();
  const isParent = useUser().role === 'parent';
  const profile = useAthlete(athleteId);
  const row = useRosterRow(athleteId);
  const { today, date, showDate } = useShownDate(athleteId, openAt);
  if (hasCode(profile.error, 'no_link')) return <LinkEndedNotice onLeave={onLeave} />;

  // A child whose consent was withdrawn is not shown from the offline copy either.
  const shown = hasCode(profile.error, 'pending_guardian') ? undefined : profile.data;
  const dayToPlan = { athleteId, date: laterOf(date, today) };
  return (
    <Screen
      glow={false}
      refreshControl={<PullToRefresh />}
      header={
        <StackHeader
          title={(shown ?? row)?.displayName ?? t('roster.athlete.title')}
          subtitle={shown && aboutText(shown, today)}
          onBack={beside ? undefined : onLeave}
        />
      }
      footer={shown && <MainActions {...dayToPlan} isParent={isParent} managed={shown.managed} />}
    >
      {!beside && <SyncNotices />}
      {!profile.error && <HeadStart athleteId={athleteId} date={date} />}
      {!shown && row && hasCode(profile.error, 'unreachable') ? (
        <LastKnownCard row={row} />
      ) : (
        <Loaded from={{ ...profile, data: shown }}>
          {athlete => (
            <>
              <RestrictionChips eater={athlete} />
              <AttentionBanner athleteId={athleteId} />
              {!isParent && <StaffActions {...dayToPlan} />}
              <DaySwitcher date={date} today={today} onChange={showDate} />
              <FatPointer athlete={athlete} date={date} />
              <ReadOnlyDay athleteId={athleteId} date={date} />
              <BelowTheFold>
                <SectionLabel>{t('charts.title')}</SectionLabel>
                <ChartsSection athlete={athlete} />
                <AthleteGoalsSection athleteId={athleteId} />
                <AdjustmentsSection athlete={athlete} />
                <MoreSection athleteId={athleteId} />
              </BelowTheFold>
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
});
