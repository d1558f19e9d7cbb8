import { useFocusEffect } from '@react-navigation/native';
import { listLinks } from '@topoff/core/api/links';
import type { LinkView } from '@topoff/core/schemas/link';
import { useCallback } from 'react';
import { useApiQuery } from '../../state/useApi';
import { usePreference } from '../../state/usePreferences';
import { useQuietFailure } from '../../state/useQuietFailure';

/** For the screen that shows an athlete who has access. */
export function useMarkLinksSeen(links: readonly LinkView[]) {
  const [, change] = usePreference('seenLinks');
  const onFailure = useQuietFailure();
  useFocusEffect(
    useCallback(() => {
      change(() => links.map(link => link.id)).catch(onFailure);
    }, [links, change, onFailure]),
  );
}

/** The first link made since the athlete last looked, as when someone enters their code. */
export function useUnseenLink() {
  const [seen] = usePreference('seenLinks');
  const links = useApiQuery(listLinks).data?.items;
  return links?.find(link => seen && !seen.includes(link.id));
}

export function useAcknowledgeLink() {
  const [, change] = usePreference('seenLinks');
  return (link: LinkView) => change(seen => seen && [...seen, link.id]);
}
