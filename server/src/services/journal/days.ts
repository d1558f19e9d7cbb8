import { daysBetween } from '@topoff/core/dates';
import { planDay } from '@topoff/core/plan/planDay';
import { MAX_RANGE_DAYS, type Day, type DayRecord } from '@topoff/core/schemas/day';
import type { Context } from '../../context';
import { jsonOf, jsonWith, type JsonText } from '../../jsonText';
import type { AthleteDay } from '../../store/days';
import type { JournalDay, StoredPlan } from '../../store/journals';
import type { Repositories } from '../../store/store';
import { noProfile, type Caller } from '../access';
import { commitToAthlete } from '../commit';
import { inBatches } from '../inBatches';
import { isRepeatedEdit } from './replays';
import { sha256 } from '../secrets';

/** Raise this with any change to what core/plan works out, to retire the stored plans. */
export const PLAN_RULES_VERSION = 1;

function stampOf({ basis, record }: JournalDay): string {
  const { wakeTime, workouts, assignment } = record;
  return sha256(JSON.stringify([PLAN_RULES_VERSION, basis, wakeTime, workouts, assignment?.meals]));
}

export async function requireDay({ journals }: Repositories, day: AthleteDay): Promise<JournalDay> {
  const found = await journals.day(day);
  if (!found) {
    throw noProfile();
  }
  return found;
}

/** A stored plan holds for as long as its inputs do, so no write has to remember to refresh it. */
export function createDayReader({ store, clock }: Context) {
  const savePlan = inBatches<AthleteDay & StoredPlan>(plans => store.journals.savePlans(plans));

  async function planAnew(athleteId: string, { basis, record }: JournalDay, stamp: string) {
    const { date } = record;
    const computedAt = clock.now().toISOString();
    const plan = jsonOf(planDay(basis, record, { athleteId, computedAt }));
    // Paging through the centuries must not fill the database.
    if (Math.abs(daysBetween(computedAt.slice(0, 10), date)) <= MAX_RANGE_DAYS) {
      await savePlan({ athleteId, date, stamp, plan });
    }
    return plan;
  }

  return async ({ athleteId, date }: AthleteDay): Promise<JsonText<Day>> => {
    const day = await requireDay(store, { athleteId, date });
    const { record, stored, gameTomorrow } = day;
    const stamp = stampOf(day);
    const plan = stored?.stamp === stamp ? stored.plan : await planAnew(athleteId, day, stamp);
    return jsonWith({ gameTomorrow, ...record }, 'plan', plan);
  };
}

/** Applies a change to a day's wake time or swaps. */
export const chooseForDay = (
  context: Context,
  caller: Caller,
  { date, editId }: { date: string; editId: string | undefined },
  choose: (record: DayRecord, today: string) => DayRecord,
) =>
  commitToAthlete(context, caller, async (tx, { athleteId, today }) => {
    if (!(await isRepeatedEdit(tx, athleteId, editId))) {
      const { record } = await requireDay(tx, { athleteId, date });
      await tx.days.setChoices({ athleteId, date }, choose(record, today));
    }
  });
