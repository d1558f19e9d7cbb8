import {
  addTeamWorkout,
  editTeamWorkout,
  previewTeamWorkout,
  previewTeamWorkoutEdit,
} from '@topoff/core/api/teamWorkouts';
import type { CalendarEdit } from '@topoff/core/journal/occurrences';
import { draftOccurrences, patchOf } from '@topoff/core/journal/workoutDraft';
import type { TeamSchedule, TeamSchedulePreview } from '@topoff/core/schemas/team';
import type { Occurrence, WorkoutDraft } from '@topoff/core/schemas/workout';
import { useState } from 'react';
import { newId } from '../../services/newId';
import { useApi, useApiMutation } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useTeam } from './useTeam';

interface Scheduling {
  /** What the draft does to the team's calendar, clashes aside. */
  outline(draft?: WorkoutDraft): CalendarEdit<Occurrence>;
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
  const others = useTeam(teamId).data?.workouts;
  const outline = (draft?: WorkoutDraft) =>
    draftOccurrences(draft, today, { id, target: editing, others });

  if (editing) {
    const changeOf = (draft: WorkoutDraft, skipDates?: string[]) => ({
      params: { id: teamId, itemId: editing.id },
      body: { ...patchOf(editing, draft, id), skipDates },
    });
    return {
      outline,
      preview: draft => api(previewTeamWorkoutEdit, changeOf(draft)),
      save: (draft, skipDates) => edit.run(changeOf(draft, skipDates)),
    };
  }
  const workoutOf = ({ details, repeat }: WorkoutDraft, skipDates?: string[]) => ({
    params: { id: teamId },
    body: { ...details, id, repeat: repeat && { ...repeat, skipDates } },
  });
  return {
    outline,
    preview: draft => api(previewTeamWorkout, workoutOf(draft)),
    save: (draft, skipDates) => addition.run(workoutOf(draft, skipDates)),
  };
}
