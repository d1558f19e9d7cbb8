import {
  addChild,
  deleteChild,
  exportChild,
  getConsent,
  handOverChild,
  renameChild,
  sendConsentMail,
} from '@topoff/core/api/children';
import { clientAddress } from '../http/clientAddress';
import type { Api } from '../http/mount';
import { createChild, handOver } from '../services/account/children';
import { readConsent, resendConsent } from '../services/account/consentMail';
import { erase, eraseUnconsented } from '../services/account/erase';
import { exportData } from '../services/account/exportData';
import { setName } from '../services/account/names';
import { confirmPassword } from '../services/account/passwords';
import { readAthlete } from '../services/athletes';
import { commitToAthlete } from '../services/commit';

export function childRoutes({ mount, context }: Api): void {
  mount(getConsent, ({ params }) => readConsent(context, params.id));
  mount(sendConsentMail, call => resendConsent(context, call, call.body.guardianEmail));
  mount(addChild, async ({ actor, body }) =>
    readAthlete(context, actor, await createChild(context, actor, body)),
  );
  mount(handOverChild, call => handOver(context, call, call.body));
  mount(renameChild, call =>
    commitToAthlete(context, call, tx => setName(tx, call.params.id, call.body.displayName)),
  );
  mount(exportChild, ({ params }) => exportData(context, params.id));
  mount(deleteChild, async call => {
    await confirmPassword(context, call.actor, call.body.password, clientAddress(call.request));
    await commitToAthlete(context, call, tx => erase(context, tx, call.params.id));
  });

  context.jobs.hourly('eraseUnconsented', () => eraseUnconsented(context));
}
