import { statusOf } from '@topoff/core/journal/profile';
import { oncePer } from '@topoff/core/oncePer';
import { ADULT_AGE } from '@topoff/core/schemas/profile';
import type { Roster, RosterRow } from '@topoff/core/schemas/roster';
import type { Context } from '../../context';
import type { Follow, RosterEntry } from '../../store/follows';
import { coverageOf } from '../entitled';
import { createFigureReader, type AthleteFigures } from './rosterFigures';

const NO_FIGURES = {
  kcalPct: 0,
  waterPct: 0,
  lastLogAt: null,
  sport: null,
  age: null,
  date: null,
  nextWorkout: null,
  attention: null,
};

function rowOf(entry: RosterEntry, athlete: AthleteFigures | undefined): RosterRow {
  const { athleteId, displayName, linkId, teamIds, managed, hasParent } = entry;
  const locked =
    athlete !== undefined &&
    statusOf(athlete.birthDate, athlete.figures.date, hasParent) === 'pending_guardian';
  return {
    athleteId,
    displayName,
    linkId,
    teamIds,
    managed,
    locked,
    minor: athlete !== undefined && athlete.figures.age < ADULT_AGE,
    ...(athlete && !locked ? athlete.figures : NO_FIGURES),
  };
}

const revsOf = (journals: readonly Pick<RosterEntry, 'athleteId' | 'rev'>[]) =>
  new Map(journals.map(({ athleteId, rev }) => [athleteId, rev]));

function createRosterReader(context: Context) {
  const { store } = context;
  const readFigures = createFigureReader(context);

  async function rowsOf(supervisorId: string) {
    const entries = await store.follows.roster(supervisorId);
    const figures = await readFigures(revsOf(entries));
    return entries.map(entry => rowOf(entry, figures.get(entry.athleteId)));
  }

  return {
    rowsOf,

    async rosterOf(supervisorId: string): Promise<Roster> {
      const [items, { teams, coverage }] = await Promise.all([
        rowsOf(supervisorId),
        coverageOf(context, supervisorId),
      ]);
      return { items, teams: teams.map(({ id, name }) => ({ id, name })), coverage };
    },

    /** The links are read last, so no row holds anything from after an unlink. */
    async rowsFor(follows: readonly Follow[]) {
      const figures = await readFigures(revsOf(follows));
      const entries = await store.follows.rosterEntries(
        follows.map(follow => follow.userId),
        [...figures.keys()],
      );
      return entries.map(entry => ({
        supervisorId: entry.supervisorId,
        row: rowOf(entry, figures.get(entry.athleteId)),
      }));
    },
  };
}
export type RosterReader = ReturnType<typeof createRosterReader>;

/** One for each app, so that all who read rosters share its cache. */
export const rosterReaderOf = oncePer(createRosterReader);
