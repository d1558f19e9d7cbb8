import { listEntitlements } from '@topoff/core/api/billing';
import { currentInvite, listLinks } from '@topoff/core/api/links';
import { listTemplates } from '@topoff/core/api/mealPlans';
import { getSentMessage, listSentMessages } from '@topoff/core/api/messages';
import { getRoster } from '@topoff/core/api/roster';
import type { Route } from '@topoff/core/api/route';
import { listTeams } from '@topoff/core/api/teams';
import { MS_PER_DAY } from '@topoff/core/dates';
import type { StaffStamps } from '@topoff/core/schemas/sync';
import type { LastSync } from '../../db/lastSync';
import type { Clock } from '../adapters';
import { newId } from '../newId';
import type { Stamps, Told } from './stamps';

/** No athlete's log or workout changes these. */
const OF_ACCOUNT = new Set<Route>([
  currentInvite,
  getSentMessage,
  listEntitlements,
  listLinks,
  listSentMessages,
  listTeams,
  listTemplates,
]);

/** With none from the server, stamps that no reply has yet. */
const stampsIn = (told: Told | undefined): StaffStamps =>
  told?.stamps ?? { account: newId(), journals: newId(), roster: newId() };

/** Staff hold no journals, so their stamps come from the server. Every route has one. */
export function createStaffStamps(last: LastSync | undefined, clock: Clock): Stamps {
  // A reply whose stamp holds is stored as new, so offline it would never grow old.
  let stamps = stampsIn(last && clock.now() - last.at < MS_PER_DAY ? last : undefined);
  /** Sets the replies from after a live event apart from those stored before it. */
  let lastEvent = '';

  return {
    of(route) {
      if (route === getRoster) {
        return stamps.roster;
      }
      return OF_ACCOUNT.has(route) ? stamps.account : stamps.journals + lastEvent;
    },
    noteSync(told) {
      const before = stamps;
      stamps = stampsIn(told);
      if (stamps.journals !== before.journals) {
        lastEvent = '';
      }
    },
    noteRosterEvent() {
      lastEvent = newId();
    },
  };
}
