export const makers = {
  async overtakenEdit(world) {
    const path = `/records/${(await world.record()).id}`;
    await world.owner.patch(path, { medications: 'Apixaban' });
    await world.owner.patch(path, { medications: 'Warfarin', editedAt: '2024-05-06T08:00:00Z' });
    return (await world.owner.get('/overtaken-edits')).items[0];
  },
};

export default {
  'GET /records/{id}/versions': async world => ({ params: await world.record() }),
  'GET /patients/{id}/versions': async world => ({ params: await world.patient() }),
  'GET /overtaken-edits': () => ({}),
  'POST /overtaken-edits/{id}/dismiss': async world => ({ params: await world.overtakenEdit() }),
};
