import { ageOn } from '@topoff/core/dates';
import type { ProfileFormValues } from '@topoff/core/schemas/profileForm';
import { typedDateSchema, type TypedDate } from '@topoff/core/schemas/typedDate';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { formatDate } from '../../i18n/formatDates';
import { Field } from '../forms/Field';
import { FieldRow } from '../forms/FieldRow';
import { TextField } from '../forms/TextField';
import { useTypedBinding } from '../forms/useBinding';

/** Typed, because a picker would need a preset date and hundreds of swipes to leave it. */
export function BirthDateField({ today }: { today: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const value = useWatch({ control, name: 'birthDate' });
  const { onChange, onBlur, ref, error } = useTypedBinding({ control, name: 'birthDate' });
  const boxes = { day: useRef<TextInput>(null), year: useRef<TextInput>(null) };

  const date = typedDateSchema.safeParse(value).data;
  const readBack =
    date && date < today
      ? t('profile.born', { date: formatDate(date, 'full'), age: ageOn(date, today) })
      : t('profile.dateOrder');

  const boxProps = (part: keyof TypedDate, next?: keyof typeof boxes) =>
    ({
      label: t(`profile.dateParts.${part}`),
      placeholder: t(`profile.datePlaceholders.${part}`),
      hideLabel: true,
      grow: true,
      invalid: !!error,
      keyboardType: 'number-pad',
      maxLength: 10,
      value: value[part],
      onBlur,
      onChange(text: string) {
        onChange({ ...value, [part]: text });
        if (next && !value[next] && /^\d\d$/.test(text)) boxes[next].current?.focus();
      },
    }) as const;

  return (
    <Field label={t('profile.birthDate')} hint={readBack} error={error}>
      <FieldRow>
        <TextField {...boxProps('month', 'day')} ref={ref} />
        <TextField {...boxProps('day', 'year')} ref={boxes.day} />
        <TextField {...boxProps('year')} ref={boxes.year} />
      </FieldRow>
    </Field>
  );
}
