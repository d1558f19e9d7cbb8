import { signIn, signOut, signUp } from '@topoff/core/api/auth';
import { clientAddress } from '../http/clientAddress';
import type { Api } from '../http/mount';
import { createAccount, verifyCredentials } from '../services/account/auth';
import { endSession, startSession } from '../services/account/sessions';

export function authRoutes({ mount, context }: Api): void {
  mount(signUp, async ({ body, request }) =>
    startSession(context, await createAccount(context, body, clientAddress(request))),
  );
  mount(signIn, async ({ body, request }) =>
    startSession(context, await verifyCredentials(context, body, clientAddress(request))),
  );
  mount(signOut, ({ actor, tokenHash }) => endSession(context, actor.id, tokenHash));
}
