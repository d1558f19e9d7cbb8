import {
  createTeam,
  deleteTeam,
  getTeam,
  handOnTeam,
  inviteColleague,
  listColleagueInvites,
  listTeams,
  removeColleague,
  removeHiddenMembers,
  removeMember,
  renameTeam,
  renewTeamCode,
  withdrawColleagueInvites,
} from '@topoff/core/api/teams';
import type { Api } from '../http/mount';
import { readTeam, readTeams } from '../services/teams/readTeams';
import {
  dismissColleague,
  dismissHiddenMembers,
  dismissMember,
  endTeam,
  handOn,
  inviteToStaff,
  rename,
  renewCode,
  staffCodes,
  startTeam,
  withdrawStaffCodes,
} from '../services/teams/runTeam';

export function teamRoutes({ mount, context }: Api): void {
  mount(listTeams, async ({ actor }) => ({ items: await readTeams(context, actor) }));
  mount(createTeam, async ({ actor, body }) =>
    readTeam(context, actor, await startTeam(context, actor, body)),
  );
  mount(getTeam, ({ actor, params }) => readTeam(context, actor, params.id));
  mount(renameTeam, ({ actor, params, body }) => rename(context, actor, params.id, body.name));
  mount(deleteTeam, ({ actor, params }) => endTeam(context, actor, params.id));
  mount(renewTeamCode, ({ actor, params }) => renewCode(context, actor, params.id));
  mount(removeMember, ({ actor, params }) =>
    dismissMember(context, actor, params.id, params.athleteId),
  );
  mount(removeHiddenMembers, ({ actor, params }) =>
    dismissHiddenMembers(context, actor, params.id),
  );
  mount(inviteColleague, ({ actor, params }) => inviteToStaff(context, actor, params.id));
  mount(listColleagueInvites, async ({ actor, params }) => ({
    items: await staffCodes(context, actor, params.id),
  }));
  mount(withdrawColleagueInvites, ({ actor, params }) =>
    withdrawStaffCodes(context, actor, params.id),
  );
  mount(removeColleague, ({ actor, params }) =>
    dismissColleague(context, actor, params.id, params.userId),
  );
  mount(handOnTeam, ({ actor, params, body }) => handOn(context, actor, params.id, body.userId));
}
