import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { ChoiceValue } from './choices';
import { DateField, type DateFieldProps } from './DateField';
import { MultiPills, type MultiPillsProps } from './MultiPills';
import { Pills, type PillsProps } from './Pills';
import { Stepper, type StepperProps } from './Stepper';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';
import { WeekdayPicker, type WeekdayPickerProps } from './WeekdayPicker';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field's own props, with react-hook-form supplying its value and its error. */
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

function useBinding<V extends FieldValues, O>(binding: Binding<V, O>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<Omit<TextFieldProps, 'ref' | 'onBlur'>, V, O>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, V, O>) {
  return <DateField {...props} {...useBinding({ control, name })} />;
}

export function FormTimeField<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<TimeFieldProps, V, O>) {
  return <TimeField {...props} {...useBinding({ control, name })} />;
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
  return <MultiPills<ChoiceValue> {...props} {...useBinding({ control, name })} />;
}

export function FormWeekdayPicker<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<WeekdayPickerProps, V, O>) {
  return <WeekdayPicker {...props} {...useBinding({ control, name })} />;
}

export function FormStepper<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<StepperProps, V, O>) {
  return <Stepper {...props} {...useBinding({ control, name })} />;
}

export function FormSwitchRow<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, V, O>) {
  const { value, onChange } = useBinding({ control, name });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
