import { daysBetween, mondayOf, shiftDate } from '@topoff/core/dates';
import type { DateRange } from '@topoff/core/schemas/day';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../forms/DateField';
import { Pills } from '../forms/Pills';
import { rangeText } from './wording';

interface Props {
  today: string;
  value: DateRange;
  error?: string;
  onChange(range: DateRange): void;
}

const SPANS = ['coming', 'nextWeek', 'other'] as const;
type Span = (typeof SPANS)[number];

const weekFrom = (from: string) => ({ from, to: shiftDate(from, 6) });

/** It leaves out today, which is already partly eaten and packed for. */
export const weekFromTomorrow = (today: string) => weekFrom(shiftDate(today, 1));

/** Starts on the coming week. */
export function RangeFields({ today, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const [span, setSpan] = useState<Span>('coming');
  const picking = span === 'other';

  function choose(next: Span) {
    setSpan(next);
    if (next === 'coming') onChange(weekFromTomorrow(today));
    if (next === 'nextWeek') onChange(weekFrom(shiftDate(mondayOf(today), 7)));
  }

  function startOn(from: string) {
    const to = from > value.to ? shiftDate(from, daysBetween(value.from, value.to)) : value.to;
    onChange({ from, to });
  }

  return (
    <>
      <Pills<Span>
        label={t('mealPlans.many.when')}
        {...(!picking && { hint: rangeText(value), error })}
        options={SPANS.map(own => ({ value: own, label: t(`mealPlans.many.spans.${own}`) }))}
        value={span}
        onChange={choose}
      />
      {picking && (
        <>
          <DateField
            label={t('mealPlans.many.from')}
            today={today}
            minDate={today}
            value={value.from}
            onChange={startOn}
          />
          <DateField
            label={t('mealPlans.many.to')}
            today={today}
            minDate={value.from}
            error={error}
            value={value.to}
            onChange={to => onChange({ ...value, to })}
          />
        </>
      )}
    </>
  );
}
