export const makers = {
  async concern(world) {
    const { id, app } = await world.patient();
    await app.post('/companion/readings', { kind: 'bp', systolic: 220, diastolic: 130 });
    return (await world.owner.getAll(`/concerns?patientId=${id}&level=urgent`))[0];
  },
};

const ofSelection = fields => async world => ({
  body: { ids: [(await world.concern()).id], ...fields },
  foreign: async other => [{ ids: [(await other.concern()).id] }],
});

export default {
  'GET /concerns': async world => ({ query: { patientId: (await world.concern()).patientId } }),
  'GET /concerns/{id}': async world => ({ params: await world.concern() }),
  'POST /concerns/{id}/resolve': async world => ({
    params: await world.concern(),
    body: { note: 'Rang him.' },
  }),
  'POST /concerns/resolve': ofSelection({ note: 'Rang him.' }),
  'POST /concerns/take': ofSelection(),
  'POST /concerns/release': ofSelection(),
};
