import { daysBetween } from '../dates';

// Variety needs no history: meals take turns on a 16-day wheel. Out of turn, a meal costs more the
// sooner that could bring it round again, so it all but never comes two days running. Everyone
// shares the wheel, which lets a family cook one dinner more often.

const COST_BY_DAYS_FROM_TURN = [0, 1.5, 0.5, 1.5, 0.25, 1.5, 0.5, 1.5, 0.03];
const WHEEL_DAYS = 16;
const MODULUS = 2 ** 31 - 1;

const hashOf = (text: string) =>
  text.split('').reduce((hash, letter) => ((hash + letter.charCodeAt(0)) * 48271) % MODULUS, 0);

/** The cost of suggesting on this date the item that has this place on the wheel. */
export function rotationCost(date: string): (place: number) => number {
  const today = daysBetween('1900-01-01', date);
  return place => {
    const sinceTurn = (today + place) % WHEEL_DAYS;
    return COST_BY_DAYS_FROM_TURN[Math.min(sinceTurn, WHEEL_DAYS - sinceTurn)] ?? 0;
  };
}

/** Follows from the id alone, so adding to the catalog moves no other meal's turn. */
export const placeOnWheel = (id: string) => hashOf(id) % WHEEL_DAYS;
