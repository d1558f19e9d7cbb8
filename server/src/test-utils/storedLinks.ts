import type { LinkRecord } from '@topoff/core/links/records';
import type { Store } from '../store/store';
import { NOW } from './stores';

interface Party {
  id: string;
  role: string;
}

/** Writes the link between two people straight to the store, so that no event tells of it. */
export const storeLink = (
  store: Store,
  athlete: Party,
  supervisor: Party,
  status: LinkRecord['status'] = 'active',
) =>
  store.links.save([
    {
      id: `${athlete.id}_${supervisor.id}`,
      athleteId: athlete.id,
      supervisorId: supervisor.id,
      kind: supervisor.role === 'parent' ? 'parent' : 'staff',
      status,
      direct: true,
      teamIds: [],
      createdAt: NOW,
    },
  ]);
