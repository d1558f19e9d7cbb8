import type { PlannedWorkout } from '@topoff/core/plan/schedule';
import type { Intake } from '@topoff/core/progress/intake';
import type { DayPlan, DayRecord } from '@topoff/core/schemas/day';
import type { PlanBasis, Profile } from '@topoff/core/schemas/profile';
import type { JsonText } from '../jsonText';
import type { AthleteDay, Span } from './days';

export interface JournalSpan<Day> {
  athleteId: string;
  /** Those in force at some time in the span, oldest first. */
  bases: PlanBasis[];
  /** In date order. Days that have never had an entry are left out. */
  days: Day[];
}

export interface DayTotals {
  date: string;
  wakeTime: string | null;
  workouts: (PlannedWorkout & { type: string })[];
  intake: Intake;
}

export interface StoredPlan {
  /** Of the inputs from which the plan was worked out. */
  stamp: string;
  plan: JsonText<DayPlan>;
}

export interface JournalDay {
  basis: PlanBasis;
  record: DayRecord;
  gameTomorrow: boolean;
  stored: StoredPlan | null;
}

/** The little that a roster or an export needs besides the days. */
export interface JournalOutline extends Pick<Profile, 'timeZone' | 'birthDate' | 'sport'> {
  athleteId: string;
  lastLogAt: string | null;
}

/** Enough to tell whether a phone's copy of a journal is current. */
export interface JournalHead {
  athleteId: string;
  /** Revs compare only within an epoch. */
  epoch: string;
  rev: number;
  fileRev: number;
  displayName: string;
  birthDate: string;
  timeZone: string;
  hasParent: boolean;
  managed: boolean;
}

/** Reads across a journal's tables, each in one statement. An athlete with no profile is left out. */
export interface JournalRepository {
  day(day: AthleteDay): Promise<JournalDay | undefined>;
  /** Not durable, so never part of a transaction. */
  savePlans(plans: readonly (AthleteDay & StoredPlan)[]): Promise<void>;
  records(spans: readonly Span[]): Promise<JournalSpan<DayRecord>[]>;
  /** Latest first. */
  recordsOn(athleteId: string, dates: readonly string[]): Promise<DayRecord[]>;
  /** Leaves out days with no wake time, workout or log. */
  totals(spans: readonly Span[]): Promise<JournalSpan<DayTotals>[]>;
  outlines(athleteIds: readonly string[]): Promise<JournalOutline[]>;
  /** The user's own journal, or their children's. */
  headsKeptBy(userId: string): Promise<JournalHead[]>;
  renewEpochs(): Promise<void>;
}
