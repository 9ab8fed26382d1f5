import { audienceWithExclusions, foreignAudiences, onlyThePatient } from '../support/audiences.js';

const FORM = {
  title: 'Home check',
  questions: [
    { id: 'pulse', text: 'Pulse', type: 'number', vital: 'pulse', min: 20, max: 250 },
    { id: 'bled', text: 'Any bleeding?', type: 'yesno', required: true },
    { id: 'kg', text: 'Weight', type: 'number', unit: 'kg', decimals: 1, attention: { above: 90 } },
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

const planOf = async world => ({
  title: 'After ablation',
  startLabel: 'Ablation date',
  steps: [{ templateId: (await world.template()).id, offset: 1, unit: 'month' }],
});

const ANSWERS = { pulse: 72, bled: true, where: ['Gums'], kg: 95 };

export const makers = {
  starterCopy: ({ owner }) => owner.post('/templates/starter', { name: 'inr', language: 'en' }),
  template: ({ owner }) => owner.post('/templates', FORM),
  async assignment(world) {
    await world.owner.post('/assignments', await sending(world, await onlyThePatient(world)));
    const { id } = await world.patient();
    return (await world.owner.get(`/assignments?patientId=${id}`)).items[0];
  },
  submitted: async world =>
    world.owner.post(`/assignments/${(await world.assignment()).id}/submit`, { answers: ANSWERS }),
  plan: async world => world.owner.post('/plans', await planOf(world)),
  async awaitedDate(world) {
    await world.patient();
    const planId = (await world.plan()).id;
    await world.owner.post('/plans/start', { planId, audience: { type: 'all' }, follows: true });
    return (await world.owner.get('/worklist?list=needsDate')).items[0];
  },
  async enrolmentRule(world) {
    await world.awaitedDate();
    return (await world.owner.get('/enrolment-rules')).items[0];
  },
};

const about = (name, body) => async world => ({ params: await world[name](), body });

const submission = about('assignment', { answers: ANSWERS });

const selection = fields => async world => ({
  body: { ids: [(await world.assignment()).id], ...fields },
  foreign: async other => [{ ids: [(await other.assignment()).id] }],
});

const foreignRecipients = async other => [
  { includeIds: [(await other.patient()).id] },
  ...(await foreignAudiences(other)),
];

const preview = fields => async world => ({
  body: {
    audience: await audienceWithExclusions(world),
    templateId: (await world.template()).id,
    ...fields,
  },
  foreign: async other => [
    { templateId: (await other.template()).id },
    { planId: (await other.plan()).id },
    ...(await foreignRecipients(other)),
  ],
});

const planBody = async world => ({
  body: await planOf(world),
  foreign: async other => [await planOf(other)],
});

const startDatesOf = async world => [
  { patientId: (await world.patient()).id, startDate: '2190-01-31' },
];

export default {
  'GET /templates': () => ({}),
  'POST /templates': () => ({ body: FORM }),
  'GET /templates/{id}': async world => ({ params: await world.template() }),
  'PATCH /templates/{id}': async world => ({ params: await world.template(), body: FORM }),
  'DELETE /templates/{id}': async world => ({ params: await world.template() }),
  'POST /templates/starter': () => ({ body: { name: 'inr', language: 'zh' } }),
  'GET /templates/{id}/report': about('template'),
  'GET /templates/{id}/export': about('template'),
  'POST /templates/{id}/stop': about('template'),
  'GET /plans': () => ({}),
  'POST /plans': planBody,
  'POST /plans/starter': () => ({ body: { language: 'en' } }),
  'POST /plans/start': async world => ({
    body: {
      planId: (await world.plan()).id,
      audience: await audienceWithExclusions(world),
      startDates: await startDatesOf(world),
    },
    foreign: async other => [
      { planId: (await other.plan()).id },
      { startDates: await startDatesOf(other) },
      ...(await foreignRecipients(other)),
    ],
  }),
  'GET /plans/{id}': about('plan'),
  'PATCH /plans/{id}': async world => ({ params: await world.plan(), ...(await planBody(world)) }),
  'DELETE /plans/{id}': about('plan'),
  'POST /plans/{id}/stop': about('plan'),
  'POST /awaited-dates/{id}': about('awaitedDate', { startDate: '2190-01-31' }),
  'DELETE /awaited-dates/{id}': about('awaitedDate'),
  'GET /enrolment-rules': () => ({}),
  'DELETE /enrolment-rules/{id}': about('enrolmentRule'),
  'GET /worklist': () => ({}),
  'GET /worklist/counts': () => ({}),
  'GET /patients/{id}/trends': about('patient'),
  'POST /templates/{id}/starter-update': async world => ({ params: await world.starterCopy() }),
  'POST /assignments/{id}/review': about('submitted', { note: 'Rang her.', revision: 0 }),
  'POST /assignments/{id}/correct': about('submitted', {
    answers: { bled: false },
    reason: 'Misheard',
  }),
  'POST /assignments/{id}/void': about('submitted', { reason: 'Wrong patient', asksAgain: true }),
  'POST /assignments/{id}/calls': about('assignment', {}),
  'POST /assignments/reschedule': selection({ dueDate: '2199-02-01' }),
  'POST /assignments/skip': selection(),
  'POST /assignments/stop': selection(),
  'POST /assignments/remind': selection(),
  'POST /assignments/preview': preview(),
  'POST /assignments/recipients': preview({ group: 'inApp' }),
  'POST /assignments': async world => ({
    body: await sending(world, await audienceWithExclusions(world)),
    foreign: async other => [
      { templateId: (await other.template()).id },
      ...(await foreignRecipients(other)),
    ],
  }),
  'GET /assignments': () => ({}),
  'GET /assignments/{id}': async world => ({ params: await world.assignment() }),
  'POST /assignments/{id}/submit': submission,
  'GET /companion/assignments': () => ({}),
  'POST /companion/assignments/{id}/submit': submission,
};
