import {
  changeName,
  changePassword,
  deleteAccount,
  exportAccount,
  requestPasswordReset,
  resetPassword,
  signOutEverywhere,
} from '@topoff/core/api/account';
import { clientAddress } from '../http/clientAddress';
import type { Api } from '../http/mount';
import { eraseAccount } from '../services/account/erase';
import { exportData } from '../services/account/exportData';
import { setName } from '../services/account/names';
import {
  beginReset,
  confirmPassword,
  endSessions,
  finishReset,
  replacePassword,
} from '../services/account/passwords';
import { commit } from '../services/commit';
import { startSession } from '../services/account/sessions';

export function accountRoutes({ mount, context }: Api): void {
  mount(changeName, ({ actor, body }) =>
    commit(context, tx => setName(tx, actor.id, body.displayName)),
  );
  mount(changePassword, call =>
    replacePassword(context, call, call.body, clientAddress(call.request)),
  );
  mount(requestPasswordReset, ({ body, request }) =>
    beginReset(context, body.email, clientAddress(request)),
  );
  mount(resetPassword, async ({ body, request }) =>
    startSession(context, await finishReset(context, body, clientAddress(request))),
  );
  mount(signOutEverywhere, ({ actor }) => commit(context, tx => endSessions(tx, actor.id)));
  mount(exportAccount, ({ actor }) => exportData(context, actor.id));
  mount(deleteAccount, async ({ actor, body, request }) => {
    await confirmPassword(context, actor, body.password, clientAddress(request));
    await eraseAccount(context, actor.id);
  });
}
