import { readSchema } from '../../rules/schemas/consultations.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { chatMessageSchema, conversationSchema } from '../../rules/schemas/teamChat.js';
import {
  getConversation,
  listConversations,
  startConversation,
} from '../services/teamChat/conversations.js';
import {
  getChatMessage,
  listChatMessages,
  markChatRead,
  sendChatMessage,
} from '../services/teamChat/messages.js';
import { get, post } from './core/route.js';

export default [
  get('/conversations', {
    summary: 'The caller’s conversations, the most recently active first',
    query: pageQuery,
    handle: (scope, { query }) => listConversations(scope, query),
  }),
  post('/conversations', {
    summary: 'Start a group, or open the one conversation with a colleague',
    body: conversationSchema,
    creates: getConversation,
    handle: (scope, { body }) => startConversation(scope, body),
  }),
  get('/conversations/:id', {
    summary: 'One of the caller’s conversations',
    handle: (scope, { id }) => getConversation(scope, id),
  }),
  get('/conversations/:id/messages', {
    summary: 'A conversation’s messages, newest first',
    query: pageQuery,
    handle: (scope, { id, query }) => listChatMessages(scope, id, query),
  }),
  post('/conversations/:id/messages', {
    summary: 'Send a text, a patient’s link card, or both',
    body: chatMessageSchema,
    creates: getChatMessage,
    handle: (scope, { id, body }) => sendChatMessage(scope, id, body),
  }),
  post('/conversations/:id/read', {
    summary: 'Mark the messages up to seq as read',
    body: readSchema,
    handle: (scope, { id, body }) => markChatRead(scope, id, body),
  }),
];
