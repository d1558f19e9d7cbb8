import { MS_PER_MINUTE } from '@topoff/core/dates';
import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { afterFrame } from '../services/afterFrame';
import type { Clock } from '../services/adapters';

const wallClockFields: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

let current: { timeZone: string; formatter: Intl.DateTimeFormat } | undefined;

function createFormatter(timeZone: string) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...wallClockFields, timeZone });
  } catch {
    // Hermes refuses a few names that the system itself uses; its default is the same zone.
    return new Intl.DateTimeFormat('en-US', wallClockFields);
  }
}

/** Asks Intl, because Hermes' Date keeps the old zone after the phone's changes. */
function utcOffsetMin(at: number) {
  const timeZone = getTimeZone();
  if (current?.timeZone !== timeZone) {
    current = { timeZone, formatter: createFormatter(timeZone) };
  }
  const [month = NaN, day, year = NaN, hour = NaN, minute] = current.formatter
    .format(at)
    .split(/\D+/)
    .map(Number);
  // Some engines write the hour after midnight as 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock / MS_PER_MINUTE - Math.floor(at / MS_PER_MINUTE);
}

export const clock: Clock = {
  now: () => Date.now(),
  timeZone: getTimeZone,
  utcOffsetMin,
  // An app that has been left draws no frame.
  afterFrame: work => (AppState.currentState === 'active' ? afterFrame(work) : work()),
};
