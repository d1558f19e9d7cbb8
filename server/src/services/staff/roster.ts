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

function createRosterReader(context: Context) {
  const { store } = context;
  const readFigures = createFigureReader(context);

  async function readJournals(supervisorId: string) {
    const journals = await store.follows.journals(supervisorId);
    return { journals, figures: await readFigures(journals) };
  }

  /** The figures don't wait for the names and teams, which take longer to list than the journals. */
  async function followedBy(supervisorId: string) {
    const [early, entries] = await Promise.all([
      readJournals(supervisorId),
      store.follows.roster(supervisorId),
    ]);
    const linkedMeanwhile = entries.some(
      one => one.hasJournal && !early.figures.has(one.athleteId),
    );
    const { journals, figures } = linkedMeanwhile ? await readJournals(supervisorId) : early;
    return { journals, rows: entries.map(entry => rowOf(entry, figures.get(entry.athleteId))) };
  }

  return {
    followedBy,

    async rosterOf(supervisorId: string): Promise<Roster> {
      const [{ rows: items }, { teams, coverage }] = await Promise.all([
        followedBy(supervisorId),
        coverageOf(context, supervisorId),
      ]);
      return { items, teams: teams.map(({ id, name }) => ({ id, name })), coverage };
    },

    /** The links are read last, so no row holds anything from after an unlink. */
    async rowsFor(follows: readonly Follow[]) {
      const figures = await readFigures(follows);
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
