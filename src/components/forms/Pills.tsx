import { ScrollView } from 'react-native';
import { Pill } from '../Pill';
import { Row } from '../Row';
import type { Choice, ChoiceValue } from './choices';
import { Field, type FieldProps } from './Field';

export interface PillsProps<Value extends ChoiceValue> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** One line that scrolls sideways, for filters. */
  scroll?: boolean;
}

export function Pills<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  scroll,
  ...field
}: PillsProps<Value>) {
  const pills = (
    <Row role="radiogroup" aria-label={field.label} wrap={!scroll}>
      {options.map(({ value: own, ...option }) => (
        <Pill
          key={own}
          role="radio"
          chosen={own === value}
          onPress={() => onChange(own)}
          {...option}
        />
      ))}
    </Row>
  );
  return (
    <Field {...field}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {pills}
        </ScrollView>
      ) : (
        pills
      )}
    </Field>
  );
}
