import { wallClockIn } from '../clock';

/** A zone in which it is around noon, so that no day ends during a test on the real clock. */
export function aroundNoon() {
  const now = new Date();
  const hoursWest = now.getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return { timeZone, date: wallClockIn(timeZone, now).date };
}
