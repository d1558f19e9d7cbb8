import { createStore } from 'zustand/vanilla';
import { storeFull, type JsonStore } from '../db/jsonStore';
import { readPreferences, savePreferences, type Preferences } from '../db/preferences';
import { oneAtATime } from './oneAtATime';

export async function openPreferences(own: JsonStore) {
  const stored = await readPreferences(own);
  const store = createStore(() => stored);
  const inTurn = oneAtATime();

  const update = (change: (current: Preferences) => Partial<Preferences>) =>
    inTurn(async () => {
      const next = { ...store.getState(), ...change(store.getState()) };
      if (!(await savePreferences(own, next))) {
        throw storeFull();
      }
      store.setState(next);
    });

  return { store, update };
}
