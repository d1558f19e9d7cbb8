import type { User } from '@topoff/core/schemas/user';
import { startSession } from '../../../server/src/services/account/sessions';
import type { TestApp } from '../../../server/src/test-utils/testApp';
import { createPhone } from './phone';
import { deliverTo } from './wire';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone that talks to the real routes of a test's server, and shares its clock. */
export function createTestPhone(server: TestApp) {
  const phone = createPhone(server.clock, request => deliverTo(server.app, request));
  const beginSession = async (user: User) =>
    phone.sessions().begin(await startSession(server.context, user));

  return Object.assign(phone, {
    beginSession,
    async signIn(user: User) {
      await beginSession(user);
      await phone.sync();
      await phone.account().catalog.load();
    },
  });
}
