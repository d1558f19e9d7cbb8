import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/formatDates';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface TimeFieldProps extends FieldProps {
  /** `HH:mm`, or empty until one is chosen. */
  value: string | null | undefined;
  onChange(value: string): void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  const { t } = useTranslation();
  return (
    <PickerField
      {...field}
      icon={Clock}
      text={value ? formatTime(value) : undefined}
      placeholder={t('common.chooseTime')}
      picker={{ mode: 'time', value: value || '12:00', onChange }}
    />
  );
}
