import { Refusal } from '@topoff/core/refusal';
import { useCallback } from 'react';
import { useAdapters } from './DataProvider';

/**
 * Handles the failure of work that nobody asked for and that will be tried again. No network and a
 * full phone have their own banners, so only a bug is reported.
 */
export function useQuietFailure() {
  const { crashReporter } = useAdapters();
  return useCallback(
    (error: unknown) => {
      if (!(error instanceof Refusal)) crashReporter.report(error);
    },
    [crashReporter],
  );
}
