import { oneAtATime } from '@topoff/core/oneAtATime';
import { createStore } from 'zustand/vanilla';
import { storeFull } from '../db/jsonStore';

/** State that changes only once the change has been saved. */
export function storedState<State extends object>(
  stored: State,
  save: (next: State) => Promise<boolean>,
) {
  const store = createStore(() => stored);
  const inTurn = oneAtATime();

  const update = (change: (current: State) => Partial<State>) =>
    inTurn(async () => {
      const next = { ...store.getState(), ...change(store.getState()) };
      if (!(await save(next))) {
        throw storeFull();
      }
      store.setState(next);
    });

  return { store, update };
}
