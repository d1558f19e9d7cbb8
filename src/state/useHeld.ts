import type { DateRange } from '@topoff/core/schemas/day';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from '../services/account';
import type { Files } from '../services/journal/files';
import { useAccount } from './useAccount';

/** Show `data` if there is any, or else `error` if there is one, or else that it is loading. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Reads the journals on this phone. It renders again only when the result differs. */
export function useJournals<Result>(read: (account: Account) => Result): Result {
  const account = useAccount();
  return useStore(
    account.journals.revision,
    useShallow(() => read(account)),
  );
}

/** As `useJournals`, for profiles, goals and saved foods. A log doesn't even run `read`. */
export const useFiles = <Result>(read: (files: Files) => Result): Result =>
  useStore(useAccount().journals.files, useShallow(read));

export const useHolds = (athleteId: string) => useFiles(files => files.has(athleteId));

/** Reads an athlete's journal once `range` is loaded. Null if this phone doesn't hold it. */
export function useHeld<Data>(
  athleteId: string,
  range: DateRange | null,
  read: (account: Account) => Data | undefined,
): Loadable<Data> | null {
  const { journals, sync } = useAccount();
  const held = useHolds(athleteId);
  const data = useJournals(account => (held ? read(account) : undefined));
  const { from, to } = range ?? {};

  useEffect(() => {
    if (held && from && to) {
      void journals.load(athleteId, { from, to });
    }
  }, [journals, athleteId, held, from, to]);

  return held ? { data, error: null, refetch: sync.run } : null;
}
