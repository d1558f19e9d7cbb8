import { shiftDate } from '@topoff/core/dates';
import { MAX_SERIES_DAYS, type Repeat } from '@topoff/core/schemas/workout';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatWeekdays } from '../../i18n/formatDates';
import { space } from '../../theme/tokens';
import { FormDateField, FormWeekdayPicker } from '../forms/FormFields';
import { Stack } from '../Stack';
import { SwitchRow } from '../SwitchRow';
import { weeklyFrom, type WorkoutForm } from './workoutForm';

interface Props {
  form: WorkoutForm;
  /** How the series being changed runs now. */
  current?: Repeat;
}

export function RepeatFields({ form: { control, setValue }, current }: Props) {
  const { t } = useTranslation();
  const [date, repeats] = useWatch({ control, name: ['date', 'repeats'] });

  function toggle(on: boolean) {
    if (on) setValue('repeat', current ?? weeklyFrom(date));
    if (on && current) setValue('scope', 'following');
    setValue('repeats', on, { shouldDirty: true });
  }

  return (
    <>
      <SwitchRow
        icon={RepeatIcon}
        title={t(current ? 'schedule.form.reshape' : 'schedule.form.repeat')}
        subtitle={
          current &&
          t('schedule.form.runs', {
            days: formatWeekdays(current.weekdays),
            until: formatDate(current.until, 'monthDay'),
          })
        }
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
