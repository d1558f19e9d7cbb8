import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDay } from '../../i18n/formatDates';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty until one is chosen. */
  value: string | null | undefined;
  onChange(value: string): void;
  /** With today's date, the value reads "Tomorrow" or "Sat, Mar 6" instead of "Mar 6, 2027". */
  today?: string;
  minDate?: string;
  maxDate?: string;
  /** Where the picker opens while the field is empty. */
  openAt?: string;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  openAt = today ?? minDate ?? maxDate ?? '2010-01-01',
  placeholder,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const inWords = (date: string) => (today ? formatDay(date, today) : formatDate(date, 'full'));
  return (
    <PickerField
      {...field}
      icon={CalendarDays}
      text={value ? inWords(value) : undefined}
      placeholder={placeholder ?? t('common.chooseDate')}
      picker={{ mode: 'date', value: value || openAt, minDate, maxDate, onChange }}
    />
  );
}
