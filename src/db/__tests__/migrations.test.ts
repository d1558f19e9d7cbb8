import { z } from 'zod';
import { createDisk } from '../../test-utils/phone/disk';
import { openJsonStore } from '../jsonStore';

/** A migration that rewrites every queued drink. */
const rewriting = change => async old => {
  const keys = (await old.getAllKeys()).filter(key => key.startsWith('outbox/'));
  const texts = Object.entries<string>(await old.getMany(keys));
  return Object.fromEntries(
    texts.map(([key, text]) => [key, JSON.stringify(change(JSON.parse(text)))]),
  );
};
const MIGRATIONS = [
  async () => ({}),
  rewriting(glasses => glasses * 250),
  rewriting(ml => ({ ml })),
];
const OLD = { version: '1', 'outbox/a': '1', 'outbox/b': '2' };

let disk, onFault;
const onDisk = () => Object.fromEntries(disk.stores.get('own'));
const open = (migrations = MIGRATIONS) => openJsonStore(disk.open('own'), migrations, onFault);

async function drinksIn(store) {
  const { values } = await store.readMany(await store.keys('outbox/'), z.object({ ml: z.int() }));
  return [...values.values()].map(({ ml }) => ml);
}

beforeEach(async () => {
  disk = createDisk();
  onFault = jest.fn();
  await disk.open('own').setMany(OLD);
});

test('each migration runs once, on what the one before it gave', async () => {
  await open();
  expect(onDisk()).toEqual({ version: '3', 'outbox/a': '{"ml":250}', 'outbox/b': '{"ml":500}' });
  disk.full = true;
  expect(await drinksIn(await open())).toEqual([250, 500]);
  expect(onFault).not.toHaveBeenCalled();
});

describe('on a full disk', () => {
  let store;
  beforeEach(async () => {
    disk.full = true;
    store = await open();
  });

  test('the store says so, reads whole and leaves the disk as it was', async () => {
    expect(await drinksIn(store)).toEqual([250, 500]);
    expect(onFault.mock.calls).toEqual([['full']]);
    expect(await store.write({ 'outbox/c': { ml: 750 } })).toBe(false);
    expect(onDisk()).toEqual(OLD);
  });

  test('what is saved once there is room is not migrated again', async () => {
    disk.full = false;
    await Promise.all([
      store.write({ 'outbox/a': { ml: 100 } }),
      store.write({ 'outbox/c': { ml: 750 } }),
    ]);
    expect(await drinksIn(store)).toEqual([100, 500, 750]);
    expect(await drinksIn(await open())).toEqual([100, 500, 750]);
  });

  test('what is removed or erased stays away', async () => {
    await store.remove(['outbox/a']);
    expect(await drinksIn(store)).toEqual([500]);
    expect(await drinksIn(await open())).toEqual([500]);
    await store.erase();
    expect(await drinksIn(store)).toEqual([]);
  });
});

test('until a failed migration has run, nothing is written or taken for garbled', async () => {
  const failing = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  const store = await open([...MIGRATIONS, failing]);
  expect(onFault.mock.calls).toEqual([['damaged']]);
  expect((await store.readMany(['outbox/a'], z.never())).garbled).toEqual([]);
  expect(await store.write({ 'outbox/c': { ml: 750 } })).toBe(false);
  expect(onFault).toHaveBeenLastCalledWith('damaged');
  expect(onDisk()).toEqual(OLD);

  failing.mockResolvedValue({});
  expect(await drinksIn(store)).toEqual([250, 500]);
});
