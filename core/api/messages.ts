import {
  inboxSchema,
  messageIdsSchema,
  messageInputSchema,
  messageReportSchema,
  pageQuerySchema,
  sentPageSchema,
} from '../schemas/message';
import { defineRoute } from './route';

export const sendMessage = defineRoute({
  method: 'POST',
  path: '/v1/messages',
  summary: 'Send or schedule a message',
  action: 'supervise',
  body: messageInputSchema,
  reply: messageReportSchema,
  creates: true,
});

export const listSentMessages = defineRoute({
  method: 'GET',
  path: sendMessage.path,
  summary: 'List scheduled and sent messages',
  action: 'supervise',
  query: pageQuerySchema,
  reply: sentPageSchema,
});

export const getSentMessage = defineRoute({
  method: 'GET',
  path: '/v1/messages/:id',
  summary: "Read a message's delivery for each recipient",
  action: 'supervise',
  reply: messageReportSchema,
});

export const cancelMessage = defineRoute({
  method: 'DELETE',
  path: getSentMessage.path,
  summary: 'Cancel a scheduled message',
  action: 'supervise',
});

export const getInbox = defineRoute({
  method: 'GET',
  path: '/v1/inbox',
  summary: "Read an athlete's messages, or a parent's copies",
  action: 'useOwnAccount',
  query: pageQuerySchema,
  reply: inboxSchema,
});

export const markMessagesRead = defineRoute({
  method: 'POST',
  path: '/v1/inbox/read',
  summary: 'Mark messages as read',
  action: 'useOwnAccount',
  body: messageIdsSchema,
});

export const confirmDelivery = defineRoute({
  method: 'POST',
  path: '/v1/inbox/delivered',
  summary: 'Confirm that this device showed messages as notifications',
  action: 'useOwnAccount',
  body: messageIdsSchema,
});
