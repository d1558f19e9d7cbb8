import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from '../network';

jest.useFakeTimers();

test("online means that Topoff's server answers, and no other host is asked", async () => {
  const fetch = jest.fn().mockResolvedValue({ ok: false });
  Object.assign(globalThis, { fetch });
  const listener = jest.fn();
  createNetwork('https://topoff.test').subscribe(listener);

  await jest.advanceTimersByTimeAsync(100);
  expect(listener).toHaveBeenLastCalledWith(false);
  fetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(5000);
  expect(listener).toHaveBeenLastCalledWith(true);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://topoff.test/health']),
  );
});
