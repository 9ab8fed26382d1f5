const VISIT = { date: '2024-05-06', type: 'visit', rhythm: 'AF', symptoms: 'Tired' };

export const makers = {
  record: async world => world.owner.post(`/patients/${(await world.patient()).id}/records`, VISIT),
};

const recordForm = async (world, extra) => ({
  body: { ...VISIT, medications: 'None', attachmentUrl: (await world.image()).url, ...extra },
  foreign: async other => [{ attachmentUrl: (await other.image()).url }],
});

export default {
  'GET /patients/{id}/records': async world => ({ params: await world.patient() }),
  'POST /patients/{id}/records': async world => ({
    params: await world.patient(),
    ...(await recordForm(world)),
  }),
  'GET /records/{id}': async world => ({ params: await world.record() }),
  'POST /records/{id}/retract': async world => ({
    params: await world.record(),
    body: { reason: 'Wrong patient' },
  }),
  'PATCH /records/{id}': async world => ({
    params: await world.record(),
    ...(await recordForm(world, { editedAt: '2024-05-06T08:00:00Z' })),
  }),
};
