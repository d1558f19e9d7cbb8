import { useEffect } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface Binding<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** A typed field takes the focus when it is wrong, which scrolls it into view. */
type FieldKind = 'typed' | 'chosen';

const fieldsByForm = new WeakMap<object, Map<string, FieldKind>>();

/** The fields of a form that are mounted, and so can show their own errors. */
export function fieldsOnScreen(control: object): Map<string, FieldKind> {
  const fields = fieldsByForm.get(control) ?? new Map<string, FieldKind>();
  fieldsByForm.set(control, fields);
  return fields;
}

function useField<V extends FieldValues, O, N extends FieldPath<V>>(
  { control, name }: Binding<V, O, N>,
  kind: FieldKind,
) {
  useEffect(() => {
    const fields = fieldsOnScreen(control).set(name, kind);
    return () => {
      fields.delete(name);
    };
  }, [control, name, kind]);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

/** The props that tie a text input to a form. */
export function useTypedBinding<V extends FieldValues, O, N extends FieldPath<V>>(
  binding: Binding<V, O, N>,
) {
  return useField(binding, 'typed');
}

/** The props that tie any other control to a form. */
export function useBinding<V extends FieldValues, O, N extends FieldPath<V>>(
  binding: Binding<V, O, N>,
) {
  const { value, onChange, error } = useField(binding, 'chosen');
  return { value, onChange, error };
}
