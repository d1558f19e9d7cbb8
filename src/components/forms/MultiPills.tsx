import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { toggled, type Choice, type ChoiceValue } from './choices';
import { Field, type FieldProps } from './Field';

export interface MultiPillsProps<Value extends ChoiceValue> extends FieldProps {
  options: readonly Choice<Value>[];
  value: readonly Value[];
  onChange(value: Value[]): void;
}

export function MultiPills<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...field
}: MultiPillsProps<Value>) {
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} wrap>
        {options.map(({ value: own, icon = Plus, ...option }) => (
          <Pill
            key={own}
            role="checkbox"
            chosen={value.includes(own)}
            icon={value.includes(own) ? Check : icon}
            onPress={() => onChange(toggled(value, own))}
            {...option}
          />
        ))}
      </Row>
    </Field>
  );
}
