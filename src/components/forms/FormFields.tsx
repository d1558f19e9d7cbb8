import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { ChoiceValue } from './choices';
import { DateField, type DateFieldProps } from './DateField';
import { HeightField, type HeightFieldProps } from './HeightField';
import { MultiPills, type MultiPillsProps } from './MultiPills';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Pills, type PillsProps } from './Pills';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';
import { useBinding, useTypedBinding, type Binding } from './useBinding';
import { WeekdayPicker, type WeekdayPickerProps } from './WeekdayPicker';

/** A field's own props, with the form supplying its value and its error. */
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onBlur' | 'ref' | 'error'>;

export function FormTextField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, V, O>) {
  const field = useTypedBinding({ control, name });
  return <TextField {...props} {...field} value={field.value ?? ''} />;
}

export function FormNumberField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, V, O>) {
  return <NumberField {...props} {...useTypedBinding({ control, name })} />;
}

export function FormHeightField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<HeightFieldProps, V, O>) {
  return <HeightField {...props} {...useTypedBinding({ control, name })} />;
}

export function FormDateField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, V, O>) {
  const { t } = useTranslation();
  const { error, ...field } = useBinding({ control, name });
  // The schema's message spells out a format, which means nothing beside a picker.
  return (
    <DateField
      {...props}
      {...field}
      error={error && !field.value ? t('forms.chooseDate') : error}
    />
  );
}

export function FormTimeField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<TimeFieldProps, V, O>) {
  const { t } = useTranslation();
  const { error, ...field } = useBinding({ control, name });
  return (
    <TimeField
      {...props}
      {...field}
      error={error && !field.value ? t('forms.chooseTime') : error}
    />
  );
}

export function FormPills<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<PillsProps<ChoiceValue>, V, O>) {
  return <Pills<ChoiceValue> {...props} {...useBinding({ control, name })} />;
}

export function FormMultiPills<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<MultiPillsProps<ChoiceValue>, V, O>) {
  const field = useBinding({ control, name });
  return <MultiPills<ChoiceValue> {...props} {...field} value={field.value ?? []} />;
}

export function FormWeekdayPicker<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<WeekdayPickerProps, V, O>) {
  const field = useBinding({ control, name });
  return <WeekdayPicker {...props} {...field} value={field.value ?? []} />;
}

export function FormSwitchRow<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, V, O>) {
  const { value, onChange } = useBinding({ control, name });
  return <SwitchRow {...props} value={value ?? false} onChange={onChange} />;
}
