import { randomUUID } from 'node:crypto';
import { createTeam } from '@topoff/core/api/teams';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { epochMsOf } from '@topoff/core/dates';
import { nearestServings } from '@topoff/core/food/servingSteps';
import { firstBasis } from '@topoff/core/journal/bases';
import { newDrinkLog, newFoodLog } from '@topoff/core/journal/logs';
import { newProfile } from '@topoff/core/journal/profile';
import { drinkPlan } from '@topoff/core/plan/drinkPlan';
import { planDay } from '@topoff/core/plan/planDay';
import { waterPace } from '@topoff/core/progress/waterPace';
import { WATER_ID } from '@topoff/core/schemas/catalog';
import { DRINK_ML } from '@topoff/core/schemas/logs';
import type { Occurrence } from '@topoff/core/schemas/workout';
import { utcOffsetIn, wallClockIn } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { commit, type Tx } from '../../server/src/services/commit';
import type { RouteCaller } from '../server/routeCaller';
import { athleteNumber, inTurn, teamNumber } from './squadPeople';

const TEAM_SIZE = 30;
const MOST_LOGS = 20;

interface Squad {
  /** A coach or dietitian with an entitlement. */
  owner: { id: string; token: string };
  size: number;
  timeZone: string;
}

type Member = Awaited<ReturnType<typeof addMember>>;

async function addMember(
  tx: Tx,
  index: number,
  place: { sport: string; timeZone: string },
  now: Date,
) {
  const person = athleteNumber(index, now.getFullYear());
  const id = randomUUID();
  const email = `${id}@example.com`;
  const today = wallClockIn(place.timeZone, now).date;
  const profile = newProfile(
    { ...person.body, ...place },
    { today, byParent: false, athleteEmail: email },
  );
  const basis = firstBasis({ ...profile, sweatMlPerHour: null, adjustments: null });
  await tx.users.add({
    id,
    email,
    role: 'athlete',
    displayName: person.displayName,
    passwordHash: null,
    authSubject: id,
    pushToken: null,
    createdAt: now.toISOString(),
    rev: 0,
  });
  await tx.athletes.saveProfile(id, profile);
  await tx.athletes.saveBases(id, [basis]);
  return { ...person, id, basis, timeZone: place.timeZone };
}

async function logDaySoFar(context: Context, tx: Tx, member: Member, workouts: Occurrence[]) {
  const { id: athleteId, habit, timeZone } = member;
  const { catalog, item, beverage } = context.catalog.current();
  const now = context.clock.now();
  const { date, minute } = wallClockIn(timeZone, now);
  const write = { athleteId, actorId: athleteId, today: date, now: now.toISOString() };
  const plan = planDay(member.basis, { date, workouts }, { athleteId, computedAt: write.now });
  const around = (planned: number) => {
    const at = epochMsOf(
      { date, minute: planned - (member.index % 41) },
      utcOffsetIn(timeZone, now),
    );
    return { id: randomUUID(), date, loggedAt: new Date(at).toISOString() };
  };

  for (const { slot, key: slotKey, ...meal } of plan.meals) {
    if (habit.eats && meal.minute <= minute && !(habit.skipsLunch && slot === 'lunch')) {
      const dish = inTurn(
        catalog.items.filter(({ kind, slots }) => kind === 'meal' && slots.includes(slot)),
        member.index,
      );
      const servings = nearestServings(dish.kind, (meal.kcal * habit.eats) / dish.kcal);
      const input = { ...around(meal.minute), slot, slotKey, mealId: dish.id, servings };
      await tx.logs.add('food', newFoodLog(input, item, write), MOST_LOGS);
    }
  }
  const { expectedMl } = waterPace(drinkPlan(plan, workouts), 0, minute);
  if (habit.drinks && expectedMl > 0) {
    const input = {
      ...around(minute),
      beverageId: WATER_ID,
      volumeMl: Math.min(
        DRINK_ML.max,
        DRINK_ML.min * Math.ceil((expectedMl * habit.drinks) / DRINK_ML.min),
      ),
    };
    await tx.logs.add('drink', newDrinkLog(input, beverage, write), MOST_LOGS);
  }
}

/**
 * Gives someone teams of 30, with today's training and logs up to now. Most athletes are on track,
 * and about one in 23 each skips lunch, drinks little, logs no drinks or logs nothing. They are
 * written straight to the store and have no password, since hashing one is what makes sign-up slow.
 */
export async function seedSquad(
  { call }: Pick<RouteCaller, 'call'>,
  context: Context,
  squad: Squad,
) {
  const { owner, size, timeZone } = squad;
  const now = context.clock.now();
  const { date } = wallClockIn(timeZone, now);

  async function seedTeam(first: number) {
    const { name, sport, startTime } = teamNumber(first / TEAM_SIZE);
    const { id } = await call(owner, createTeam, { body: { name } });
    const members = await commit(context, async tx => {
      const added: Member[] = [];
      for (let index = first; index < Math.min(size, first + TEAM_SIZE); index++) {
        const member = await addMember(tx, index, { sport, timeZone }, now);
        await tx.teams.enlist(id, 'memberIds', member.id);
        added.push(member);
      }
      await tx.links.save(
        added.map(member => ({
          id: randomUUID(),
          athleteId: member.id,
          supervisorId: owner.id,
          kind: 'staff',
          status: 'active',
          direct: false,
          teamIds: [id],
          createdAt: now.toISOString(),
        })),
      );
      return added;
    });

    const practice = {
      id: randomUUID(),
      date,
      durationMin: 90,
      type: 'Practice',
      intensity: 'high',
    } as const;
    const { workouts } = startTime
      ? await call(owner, addTeamWorkout, { params: { id }, body: { ...practice, startTime } })
      : { workouts: [] };
    await commit(context, async tx => {
      for (const member of members) await logDaySoFar(context, tx, member, workouts);
      tx.accountsChanged([owner.id]);
    });
    return { id, name, startTime, members };
  }

  const teams = [];
  for (let first = 0; first < size; first += TEAM_SIZE) teams.push(await seedTeam(first));
  return teams;
}
