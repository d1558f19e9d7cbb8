import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { AthleteDay, Span } from './days';

export interface LogsByKind {
  food: FoodLog;
  drink: DrinkLog;
}
export type LogKind = keyof LogsByKind;

export interface LogRepository {
  /** False when the id has been used, even by a deleted log, or the day has `maxPerDay` logs. */
  add<Kind extends LogKind>(kind: Kind, log: LogsByKind[Kind], maxPerDay: number): Promise<boolean>;
  /** Null for a deleted log. */
  find<Kind extends LogKind>(
    kind: Kind,
    athleteId: string,
    id: string,
  ): Promise<LogsByKind[Kind] | null | undefined>;
  /** Leaves a deleted log deleted. */
  replace<Kind extends LogKind>(kind: Kind, log: LogsByKind[Kind]): Promise<void>;
  /** Uses the id up even if its log hasn't arrived. */
  remove(kind: LogKind, athleteId: string, id: string): Promise<void>;
  countOn(day: AthleteDay): Promise<number>;
  countIn(spans: readonly Span[]): Promise<number>;
}
