import { datesFromTo } from '@topoff/core/dates';
import { basisOn } from '@topoff/core/journal/bases';
import type { Actor } from '@topoff/core/permissions';
import { planDay } from '@topoff/core/plan/planDay';
import type { Coverage } from '@topoff/core/schemas/billing';
import type { DayKind } from '@topoff/core/schemas/day';
import type { MealPlanInput, MealPlanReport } from '@topoff/core/schemas/mealPlan';
import { applyTemplates, pickTemplates } from '@topoff/core/staff/applyTemplates';
import { assertDayNotOver } from '@topoff/core/staff/assignment';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import { athleteIdsOf } from '../access';
import { assertAllowedForEach, lockAudience } from './audience';
import { commit } from '../commit';
import { coverageOf } from '../entitled';

async function workOut(
  context: Context,
  store: Repositories,
  actor: Actor,
  coverage: Coverage,
  { audience, from, to, templateIds }: MealPlanInput,
) {
  const members = await lockAudience(context, store, actor, audience);
  assertAllowedForEach(actor, 'assignMeals', members, coverage);
  const [earliestToday = to] = members.flatMap(member => member.today ?? []).sort();
  assertDayNotOver(to, earliestToday, 'to');
  const templates = pickTemplates(await store.templates.list(actor.id), templateIds);

  const ids = athleteIdsOf(members);
  const athletes = await store.athletes.findMany(ids);
  const journals = await store.journals.records(ids.map(athleteId => ({ athleteId, from, to })));
  const profiles = new Map(athletes.map(({ userId, profile }) => [userId, profile]));
  const journalsById = new Map(journals.map(journal => [journal.athleteId, journal]));
  const { catalog } = context.catalog.current();
  const computedAt = context.clock.now().toISOString();
  const dates = datesFromTo(from, to);

  const outcomes = members.flatMap(({ athleteId, displayName, today }) => {
    const profile = profiles.get(athleteId);
    const journal = journalsById.get(athleteId);
    if (!profile || !journal || !today) {
      return [];
    }
    const records = new Map(journal.days.map(day => [day.date, day]));
    const planOf = (date: string) =>
      planDay(basisOn(journal.bases, date), records.get(date) ?? { date, workouts: [] }, {
        athleteId,
        computedAt,
      });
    const plans = dates.filter(date => date >= today).map(planOf);
    const filled = applyTemplates(
      catalog,
      templates,
      { athleteId, displayName, ...profile },
      plans,
    );
    const replaced = filled.days.filter(day => records.get(day.date)?.assignment);
    return { ...filled, replaced: { athleteId, displayName, days: replaced.length } };
  });

  const days = outcomes.flatMap(outcome => outcome.days);
  const countOf = (kind: DayKind) => days.filter(day => day.kind === kind).length;
  const report: MealPlanReport = {
    athleteCount: outcomes.filter(outcome => outcome.days.length > 0).length,
    assignedDays: { rest: countOf('rest'), training: countOf('training'), game: countOf('game') },
    replaced: outcomes.flatMap(({ replaced }) => (replaced.days > 0 ? replaced : [])),
    skippedDays: outcomes.length * dates.length - days.length,
    conflicts: outcomes.flatMap(outcome => outcome.conflicts),
  };
  return { days, report };
}

export async function previewTemplates(context: Context, actor: Actor, input: MealPlanInput) {
  const { coverage } = await coverageOf(context, actor.id);
  return (await workOut(context, context.store, actor, coverage, input)).report;
}

export async function assignTemplates(context: Context, actor: Actor, input: MealPlanInput) {
  const { coverage } = await coverageOf(context, actor.id);
  return commit(context, async tx => {
    const { days, report } = await workOut(context, tx, actor, coverage, input);
    await tx.days.assign(
      days.map(({ athleteId, date, meals }) => ({ athleteId, date, meals, assignedBy: actor.id })),
    );
    tx.athletesChanged(athleteIdsOf(days));
    return report;
  });
}
