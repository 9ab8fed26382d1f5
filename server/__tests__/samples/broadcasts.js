import {
  audiencePreview,
  audienceWithExclusions,
  foreignAudiences,
  onlyThePatient,
} from '../support/audiences.js';

const text = 'Closed on Friday.';

const inAnHour = () => new Date(Date.now() + 3600000).toISOString();

export const makers = {
  broadcast: async world =>
    world.owner.post('/broadcasts', { audience: await onlyThePatient(world), text }),
  scheduledBroadcast: async world =>
    world.owner.post('/broadcasts', {
      audience: await onlyThePatient(world),
      text,
      sendAt: inAnHour(),
    }),
  savedNotice: world => world.owner.post('/saved-notices', { title: 'Holiday', text }),
};

const foreignPicture = async other => ({ imageUrl: (await other.image()).url });

const newBroadcast = async world => ({
  body: { audience: await audienceWithExclusions(world), text, asksConfirmation: true },
  foreign: async other => [
    ...(await foreignAudiences(other)),
    { audience: undefined, correctsId: (await other.broadcast()).id },
  ],
});
const ofBroadcast = async world => ({ params: await world.broadcast() });
const ofRecipient = async world => ({
  params: { id: (await world.broadcast()).id, patientId: (await world.patient()).id },
});

export default {
  'POST /broadcasts/preview': audiencePreview,
  'POST /broadcasts/review': newBroadcast,
  'POST /broadcasts': newBroadcast,
  'GET /broadcasts': () => ({}),
  'GET /broadcasts/{id}': ofBroadcast,
  'PATCH /broadcasts/{id}': async world => ({
    params: await world.scheduledBroadcast(),
    body: { text: 'Closed on Monday.', sendAt: inAnHour() },
    foreign: async other => [...(await foreignAudiences(other)), await foreignPicture(other)],
  }),
  'POST /broadcasts/{id}/cancel': async world => ({ params: await world.scheduledBroadcast() }),
  'POST /broadcasts/{id}/withdraw': ofBroadcast,
  'POST /broadcasts/{id}/remind': ofBroadcast,
  'GET /broadcasts/{id}/recipients': ofBroadcast,
  'POST /broadcasts/{id}/recipients/{patientId}/told': ofRecipient,
  'DELETE /broadcasts/{id}/recipients/{patientId}/told': ofRecipient,
  'GET /patients/{id}/notices': async world => ({ params: await world.patient() }),
  'GET /saved-notices': () => ({}),
  'POST /saved-notices': () => ({ body: { title: 'Flu season', text } }),
  'PATCH /saved-notices/{id}': async world => ({
    params: await world.savedNotice(),
    body: { title: 'Holidays', text },
    foreign: async other => [await foreignPicture(other)],
  }),
  'DELETE /saved-notices/{id}': async world => ({ params: await world.savedNotice() }),
  'GET /companion/broadcasts': () => ({}),
  'POST /companion/broadcasts/{id}/receipt': async world => ({
    params: await world.broadcast(),
    body: { status: 'read' },
  }),
};
