/** Marks of writes that must not be applied again. Both calls pair every athlete with every mark. */
export interface ReplayRepository {
  /** Returns how many were new. */
  add(athleteIds: readonly string[], marks: readonly string[]): Promise<number>;
  find(
    athleteIds: readonly string[],
    marks: readonly string[],
  ): Promise<{ athleteId: string; mark: string }[]>;
}
