import { shiftDate } from '@topoff/core/dates';
import { daysUpTo } from '@topoff/core/progress/trend';
import type { DateRange } from '@topoff/core/schemas/day';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '../forms/Pills';
import { monthOf } from '../schedule/months';

interface Props {
  today: string;
  value: DateRange;
  onChange(range: DateRange): void;
}

const NAMES = ['week', 'fourWeeks', 'thisMonth', 'lastMonth'] as const;

export function RangePills({ today, value, onChange }: Props) {
  const { t } = useTranslation();
  // On the 7th and the 28th two ranges are the same, and the tapped one should light up.
  const [tapped, setTapped] = useState<(typeof NAMES)[number]>('week');
  const { from: first } = monthOf(today);
  const ranges = {
    week: daysUpTo(today, 7),
    fourWeeks: daysUpTo(today, 28),
    thisMonth: { from: first, to: today },
    lastMonth: monthOf(shiftDate(first, -1)),
  };
  return (
    <Pills
      label={t('reports.export.range')}
      options={NAMES.map(name => ({ value: name, label: t(`reports.export.ranges.${name}`) }))}
      value={[tapped, ...NAMES].find(
        name => ranges[name].from === value.from && ranges[name].to === value.to,
      )}
      onChange={name => {
        setTapped(name);
        onChange(ranges[name]);
      }}
    />
  );
}
