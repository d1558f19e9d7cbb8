import { device } from '../../test-utils/native/nativeModules';
import { clock } from '../clock';

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['Europe/Berlin', '2027-06-11T22:30:30Z', 120],
  ['Asia/Kathmandu', '2026-12-31T18:20:00Z', 345],
  ['Pacific/Auckland', '1965-04-02T00:00:30Z', 720],
])("the offset follows the phone's zone: %s at %s", (timeZone, instant, offset) => {
  device.timeZone = timeZone;
  expect(clock.timeZone()).toBe(timeZone);
  expect(clock.utcOffsetMin(Date.parse(instant))).toBe(offset);
});

test("a zone that the engine doesn't know by name gets the engine's own", () => {
  device.timeZone = 'Nowhere/Known';
  const now = new Date();
  expect(clock.utcOffsetMin(now.getTime()) + now.getTimezoneOffset()).toBe(0);
});
