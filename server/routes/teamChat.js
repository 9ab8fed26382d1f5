import { readSchema } from '../../rules/schemas/consultations.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import {
  chatMessageQuery,
  chatMessageSchema,
  conversationSchema,
} from '../../rules/schemas/teamChat.js';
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
import { NO_ENTRY } from './core/audit.js';
import { get, post } from './core/route.js';

// Team chat is private, even from the owner, and a link card opens no file.
export default [
  get('/conversations', {
    summary: 'The caller’s conversations, the most recently active first',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listConversations(scope, query),
  }),
  post('/conversations', {
    summary: 'Start a group, or open the one conversation with a colleague',
    body: conversationSchema,
    creates: getConversation,
    audit: NO_ENTRY,
    handle: (scope, { body }) => startConversation(scope, body),
  }),
  get('/conversations/:id', {
    summary: 'One of the caller’s conversations',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getConversation(scope, id),
  }),
  get('/conversations/:id/messages', {
    summary: 'A conversation’s messages, newest first',
    query: chatMessageQuery,
    audit: NO_ENTRY,
    handle: (scope, { id, query }) => listChatMessages(scope, id, query),
  }),
  post('/conversations/:id/messages', {
    summary: 'Send a text, a patient’s link card, or both',
    body: chatMessageSchema,
    creates: getChatMessage,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => sendChatMessage(scope, id, body),
  }),
  post('/conversations/:id/read', {
    summary: 'Mark the messages up to seq as read',
    body: readSchema,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => markChatRead(scope, id, body),
  }),
];
