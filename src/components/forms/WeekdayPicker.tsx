import { WEEKDAYS } from '@topoff/core/dates';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '../../i18n/formatDates';
import { radius, size, space } from '../../theme/tokens';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { toggled } from './choices';
import { Field, type FieldProps } from './Field';

export interface WeekdayPickerProps extends FieldProps {
  /** 1 is Monday and 7 is Sunday. */
  value: readonly number[];
  onChange(value: number[]): void;
}

export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps) {
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap="xs" wrap>
        {WEEKDAYS.map(day => (
          <Pill
            key={day}
            role="checkbox"
            label={formatWeekday(day, 'short')}
            aria-label={formatWeekday(day)}
            chosen={value.includes(day)}
            onPress={() => onChange(toggled(value, day).sort((a, b) => a - b))}
            style={styles.day}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: size.target + 2, paddingHorizontal: space.xs, borderRadius: radius.button },
});
