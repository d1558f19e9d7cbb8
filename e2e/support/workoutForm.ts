import type { Phone } from './Phone';

interface Entries {
  type?: string;
  date?: string;
  start?: string;
  minutes?: number;
  intensity?: 'Low' | 'Moderate' | 'High';
  /** 1 is Monday. Turns the repeat on. */
  weekdays?: number[];
  until?: string;
}

/** Fills in the given fields of an open workout form, and leaves saving to the test. */
export async function fillWorkout(phone: Phone, entries: Entries) {
  const { type, date, start, minutes, intensity, weekdays, until } = entries;
  if (type) await phone.type('Type', type);
  if (date) await phone.pick('Date', date);
  if (start) await phone.pick('Start', start);
  if (minutes) await phone.type('Duration', String(minutes));
  if (intensity) await phone.tap(intensity, 'radio');
  if (weekdays) {
    await phone.tap('Repeat every week', 'switch');
    const days = phone.control('group', 'On').getByRole('checkbox');
    for (let day = 1; day <= 7; day++) await days.nth(day - 1).setChecked(weekdays.includes(day));
  }
  if (until) await phone.pick('Until', until);
}
