import { DEFAULT_INBOX_SETTINGS } from '../../../rules/schemas/inboxSettings.js';

export const makers = {
  quickReply: ({ owner }) => owner.post('/quick-replies', { title: 'Rest', text: 'Please rest.' }),
};

const { alarmPhrases, alarmKindsOff, urgentLimits, ...ownersSettings } = DEFAULT_INBOX_SETTINGS;
const ofQuickReply = body => async world => ({
  params: { id: (await world.quickReply()).id },
  body,
});

export default {
  'GET /consultations': () => ({}),
  'GET /consultations/counts': () => ({}),
  'GET /consultations/reply-times': () => ({}),
  'GET /inbox-settings': () => ({}),
  'POST /inbox-settings': () => ({ access: 'owner', body: ownersSettings }),
  'POST /inbox-settings/alarm-phrases': () => ({ body: { phrase: 'coughing blood' } }),
  'DELETE /inbox-settings/alarm-phrases': () => ({ body: { phrase: 'coughing blood' } }),
  'PATCH /inbox-settings/alarm-kinds': () => ({
    access: 'owner',
    body: { kind: 'overdose', isOn: false },
  }),
  'PATCH /inbox-settings/urgent-limits': () => ({ access: 'owner', body: urgentLimits }),
  'GET /quick-replies': () => ({}),
  'POST /quick-replies': () => ({ body: { title: 'Pulse', text: '{name}, take your pulse.' } }),
  'PATCH /quick-replies/{id}': ofQuickReply({ title: 'Sit down', text: 'Please sit down.' }),
  'DELETE /quick-replies/{id}': ofQuickReply(),
};
