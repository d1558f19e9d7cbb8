import { requestPasswordReset, resetPassword } from '@topoff/core/api/account';
import { signIn, signUp } from '@topoff/core/api/auth';
import type { BodyOf } from '@topoff/core/api/route';
import type { User } from '@topoff/core/schemas/user';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/account';
import type { SignedOutReason } from '../services/sessions';
import { useSessions } from './DataProvider';

export type SessionView =
  /** `offline`: an athlete's journal isn't on this phone yet, and the server can't be reached. */
  | { status: 'starting'; offline: boolean }
  | { status: 'signedOut'; reason: SignedOutReason }
  | { status: 'signedIn'; user: User; needsProfile: boolean };

function ownJournalOf({ sync, journals, userId }: Account) {
  if (journals.file(userId)) {
    return 'held';
  }
  const { complete, online } = sync.status.getState();
  if (complete) {
    return 'none';
  }
  return online ? 'coming' : 'unreachable';
}

export function useSession(): SessionView {
  const state = useStore(useSessions().store);
  const athlete = state.status === 'signedIn' && state.user.role === 'athlete' && state.account;
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = athlete ? [athlete.sync.status, athlete.journals.files] : [];
      const subscriptions = stores.map(store => store.subscribe(listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [athlete],
  );
  const journal = useSyncExternalStore(subscribe, () => athlete && ownJournalOf(athlete));

  if (state.status === 'signedOut') {
    return state;
  }
  if (state.status === 'starting' || journal === 'coming' || journal === 'unreachable') {
    return { status: 'starting', offline: journal === 'unreachable' };
  }
  return { status: 'signedIn', user: state.user, needsProfile: journal === 'none' };
}

/** Each throws a `Refusal` if it fails. Navigation follows `useSession` by itself. */
export function useSessionActions() {
  const sessions = useSessions();
  return useMemo(() => {
    const { publicApi, begin, signOut, signOutEverywhere, deleteAccount } = sessions;
    return {
      signUp: (body: BodyOf<typeof signUp>) => publicApi(signUp, { body }).then(begin),
      signIn: (body: BodyOf<typeof signIn>) => publicApi(signIn, { body }).then(begin),
      requestPasswordReset: (body: BodyOf<typeof requestPasswordReset>) =>
        publicApi(requestPasswordReset, { body }),
      resetPassword: (body: BodyOf<typeof resetPassword>) =>
        publicApi(resetPassword, { body }).then(begin),
      signOut,
      signOutEverywhere,
      deleteAccount,
    };
  }, [sessions]);
}
