import { goalInputSchema, type GoalInput } from '@topoff/core/schemas/goal';
import { useState } from 'react';
import { newId } from '../../services/newId';
import { useSchemaForm } from '../forms/useSchemaForm';

export type GoalFormState = ReturnType<typeof useGoalForm>;

export function useGoalForm(today: string, onSubmit: (goal: GoalInput) => unknown) {
  const [id] = useState(newId);
  return useSchemaForm({
    schema: goalInputSchema,
    defaultValues: {
      id,
      metric: 'water_glasses',
      period: 'daily',
      startDate: today,
      endDate: null,
    },
    onSubmit,
  });
}
