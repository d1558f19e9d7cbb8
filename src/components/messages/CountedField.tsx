import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../forms/TextField';
import { useTypedBinding, type Binding } from '../forms/useBinding';

interface Props<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
  max: number;
  multiline?: boolean;
}

/** Says when a text is too long, where `maxLength` would cut a pasted one without a word. */
export function CountedField<V extends FieldValues, O>({
  label,
  max,
  multiline,
  ...binding
}: Props<V, O>) {
  const { t } = useTranslation();
  const field = useTypedBinding(binding);
  const count: number = field.value.trim().length;
  return (
    <TextField
      {...field}
      label={label}
      multiline={multiline}
      hint={t('messages.compose.counter', { count, max })}
      error={count > max ? t('messages.compose.tooLong', { count, max }) : field.error}
      style={multiline && styles.lines}
    />
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside, so that the caret stays above the keyboard at any text size.
  lines: { minHeight: 136, maxHeight: 176 },
});
