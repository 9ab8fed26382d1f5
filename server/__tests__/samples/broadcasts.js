import {
  audiencePreview,
  audienceWithExclusions,
  foreignAudiences,
  onlyThePatient,
} from '../support/audiences.js';

const text = 'Closed on Friday.';

export const makers = {
  broadcast: async world =>
    world.owner.post('/broadcasts', { audience: await onlyThePatient(world), text }),
};

export default {
  'POST /broadcasts/preview': audiencePreview,
  'POST /broadcasts': async world => ({
    body: { audience: await audienceWithExclusions(world), text },
    foreign: foreignAudiences,
  }),
  'GET /broadcasts': () => ({}),
  'GET /broadcasts/{id}': async world => ({ params: await world.broadcast() }),
  'GET /companion/broadcasts': () => ({}),
  'POST /companion/broadcasts/{id}/receipt': async world => ({
    params: await world.broadcast(),
    body: { status: 'read' },
  }),
};
