import {
  audiencePreview,
  audienceWithExclusions,
  foreignAudiences,
  onlyThePatient,
} from '../support/audiences.js';

const FORM = {
  title: 'Home check',
  questions: [
    { id: 'pulse', text: 'Pulse', type: 'number', vital: 'pulse', min: 20, max: 250 },
    { id: 'bled', text: 'Any bleeding?', type: 'yesno', required: true },
    {
      id: 'where',
      text: 'Where?',
      type: 'multi',
      options: ['Gums', 'Nose'],
      showIf: { questionId: 'bled', equals: true },
    },
  ],
};

const sending = async (world, audience) => ({
  templateId: (await world.template()).id,
  audience,
  dueDate: '2199-01-01',
  recurrenceDays: 14,
});

export const makers = {
  template: ({ owner }) => owner.post('/templates', FORM),
  async assignment(world) {
    await world.owner.post('/assignments', await sending(world, await onlyThePatient(world)));
    return (await world.owner.get('/assignments')).items[0];
  },
};

const submission = async world => ({
  params: await world.assignment(),
  body: { answers: { pulse: 72, bled: true, where: ['Gums'] } },
});

export default {
  'GET /templates': () => ({}),
  'POST /templates': () => ({ body: FORM }),
  'GET /templates/{id}': async world => ({ params: await world.template() }),
  'PATCH /templates/{id}': async world => ({ params: await world.template(), body: FORM }),
  'DELETE /templates/{id}': async world => ({ params: await world.template() }),
  'POST /assignments/preview': audiencePreview,
  'POST /assignments': async world => ({
    body: await sending(world, await audienceWithExclusions(world)),
    foreign: async other => [
      { templateId: (await other.template()).id },
      ...(await foreignAudiences(other)),
    ],
  }),
  'GET /assignments': () => ({}),
  'GET /assignments/{id}': async world => ({ params: await world.assignment() }),
  'POST /assignments/{id}/submit': submission,
  'GET /companion/assignments': () => ({}),
  'POST /companion/assignments/{id}/submit': submission,
};
