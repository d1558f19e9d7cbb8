import { useShowsPlate } from '../../state/useShowsPlate';
import { WaterSection } from '../drinks/WaterSection';
import { ConsentWaitSection } from '../family/ConsentWaitSection';
import { AccessNotice } from './AccessNotice';
import { BreakfastPointer } from './BreakfastPointer';
import { DayNotice } from './DayNotice';
import { LeadSection } from './LeadSection';
import { LoadedDay } from './LoadedDay';
import { PackPointer } from './PackPointer';
import { TargetHaptics } from './TargetHaptics';
import { TargetsSection } from './TargetsSection';
import { TimelineSection } from './TimelineSection';
import { WorkoutPointer } from './WorkoutPointer';

interface Props {
  athleteId: string;
  date: string;
  onShowDate(date: string): void;
}

/** A day for whoever logs it: the athlete, or the parent of a child without a phone. */
export function OwnDay({ athleteId, date, onShowDate }: Props) {
  const plate = useShowsPlate(athleteId);
  return (
    <LoadedDay athleteId={athleteId} date={date}>
      {shown => (
        <>
          {shown.athlete.status === 'pending_guardian' ? (
            <ConsentWaitSection athlete={shown.athlete} />
          ) : (
            <AccessNotice athleteId={athleteId} />
          )}
          <LeadSection {...shown} plate={plate} onShowDate={onShowDate} />
          {/* Any lower, and the Undo of one glass would lie over the button for the next. */}
          <WaterSection {...shown} />
          <TargetsSection {...shown} plate={plate} />
          <DayNotice {...shown} />
          {shown.day.plan.kind === 'rest' && <WorkoutPointer athleteId={athleteId} date={date} />}
          <PackPointer athleteId={athleteId} date={date} />
          <TimelineSection {...shown} plate={plate} />
          <BreakfastPointer plan={shown.day.plan} today={shown.now.date} />
          <TargetHaptics key={date} day={shown.day} />
        </>
      )}
    </LoadedDay>
  );
}
