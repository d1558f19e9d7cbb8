import type { AccountExport } from '@topoff/core/schemas/account';
import { useAdapters } from '../../state/DataProvider';
import { useToday } from '../../state/useAthlete';
import { useSendAll } from '../../state/useSendAll';

/** Fetches someone's data and offers it as a file in the phone's share sheet. */
export function useShareExport() {
  const { sharing } = useAdapters();
  const sendAll = useSendAll();
  const today = useToday();
  return async (fetchExport: () => Promise<AccountExport>) => {
    // The server makes the export, so it must first have what still waits on this phone.
    await sendAll();
    await sharing.file({
      name: `topoff-data-${today}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(await fetchExport(), null, 2),
    });
  };
}
