import { getSentMessage, sendMessage } from '@topoff/core/api/messages';
import type { MessageInput } from '@topoff/core/schemas/message';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Phone } from './Phone';

export async function message(
  api: Api,
  from: Person,
  to: Person,
  input: Partial<MessageInput> = {},
) {
  const id = randomUUID();
  const words = { title: 'Hello', body: 'See you at the pool.' };
  await api.call(from, sendMessage, {
    body: { id, audience: { athleteIds: [to.id] }, ...words, ...input },
  });
  return { report: () => api.call(from, getSentMessage, { params: { id } }) };
}

export async function coachAndAthlete(api: Api, profile?: Parameters<Api['athlete']>[1]) {
  const coach = await api.account('coach', 'Dana Reyes');
  const maya = await api.athlete('Maya Okafor', profile);
  return { coach, maya, link: await api.link(coach, maya) };
}

export async function openInbox(phone: Phone) {
  await phone.tap(/^Goals & Messages/, 'tab');
  await phone.tap(/^Messages/, 'tab');
}
