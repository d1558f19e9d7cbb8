import { randomUUID } from 'node:crypto';
import { shiftDate } from '@topoff/core/dates';
import { basisOn } from '@topoff/core/journal/bases';
import { emptyRecord } from '@topoff/core/progress/day';
import { intakeOf } from '@topoff/core/progress/intake';
import type { DayRecord } from '@topoff/core/schemas/day';
import type { AthleteDay, Span } from '../../server/src/store/days';
import type { DayTotals, JournalRepository, StoredPlan } from '../../server/src/store/journals';
import { ATHLETES, hasParent } from './athletes';
import { keyOf, type MemoryDatabase, type TableSpec } from './database';
import { byText, DAYS, isInSpan } from './journalTables';
import { LINKS } from './linkTables';
import { logsOf } from './logs';
import { nameOf, USERS } from './users';
import { workoutsIn } from './workouts';

const PLANS: TableSpec<AthleteDay & StoredPlan> = {
  key: row => keyOf(row.athleteId, row.date),
  references: { athleteId: [ATHLETES, 'cascade'] },
};

function recordsIn(db: MemoryDatabase, span: Span): DayRecord[] {
  const logs = logsOf(db, span.athleteId);
  const workouts = workoutsIn(db, [span]);
  const rows = db.table(DAYS).filter(row => isInSpan(span, row));
  return rows.sort(byText(row => row.date)).map(row => {
    const { date, wakeTime = null, swaps = [], meals = null, assignedBy = null } = row;
    const dayLogs = logs.filter(log => log.date === date);
    return {
      date,
      wakeTime,
      swaps,
      assignment: meals && { meals, assignedBy, assignedByName: nameOf(db, assignedBy) },
      workouts: workouts.filter(workout => workout.date === date),
      foodLogs: dayLogs.filter(log => 'slot' in log),
      drinkLogs: dayLogs.filter(log => 'waterMl' in log),
    };
  });
}

function totalsOf(record: DayRecord): DayTotals | [] {
  const { date, wakeTime, foodLogs, drinkLogs } = record;
  const workouts = record.workouts.map(({ id, startTime, durationMin, type, intensity, game }) => ({
    id,
    startTime,
    durationMin,
    type,
    intensity,
    game,
  }));
  const isEmpty = !wakeTime && workouts.length + foodLogs.length + drinkLogs.length === 0;
  return isEmpty ? [] : { date, wakeTime, workouts, intake: intakeOf(record) };
}

export function journalRepository(db: MemoryDatabase): JournalRepository {
  const athletes = db.table(ATHLETES);

  function journalIn(span: Span) {
    const all = athletes.get(span.athleteId)?.bases;
    if (!all) {
      return [];
    }
    const first = basisOn(all, span.from);
    const bases = all.filter(({ from }) => from >= first.from && from <= span.to);
    return [{ athleteId: span.athleteId, bases, days: recordsIn(db, span) }];
  }

  function headOf(athleteId: string | null) {
    const [athlete, user] = [athletes.get(athleteId), db.table(USERS).get(athleteId)];
    if (!athlete || !user) {
      return [];
    }
    const { epoch, rev, fileRev, profile } = athlete;
    return {
      athleteId: user.id,
      epoch,
      rev,
      fileRev,
      displayName: user.displayName,
      birthDate: profile.birthDate,
      timeZone: profile.timeZone,
      hasParent: hasParent(db, user.id),
      managed: user.email === null,
    };
  }

  return {
    async day({ athleteId, date }) {
      const [journal] = journalIn({ athleteId, from: date, to: shiftDate(date, 1) });
      return (
        journal && {
          basis: basisOn(journal.bases, date),
          record: journal.days.find(day => day.date === date) ?? emptyRecord(date),
          gameTomorrow: journal.days.some(
            day => day.date > date && day.workouts.some(workout => workout.game),
          ),
          stored: db.table(PLANS).get(keyOf(athleteId, date)) ?? null,
        }
      );
    },
    savePlans: async plans =>
      plans.filter(plan => athletes.get(plan.athleteId)).forEach(plan => db.table(PLANS).put(plan)),
    records: async spans => spans.flatMap(journalIn),
    recordsOn: async (athleteId, dates) =>
      recordsIn(db, { athleteId, from: '0000', to: '9999' })
        .filter(day => dates.includes(day.date))
        .reverse(),
    totals: async spans =>
      spans
        .flatMap(journalIn)
        .map(journal => ({ ...journal, days: journal.days.flatMap(totalsOf) })),
    outlines: async athleteIds =>
      athletes
        .filter(({ userId }) => athleteIds.includes(userId))
        .map(({ userId: athleteId, profile: { timeZone, birthDate, sport } }) => {
          const lastLogAt = logsOf(db, athleteId).at(-1)?.loggedAt ?? null;
          return { athleteId, timeZone, birthDate, sport, lastLogAt };
        }),
    async headsKeptBy(userId) {
      const links = db
        .table(LINKS)
        .filter(
          link =>
            link.supervisorId === userId && link.kind === 'parent' && link.status === 'active',
        );
      return [userId, ...links.map(link => link.athleteId)].sort().flatMap(headOf);
    },
    async renewEpochs() {
      athletes.update(() => true, { epoch: randomUUID() });
    },
  };
}
