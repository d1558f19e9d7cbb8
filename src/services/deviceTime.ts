import { MS_PER_MINUTE, wallClockAt } from '@topoff/core/dates';
import type { Athlete } from '@topoff/core/schemas/profile';
import { createStore } from 'zustand/vanilla';
import type { Clock } from './adapters';

export function readClock(clock: Clock) {
  const now = clock.now();
  return { now, timeZone: clock.timeZone(), utcOffsetMin: clock.utcOffsetMin(now) };
}
type ClockReading = ReturnType<typeof readClock>;

/** An athlete's own phone knows the time best, as does any phone in the athlete's zone. */
export function wallClockOf(athlete: Athlete | undefined, viewerId: string, device: ClockReading) {
  const elsewhere = athlete && athlete.userId !== viewerId && athlete.timeZone !== device.timeZone;
  const { utcOffsetMin } = elsewhere ? athlete : device;
  return { ...wallClockAt(device.now, utcOffsetMin), utcOffsetMin };
}

/** The device's clock as a store, which moves on each minute while it runs. */
export function createDeviceTime(clock: Clock) {
  const store = createStore(() => readClock(clock));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    const reading = readClock(clock);
    timer = setTimeout(tick, MS_PER_MINUTE - (reading.now % MS_PER_MINUTE));
    store.setState(reading);
  }

  return { store, start: tick, stop: () => clearTimeout(timer) };
}
