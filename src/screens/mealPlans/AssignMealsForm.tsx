import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@topoff/core/schemas/profile';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { DayTotals } from '../../components/mealPlans/DayTotals';
import { RestrictionChips } from '../../components/meals/RestrictionChips';
import { Screen } from '../../components/Screen';
import { DaySwitcher } from '../../components/today/DaySwitcher';
import { useToast } from '../../components/useToast';
import { useCatalog } from '../../state/useCatalog';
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
  const { today, date, showDate, day, meals, change, drafts, save } = useDayDrafts(
    athlete.userId,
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

  const oneDayLabel = t(`mealPlans.day.${clearing ? 'unassign' : 'assign'}`);
  const footer = (
    <>
      {catalog.data && day.data && !over && (
        <DayTotals catalog={catalog.data} plan={day.data.plan} meals={meals} />
      )}
      <Button
        label={count > 1 ? t('mealPlans.day.saveDays', { count }) : oneDayLabel}
        disabled={count === 0}
        onPress={saveAndLeave}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      <RestrictionChips eater={athlete} />
      <DaySwitcher date={date} today={today} onChange={showDate} />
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
