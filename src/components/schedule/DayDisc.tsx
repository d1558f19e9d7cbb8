import type { Workout } from '@topoff/core/schemas/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tint } from '../../theme/tokens';

export type CalendarWorkout = Pick<Workout, 'date' | 'game'> & Partial<Pick<Workout, 'teamId'>>;

export const DAY_MARKS = ['training', 'team', 'game'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export function markOf(workouts: readonly CalendarWorkout[]): DayMark | undefined {
  if (workouts.some(workout => workout.game)) return 'game';
  if (workouts.some(workout => workout.teamId)) return 'team';
  return workouts.length > 0 ? 'training' : undefined;
}

interface Props {
  mark: DayMark | 'past' | undefined;
  size: number;
  children?: ReactNode;
}

/** Tinted, outlined or solid: the rarer the kind of day, the louder its disc. */
export function DayDisc({ mark, size, children }: Props) {
  return (
    <View style={[styles.disc, { width: size, height: size }, mark && styles[mark]]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  past: { backgroundColor: tint('mint', 0.12) },
  training: { backgroundColor: tint('mint', 0.3) },
  team: { backgroundColor: tint('water', 0.2), borderWidth: 1.5, borderColor: colors.water },
  game: { backgroundColor: colors.carbs },
});
