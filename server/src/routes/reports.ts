import { exportAthleteCsv, exportTeamCsv, getTeamWeek } from '@topoff/core/api/reports';
import type { Api } from '../http/mount';
import { requireAthlete } from '../services/athletes';
import { visibleMembersOf } from '../services/staff/audience';
import { exportCsv } from '../services/staff/csvExport';
import { readTeamWeek } from '../services/staff/teamWeek';

export function reportRoutes({ mount, context }: Api): void {
  mount(getTeamWeek, ({ actor, params, query }) =>
    readTeamWeek(context, actor, params.id, query.from),
  );
  mount(exportTeamCsv, async ({ actor, params, query }) =>
    exportCsv(context, actor, await visibleMembersOf(context, actor, params.id), query),
  );
  mount(exportAthleteCsv, async ({ actor, params, query }) => {
    const { displayName } = await requireAthlete(context.store, params.id);
    const athletes = [{ athleteId: params.id, displayName }];
    return exportCsv(context, actor, { name: displayName, athletes }, query);
  });
}
