import type { FastifyInstance } from 'fastify';
import type { Context } from '../../server/src/context';
import { DEMO_ACCOUNTS } from './accounts';
import { sessionOf } from './stage';

/** What the preview's account buttons call. They work whatever the password has been changed to. */
export function mountDemoRoutes(dev: FastifyInstance, context: Context) {
  dev.get('/dev/accounts', async () => {
    const users = await Promise.all(DEMO_ACCOUNTS.map(({ id }) => context.store.users.find(id)));
    return { items: DEMO_ACCOUNTS.filter((_, index) => users[index]) };
  });
  for (const { id } of DEMO_ACCOUNTS) {
    dev.post(`/dev/accounts/${id}/session`, () => sessionOf(context, id));
  }
}
