import { PICTURE } from '../support/pictures.js';

export const makers = {
  image: ({ owner }) => owner.upload('/images', PICTURE),
  patientImage: async world => (await world.patient()).app.upload('/companion/images', PICTURE),
};

export default {
  'POST /images': () => ({ file: PICTURE }),
  'POST /companion/images': () => ({ file: PICTURE }),
  'GET /images/{id}': async world => ({
    access: 'memberOrPatient',
    params: { id: (await world.patientImage()).url.split('/').pop() },
  }),
};
