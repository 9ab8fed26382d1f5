const PRESSURE = { kind: 'bp', systolic: 150, diastolic: 95, pulse: 88 };

export const makers = {
  reading: async world => (await world.patient()).app.post('/companion/readings', PRESSURE),
};

export default {
  'GET /patients/{id}/readings': async world => ({ params: await world.patient() }),
  'GET /patients/{id}/readings/trend': async world => ({
    params: await world.patient(),
    query: { kind: 'bp', days: 30 },
  }),
  'GET /readings/{id}': async world => ({ params: await world.reading() }),
  'POST /patients/{id}/readings': async world => ({
    params: await world.patient(),
    body: { ...PRESSURE, date: '2024-05-06', time: '08:00' },
  }),
  'POST /readings/{id}/retract': async world => ({
    params: await world.reading(),
    body: { reason: 'Typing slip' },
  }),
  'POST /companion/readings': () => ({
    body: { kind: 'spo2', spo2: 97, measuredAt: '2024-05-06T08:00:00+08:00' },
  }),
};
