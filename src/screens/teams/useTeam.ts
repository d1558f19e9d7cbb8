import { getTeam } from '@topoff/core/api/teams';
import { useApiQuery } from '../../state/useApi';

export const useTeam = (id: string) => useApiQuery(getTeam, { params: { id } });
