import {
  cancelMessage,
  confirmDelivery,
  getInbox,
  getSentMessage,
  listSentMessages,
  markMessagesRead,
  sendMessage,
} from '@topoff/core/api/messages';
import type { Api } from '../http/mount';
import { createDispatch } from '../services/messages/dispatch';
import { markDelivered, markRead, readInbox } from '../services/messages/inbox';
import { reportOn, saveMessage, withdrawMessage } from '../services/messages/messages';
import { readPage } from '../services/messages/pages';

export function messageRoutes({ mount, context }: Api): void {
  const dispatch = createDispatch(context);

  mount(sendMessage, async ({ actor, body }) => {
    await dispatch(await saveMessage(context, actor, body));
    return reportOn(context, actor, body.id);
  });
  mount(listSentMessages, ({ actor, query }) =>
    readPage(query.after, page => context.store.messages.listSent(actor.id, page)),
  );
  mount(getSentMessage, ({ actor, params }) => reportOn(context, actor, params.id));
  mount(cancelMessage, ({ actor, params }) => withdrawMessage(context, actor, params.id));

  mount(getInbox, ({ actor, query }) => readInbox(context, actor.id, query.after));
  mount(markMessagesRead, ({ actor, body }) => markRead(context, actor.id, body.ids));
  mount(confirmDelivery, ({ actor, body }) => markDelivered(context, actor.id, body.ids));
}
