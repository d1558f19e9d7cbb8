import { useNavigation } from '@react-navigation/native';
import { assignMealPlan, previewMealPlan } from '@topoff/core/api/mealPlans';
import type { MealPlanInput, MealPlanReport } from '@topoff/core/schemas/mealPlan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanPreviewSheet } from '../../components/mealPlans/PlanPreviewSheet';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApi, useApiMutation } from '../../state/useApi';

/** Shows what a plan would do. Confirming assigns it and leaves the screen. */
export function usePlanPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const api = useApi();
  const assign = useApiMutation(assignMealPlan);
  const { subject, open, props } = useSheet<{ body: MealPlanInput; report: MealPlanReport }>();
  const [assigned, setAssigned] = useState(false);

  async function confirm(body: MealPlanInput) {
    const { athleteCount } = await assign.run({ body });
    toast.show(t('mealPlans.preview.done', { count: athleteCount }));
    setAssigned(true);
    props.onClose();
  }

  return {
    preview: async (body: MealPlanInput) =>
      open({ body, report: await api(previewMealPlan, { body }) }),
    previewSheet: subject && (
      <PlanPreviewSheet
        {...props}
        range={subject.body}
        report={subject.report}
        onConfirm={() => confirm(subject.body)}
        onClosed={() => assigned && navigation.goBack()}
      />
    ),
  };
}
