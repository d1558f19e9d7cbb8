import { daysBetween } from '../dates';
import type { Slot } from '../schemas/catalog';

// Variety needs no history: meals take turns on a wheel. Out of turn, a meal costs more the sooner
// that could bring it round again, so it all but never comes two days running. Everyone shares the
// wheel, which lets a family cook one dinner more often.

/** Costs by days since a meal's turn. A dinner comes once in a week, and other meals may come twice. */
const DINNER_WHEEL = [0, 2.5, 1, 2.5, 0.5, 2.5, 1, 2.5];
const DAYTIME_WHEEL = [0, 2.5, 0.6, 2.5];
const MODULUS = 2 ** 31 - 1;

/** Day 0 was a Monday. */
export const dayNumberOf = (date: string) => daysBetween('1900-01-01', date);

/** The cost of suggesting on this date the item that has this place on the wheel. */
export function rotationCost(date: string, slot: Slot): (place: number) => number {
  const today = dayNumberOf(date);
  const wheel = slot === 'dinner' ? DINNER_WHEEL : DAYTIME_WHEEL;
  return place => wheel[(today + place) % wheel.length] ?? 0;
}

/** Follows from the name alone, so adding to the catalog moves nothing else's turn. */
export const placeOnWheel = (name: string) =>
  name.split('').reduce((hash, letter) => ((hash + letter.charCodeAt(0)) * 48271) % MODULUS, 0);
