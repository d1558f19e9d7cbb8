import { useNavigation } from '@react-navigation/native';
import type { DayPlan } from '@topoff/core/schemas/day';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

/** Early training turns breakfast into a snack, which leaves lunch and dinner very large. */
export const BreakfastPointer = memo(function ({ plan, today }: { plan: DayPlan; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { athleteId, date, meals } = plan;
  if (date < today || meals.some(meal => meal.slot === 'breakfast')) return null;
  return (
    <ListRow
      icon={Pin}
      color="soft"
      title={t('today.noBreakfast.title')}
      subtitle={t('today.noBreakfast.hint')}
      onPress={() => navigation.navigate('Routine', { athleteId })}
    />
  );
});
