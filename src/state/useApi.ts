import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { RequestOf, Route } from '@topoff/core/api/route';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { RequestArgs } from '../services/api/client';
import { useAccount } from './useAccount';

interface QueryChoices {
  enabled?: boolean;
  /** Shows the last request's reply while the next one loads. */
  keepPrevious?: boolean;
}

type QueryArgs<R extends Route> =
  unknown extends RequestOf<R>
    ? [request?: undefined, choices?: QueryChoices]
    : [request: RequestOf<R>, choices?: QueryChoices];

/** Reads a route. The reply is kept for offline reading, and refreshed when the account changes. */
export function useApiQuery<R extends Route>(route: R, ...[request, choices]: QueryArgs<R>) {
  const { queries } = useAccount();
  return useQuery(
    {
      ...queries.optionsFor(route, request),
      enabled: choices?.enabled ?? true,
      placeholderData: choices?.keepPrevious ? keepPreviousData : undefined,
    },
    queries.client,
  );
}

/** Changes something on the server. `run` ends once the open screens show the change. */
export function useApiMutation<R extends Route>(route: R) {
  const { api, queries, sync } = useAccount();
  const { mutateAsync, isPending, error } = useMutation(
    { mutationFn: (args: RequestArgs<R>) => api(route, ...args), onSuccess: sync.refresh },
    queries.client,
  );
  const run = useCallback((...args: RequestArgs<R>) => mutateAsync(args), [mutateAsync]);
  return { run, isPending, error };
}

/** Calls a route and keeps nothing: for previews and exports. */
export const useApi = () => useAccount().api;

export function useStreamEvent<Name extends keyof StreamEvents>(
  name: Name,
  handle: (event: StreamEvents[Name]) => void,
) {
  const { foreground } = useAccount();
  const onEvent = useEffectEvent(handle);
  useEffect(() => foreground.onEvent(name, event => onEvent(event)), [foreground, name]);
}
