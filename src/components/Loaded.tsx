import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface Props<Data> {
  from: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** Of the skeleton's blocks. */
  heights?: readonly number[];
  children(data: Data): ReactNode;
}

/** Data wins over an error, since it is then the offline copy. */
export function Loaded<Data>({ from: { data, error, refetch }, heights, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading heights={heights} />;
}
