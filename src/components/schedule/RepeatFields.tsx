import { shiftDate } from '@topoff/core/dates';
import { MAX_SERIES_DAYS } from '@topoff/core/schemas/workout';
import Repeat from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { FormDateField, FormWeekdayPicker } from '../FormFields';
import { Stack } from '../Stack';
import { SwitchRow } from '../SwitchRow';
import { weeklyFrom, type WorkoutForm } from './workoutForm';

export function RepeatFields({ form: { control, setValue } }: { form: WorkoutForm }) {
  const { t } = useTranslation();
  const [date, repeats] = useWatch({ control, name: ['date', 'repeats'] });

  function toggle(on: boolean) {
    if (on) setValue('repeat', weeklyFrom(date));
    setValue('repeats', on, { shouldDirty: true });
  }

  return (
    <>
      <SwitchRow
        icon={Repeat}
        title={t('schedule.form.repeat')}
        value={repeats}
        onChange={toggle}
      />
      {repeats && (
        <Stack gap="lg" style={styles.fields}>
          <FormWeekdayPicker
            control={control}
            name="repeat.weekdays"
            label={t('schedule.form.weekdays')}
          />
          <FormDateField
            control={control}
            name="repeat.until"
            label={t('schedule.form.until')}
            minDate={date}
            maxDate={shiftDate(date, MAX_SERIES_DAYS)}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: space.xs } });
