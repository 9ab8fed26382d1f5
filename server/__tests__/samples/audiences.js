import { audienceWithExclusions, foreignAudiences } from '../support/audiences.js';

export default {
  'POST /audiences/patients': async world => ({
    body: { audience: await audienceWithExclusions(world), group: 'reachable', q: 'zhang' },
    foreign: foreignAudiences,
  }),
};
