import { assertAllowed, concernsAthlete, isPaid, type Action } from '@topoff/core/permissions';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { subjectOf, type Caller } from '../services/access';
import { isEntitled } from '../services/entitled';
import { resumeSession } from '../services/account/sessions';

export type GuardedRequest = FastifyRequest<{ Params: Record<string, string> }>;

/** Finds who is calling and checks that they may take the action, from one query. */
export async function admit(
  context: Context,
  request: GuardedRequest,
  action: Action,
): Promise<Caller> {
  const { params, validationError } = request;
  const badParams = validationError?.validationContext === 'params';
  const athleteId = (concernsAthlete(action) && !badParams && params.id) || null;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const {
    user: actor,
    subject: facts,
    accountRev,
    tokenHash,
  } = await resumeSession(context, token, athleteId);
  if (badParams) {
    throw validationError;
  }
  const subject = facts ? subjectOf(facts, context.clock.now()) : undefined;
  const entitled = isPaid(action) && (await isEntitled(context, actor, action, params.id));
  assertAllowed(actor, action, { subject, entitled });
  return { actor, action, subject, entitled, accountRev, tokenHash };
}
