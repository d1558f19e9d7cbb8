import {
  acceptCode,
  approveLink,
  createChildInvite,
  createInvite,
  currentInvite,
  declineLink,
  getAthleteAccess,
  leaveTeam,
  listLinks,
  previewCode,
  unlink,
  withdrawChildInvites,
  withdrawInvites,
} from '@topoff/core/api/links';
import { clientAddress } from '../http/clientAddress';
import type { Api } from '../http/mount';
import { acceptOffer } from '../services/links/accept';
import { approveRequest, endLink } from '../services/links/answers';
import {
  currentPersonalCode,
  invite,
  invitePersonally,
  lookUpCode,
  withdrawChildCodes,
  withdrawPersonalCodes,
} from '../services/links/codes';
import { accessTo, ownAccess } from '../services/links/listAccess';
import { previewOffer } from '../services/links/offers';
import { leave } from '../services/teams/membership';

export function linkRoutes({ mount, context }: Api): void {
  mount(createInvite, ({ actor }) => invitePersonally(context, actor));
  mount(currentInvite, ({ actor }) => currentPersonalCode(context, actor));
  mount(withdrawInvites, ({ actor }) => withdrawPersonalCodes(context, actor));
  mount(createChildInvite, ({ actor, params, body }) =>
    invite(context, actor, `guardian_to_${body.invitee}`, { athleteId: params.id }),
  );
  mount(withdrawChildInvites, ({ params }) => withdrawChildCodes(context, params.id));
  mount(previewCode, async ({ actor, body, request }) => {
    const record = await lookUpCode(context, actor, body.code, clientAddress(request));
    return previewOffer(context, actor, record);
  });
  mount(acceptCode, async ({ actor, body, request }) => {
    const record = await lookUpCode(context, actor, body.code, clientAddress(request));
    return acceptOffer(context, actor, record, body.athleteId);
  });
  mount(listLinks, ({ actor }) => ownAccess(context, actor));
  mount(getAthleteAccess, ({ actor, params }) => accessTo(context, actor, [params.id]));
  mount(approveLink, ({ actor, params }) => approveRequest(context, actor, params.id));
  mount(declineLink, ({ actor, params }) =>
    endLink(context, actor, params.id, { requestOnly: true }),
  );
  mount(unlink, ({ actor, params }) => endLink(context, actor, params.id));
  mount(leaveTeam, call => leave(context, call, call.params.teamId));
}
