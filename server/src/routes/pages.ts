import { fastifyFormbody } from '@fastify/formbody';
import { parseOrRefuse, Refusal } from '@topoff/core/refusal';
import { signInSchema } from '@topoff/core/schemas/user';
import { clientAddress } from '../http/clientAddress';
import type { Api } from '../http/mount';
import { DELETED_PAGE, deletionPage, PRIVACY_PAGE } from '../pages/accountPages';
import { eraseAccount } from '../services/account/erase';
import { verifyCredentials } from '../services/account/auth';

const HTML = 'text/html; charset=utf-8';
const NOT_API = { schema: { hide: true } };

/** The web pages that app stores ask for. Only these take a form as their body. */
export async function pageRoutes({ app, context }: Api): Promise<void> {
  await app.register(async pages => {
    await pages.register(fastifyFormbody);
    pages.get('/privacy', NOT_API, (_, reply) => reply.type(HTML).send(PRIVACY_PAGE));
    pages.get('/delete-account', NOT_API, (_, reply) => reply.type(HTML).send(deletionPage()));
    pages.post('/delete-account', NOT_API, async (request, reply) => {
      let email = '';
      try {
        const credentials = parseOrRefuse(signInSchema, request.body);
        email = credentials.email;
        const user = await verifyCredentials(context, credentials, clientAddress(request));
        await eraseAccount(context, user.id);
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        const page = deletionPage({ email, problem: error.message });
        return reply.code(error.status).type(HTML).send(page);
      }
      return reply.type(HTML).send(DELETED_PAGE);
    });
  });
}
