import { useNavigation } from '@react-navigation/native';
import { listTemplates } from '@topoff/core/api/mealPlans';
import { scaleTemplate } from '@topoff/core/food/scaleTemplate';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { AssignedMeal } from '@topoff/core/schemas/day';
import type { Template } from '@topoff/core/schemas/mealPlan';
import { templatesFor } from '@topoff/core/staff/applyTemplates';
import { asTemplateMeals, suggestedMeals } from '@topoff/core/staff/draftDay';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { DayEditor } from '../../components/mealPlans/DayEditor';
import { StartCard } from '../../components/mealPlans/StartCard';
import { useToast } from '../../components/useToast';
import { useApiQuery } from '../../state/useApi';
import { useCatalog } from '../../state/useCatalog';
import { useUnits } from '../../state/usePreferences';
import type { AthleteDay } from '../today/LoadedDay';

interface Props extends AthleteDay {
  meals: AssignedMeal[];
  onChange(meals: AssignedMeal[]): void;
}

export function AssignDaySection({ athlete, day, meals, onChange }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const toast = useToast();
  const units = useUnits();
  const foods = useCatalog();
  const { kind } = day.plan;
  const templates = templatesFor(useApiQuery(listTemplates).data?.items ?? [], kind);

  function startFrom(template: Template, catalog: Catalog) {
    const scaled = scaleTemplate(catalog, template.meals, athlete, day.plan);
    const count = scaled.swaps.length;
    onChange(scaled.meals);
    if (count > 0) toast.show(t('mealPlans.day.swapped', { count, name: athlete.displayName }));
  }

  return (
    <Loaded from={foods}>
      {catalog => (
        <>
          {meals.length === 0 && (
            <StartCard
              kind={kind}
              message={t('mealPlans.day.startHint')}
              onSuggest={() => onChange(suggestedMeals(catalog, athlete, day))}
            >
              {templates.map(template => (
                <Button
                  key={template.id}
                  pill
                  variant="secondary"
                  label={t('mealPlans.day.useTemplate', { name: template.name })}
                  onPress={() => startFrom(template, catalog)}
                />
              ))}
              <Button
                small
                variant="quiet"
                icon={CalendarRange}
                label={t('mealPlans.day.planWeek')}
                onPress={() => navigate('AssignTemplates', { athleteIds: [athlete.userId] })}
              />
            </StartCard>
          )}
          <DayEditor
            label={t(`today.kinds.${kind}`)}
            catalog={catalog}
            plan={day.plan}
            eater={athlete}
            units={units}
            value={meals}
            onChange={onChange}
          />
          {meals.length > 0 && (
            <Button
              variant="secondary"
              icon={ClipboardList}
              label={t('mealPlans.day.keepAsTemplate')}
              onPress={() => navigate('EditTemplate', { kind, meals: asTemplateMeals(meals) })}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
