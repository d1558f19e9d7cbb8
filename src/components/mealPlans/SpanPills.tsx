import { mondayOf, shiftDate } from '@topoff/core/dates';
import type { DateRange } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { Pills } from '../Pills';

interface Props {
  today: string;
  value: DateRange;
  onChange(range: DateRange): void;
}

const SPANS = ['coming', 'nextWeek', 'fourWeeks'] as const;

const weeksFrom = (from: string, weeks: number) => ({ from, to: shiftDate(from, 7 * weeks - 1) });

/** None starts today, which is already partly eaten and packed for. */
export const spansAfter = (today: string) => ({
  coming: weeksFrom(shiftDate(today, 1), 1),
  nextWeek: weeksFrom(shiftDate(mondayOf(today), 7), 1),
  fourWeeks: weeksFrom(shiftDate(today, 1), 4),
});

export function SpanPills({ today, value, onChange }: Props) {
  const { t } = useTranslation();
  const ranges = spansAfter(today);
  return (
    <Pills
      hideLabel
      label={t('mealPlans.many.when')}
      options={SPANS.map(span => ({ value: span, label: t(`mealPlans.many.spans.${span}`) }))}
      value={SPANS.find(span => ranges[span].from === value.from && ranges[span].to === value.to)}
      onChange={span => onChange(ranges[span])}
    />
  );
}
