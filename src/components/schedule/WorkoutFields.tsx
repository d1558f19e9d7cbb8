import { toMinute } from '@topoff/core/dates';
import { repeatOf } from '@topoff/core/journal/series';
import {
  DURATION_MIN,
  INTENSITIES,
  type Occurrence,
  type WorkoutScope,
} from '@topoff/core/schemas/workout';
import Trophy from 'lucide-react-native/icons/trophy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/formatDates';
import { Divider } from '../Divider';
import { FieldRow } from '../forms/FieldRow';
import {
  FormDateField,
  FormNumberField,
  FormPills,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from '../forms/FormFields';
import { Pills } from '../forms/Pills';
import { Stack } from '../Stack';
import { DroppedBanner } from './DroppedBanner';
import { RepeatFields } from './RepeatFields';
import { ScopePills } from './ScopePills';
import type { TypeChoice, WorkoutForm } from './workoutForm';

interface Props {
  form: WorkoutForm;
  today: string;
  choices: readonly TypeChoice[];
  /** A new workout can repeat. One that is being changed can take its later repeats along. */
  editing?: Occurrence;
  /** The calendar around `editing`, once it has loaded. */
  others?: readonly Occurrence[];
  /** The repeats that saving would delete. */
  dropped: readonly Occurrence[];
}

export function WorkoutFields({ form, today, choices, editing, others, dropped }: Props) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [type, date, startTime, durationMin, intensity, scope] = useWatch({
    control,
    name: ['type', 'date', 'startTime', 'durationMin', 'intensity', 'scope'],
  });
  const end = Number.isInteger(durationMin) && formatTime(toMinute(startTime) + durationMin);

  function choose(name: string) {
    const game = choices.some(choice => choice.type === name && choice.game);
    setValue('type', name, { shouldDirty: true, shouldValidate: true });
    setValue('game', game, { shouldDirty: true });
  }

  function chooseScope(chosen: WorkoutScope) {
    setValue('scope', chosen);
    if (chosen === 'one') setValue('repeats', false, { shouldDirty: true });
  }

  return (
    <Stack gap="lg">
      {editing?.seriesId ? <ScopePills value={scope} onChange={chooseScope} /> : null}
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="type"
          label={t('schedule.form.type')}
          selectTextOnFocus
        />
        <Pills
          scroll
          hideLabel
          label={t('schedule.form.quickChoices')}
          options={choices.map(choice => ({ value: choice.type, label: choice.type }))}
          value={type}
          onChange={choose}
        />
      </Stack>
      <FormDateField
        control={control}
        name="date"
        label={t('schedule.form.date')}
        hint={date < today ? t('schedule.form.dayOver') : undefined}
        today={today}
      />
      <FieldRow>
        <FormTimeField grow control={control} name="startTime" label={t('schedule.form.start')} />
        <FormNumberField
          grow
          control={control}
          name="durationMin"
          label={t('schedule.form.duration')}
          hint={end ? t('schedule.form.ends', { time: end }) : undefined}
          range={DURATION_MIN}
          suffix={t('units.symbols.min')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldRow>
      <FormPills
        control={control}
        name="intensity"
        label={t('schedule.form.intensity')}
        hint={t(`schedule.form.intensities.${intensity}`)}
        options={INTENSITIES.map(value => ({ value, label: t(`common.intensities.${value}`) }))}
      />
      <Stack gap="none">
        <Divider />
        <FormSwitchRow
          control={control}
          name="game"
          icon={Trophy}
          color="carbs"
          title={t('schedule.form.game')}
        />
        <Divider />
        {!editing && <RepeatFields form={form} />}
        {editing?.seriesId && others ? (
          <RepeatFields form={form} current={repeatOf(editing, others)} />
        ) : null}
      </Stack>
      <DroppedBanner dropped={dropped} />
    </Stack>
  );
}
