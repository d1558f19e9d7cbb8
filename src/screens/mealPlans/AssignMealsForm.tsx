import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@topoff/core/schemas/profile';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Loaded } from '../../components/Loaded';
import { DayTotals } from '../../components/mealPlans/DayTotals';
import { RestrictionChips } from '../../components/meals/RestrictionChips';
import { Screen } from '../../components/Screen';
import { DaySwitcher } from '../../components/today/DaySwitcher';
import { useToast } from '../../components/useToast';
import { useCatalog } from '../../state/useCatalog';
import { usePermissions } from '../../state/usePermissions';
import { useRosterRow } from '../../state/useRosterRow';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AssignDaySection } from './AssignDaySection';
import { useDayDrafts } from './useDayDrafts';

interface Props {
  athlete: Athlete;
  header: ReactNode;
  openAt: string;
}

export function AssignMealsForm({ athlete, header, openAt }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const catalog = useCatalog();
  const athleteId = athlete.userId;
  const { denial } = usePermissions({ athleteId, teamIds: useRosterRow(athleteId)?.teamIds });
  const gated = denial('assignMeals') === 'entitlement_required';
  const { today, date, showDate, day, meals, resized, change, drafts, save } = useDayDrafts(
    athleteId,
    openAt,
  );
  const count = drafts.length;
  const clearing = count > 0 && drafts.every(draft => draft.meals.length === 0);
  const over = date < today;

  async function saveAndLeave() {
    await save();
    toast.show(
      t(`mealPlans.day.${clearing ? 'unassigned' : 'saved'}`, { name: athlete.displayName }),
    );
    navigation.goBack();
  }

  // Edits made before a plan lapsed stay, to be saved once it is renewed.
  if (gated && count === 0) {
    return (
      <Screen header={header}>
        <TeamGate feature="mealPlans" />
      </Screen>
    );
  }

  const oneDayLabel = t(`mealPlans.day.${clearing ? 'unassign' : 'assign'}`);
  const footer = (
    <>
      {gated && <TeamGate compact feature="mealPlans" />}
      {catalog.data && day.data && !over && !gated && (
        <DayTotals catalog={catalog.data} plan={day.data.plan} meals={meals} />
      )}
      <Button
        label={count > 1 ? t('mealPlans.day.saveDays', { count }) : oneDayLabel}
        disabled={count === 0 || gated}
        onPress={saveAndLeave}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      <RestrictionChips eater={athlete} />
      <DaySwitcher date={date} today={today} onChange={showDate} />
      {resized && !over && (
        <Banner title={t('mealPlans.day.resized')} message={t('mealPlans.day.resizedHint')} />
      )}
      {over ? (
        <EmptyState
          icon={CalendarCheck}
          color="soft"
          title={t('mealPlans.day.over')}
          message={t('mealPlans.day.overHint')}
        />
      ) : (
        <Loaded from={day}>
          {shown => (
            <AssignDaySection athlete={athlete} day={shown} meals={meals} onChange={change} />
          )}
        </Loaded>
      )}
      <DiscardGuard dirty={count > 0} />
    </Screen>
  );
}
