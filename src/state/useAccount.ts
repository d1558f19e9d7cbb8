import { useState } from 'react';
import { useStore } from 'zustand';
import { useSessions } from './DataProvider';

/** A screen keeps the session that it opened in, so it can still draw on its way out. */
function useSignedIn() {
  const { store } = useSessions();
  const [first] = useState(store.getState);
  if (first.status !== 'signedIn') {
    throw new Error('This needs a signed-in user.');
  }
  return { store, first };
}

/** The signed-in user's services. Screens use the hooks beside this one instead. */
export const useAccount = () => useSignedIn().first.account;

export function useUser() {
  const { store, first } = useSignedIn();
  return useStore(store, now =>
    now.status === 'signedIn' && now.account === first.account ? now.user : first.user,
  );
}
