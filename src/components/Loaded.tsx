import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface Props<Data> {
  from: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** Of the skeleton's blocks. */
  heights?: readonly number[];
  /** Names what failed, where it is one part of a screen. */
  errorTitle?: string;
  children(data: Data): ReactNode;
}

/** Data wins over an error, since it is then the offline copy. */
export function Loaded<Data>({
  from: { data, error, refetch },
  heights,
  errorTitle,
  children,
}: Props<Data>) {
  if (data !== undefined) return children(data);
  return error ? (
    <ErrorState title={errorTitle} error={error} onRetry={refetch} />
  ) : (
    <Loading heights={heights} />
  );
}
