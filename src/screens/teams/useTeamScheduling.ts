import {
  addTeamWorkout,
  editTeamWorkout,
  previewTeamWorkout,
  previewTeamWorkoutEdit,
} from '@topoff/core/api/teamWorkouts';
import { changesTo, draftOccurrences } from '@topoff/core/journal/workoutDraft';
import type { TeamSchedule, TeamSchedulePreview } from '@topoff/core/schemas/team';
import type { Occurrence, WorkoutDraft } from '@topoff/core/schemas/workout';
import { useState } from 'react';
import { newId } from '../../services/newId';
import { useApi, useApiMutation } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useTeam } from './useTeam';

interface Scheduling {
  /** How many workouts the draft makes or changes. */
  count(draft: WorkoutDraft): number;
  preview(draft: WorkoutDraft): Promise<TeamSchedulePreview>;
  save(draft: WorkoutDraft, skipDates?: string[]): Promise<TeamSchedule>;
}

/** Sends the workout form's draft as a new team workout, or as a change to `editing`. */
export function useTeamScheduling(teamId: string, editing?: Occurrence): Scheduling {
  const api = useApi();
  const addition = useApiMutation(addTeamWorkout);
  const edit = useApiMutation(editTeamWorkout);
  const [id] = useState(newId);
  const today = useToday();
  const others = useTeam(teamId).data?.workouts ?? [];
  const count = (draft: WorkoutDraft) =>
    draftOccurrences(draft, today, editing ? { target: editing, others } : { id }).length;

  if (editing) {
    const changeOf = ({ details, scope }: WorkoutDraft, skipDates?: string[]) => ({
      params: { id: teamId, itemId: editing.id },
      body: { ...changesTo(editing, details), scope, skipDates },
    });
    return {
      count,
      preview: draft => api(previewTeamWorkoutEdit, changeOf(draft)),
      save: (draft, skipDates) => edit.run(changeOf(draft, skipDates)),
    };
  }
  const workoutOf = ({ details, repeat }: WorkoutDraft, skipDates?: string[]) => ({
    params: { id: teamId },
    body: { ...details, id, repeat: repeat && { ...repeat, skipDates } },
  });
  return {
    count,
    preview: draft => api(previewTeamWorkout, workoutOf(draft)),
    save: (draft, skipDates) => addition.run(workoutOf(draft, skipDates)),
  };
}
