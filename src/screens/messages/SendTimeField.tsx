import { MS_PER_HOUR, toMinute, toTime, type WallClock } from '@topoff/core/dates';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldRow';
import { Pills } from '../../components/forms/Pills';
import { TimeField } from '../../components/forms/TimeField';
import { Stack } from '../../components/Stack';
import { useNow, useToday } from '../../state/useAthlete';
import { useLocalTime } from '../../state/useLocalTime';

interface Props {
  /** A timestamp, or null for now. */
  value: string | null;
  onChange(value: string | null): void;
  error?: string;
  /** The date and time, or their error, have appeared and may be out of view. */
  onGrow(): void;
}

export function SendTimeField({ value, onChange, error, onGrow }: Props) {
  const { t } = useTranslation();
  const { toWallClock, toEpochMs } = useLocalTime();
  const today = useToday();
  const comingHour = new Date((Math.round(useNow() / MS_PER_HOUR) + 1) * MS_PER_HOUR).toISOString();
  const at = value && toWallClock(Date.parse(value));
  const moveTo = (time: WallClock) => onChange(new Date(toEpochMs(time)).toISOString());
  const lastHeight = useRef(0);

  function noteHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (value && layout.height > lastHeight.current + 1) onGrow();
    lastHeight.current = layout.height;
  }

  return (
    <Stack onLayout={noteHeight}>
      <Pills
        label={t('messages.compose.when')}
        error={error}
        options={[
          { value: 'now', label: t('messages.compose.now') },
          { value: 'later', label: t('messages.compose.later') },
        ]}
        value={value ? 'later' : 'now'}
        onChange={when => onChange(when === 'now' ? null : (value ?? comingHour))}
      />
      {at ? (
        <FieldRow>
          <DateField
            grow
            label={t('messages.compose.date')}
            today={today}
            minDate={today}
            value={at.date}
            onChange={date => moveTo({ ...at, date })}
          />
          <TimeField
            grow
            label={t('messages.compose.time')}
            value={toTime(at.minute)}
            onChange={time => moveTo({ ...at, minute: toMinute(time) })}
          />
        </FieldRow>
      ) : null}
    </Stack>
  );
}
