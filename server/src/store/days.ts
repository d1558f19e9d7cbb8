import type { AssignedMeal, DateRange, DayRecord } from '@topoff/core/schemas/day';

export interface AthleteDay {
  athleteId: string;
  date: string;
}

/** One athlete's dates, both ends included. */
export interface Span extends DateRange {
  athleteId: string;
}

interface DayAssignment extends AthleteDay {
  /** Null clears the day's meal plan. */
  meals: AssignedMeal[] | null;
  assignedBy: string | null;
}

/**
 * To touch a day is to mark it as changed, for sync. Every write to a day touches it, here and
 * in the other repositories, and passes over athletes who have no profile.
 */
export interface DayRepository {
  touch(days: readonly AthleteDay[]): Promise<void>;
  /** Touches whatever shows the team's name, and returns whose it is. */
  touchTeam(teamId: string): Promise<string[]>;
  /** Touches whatever shows the user's name or id in other people's journals, and returns whose. */
  touchMentionsOf(userId: string): Promise<string[]>;
  setChoices(day: AthleteDay, choices: Pick<DayRecord, 'wakeTime' | 'swaps'>): Promise<void>;
  /** A day may appear only once. */
  assign(assignments: readonly DayAssignment[]): Promise<void>;
  /** The dates touched after that rev of the athlete's, latest first. */
  changedSince(athleteId: string, rev: number): Promise<string[]>;
}
