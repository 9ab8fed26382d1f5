export default {
  'GET /tags/{id}/dependents': async world => ({ params: await world.tag() }),
  'GET /diagnoses/{id}/dependents': async world => ({ params: await world.diagnosis() }),
  'GET /templates/{id}/dependents': async world => ({ params: await world.template() }),
  'GET /plans/{id}/dependents': async world => ({ params: await world.plan() }),
  'POST /diagnoses/{id}/rename-preview': async world => ({
    params: await world.diagnosis(),
    body: { label: 'Atrial flutter', keepsCode: false },
  }),
  'POST /diagnoses/{id}/merge': async world => {
    const typed = await world.owner.post('/diagnoses', { label: 'Irregular pulse' });
    await world.addPatient({ name: 'Sun Li', diagnosisIds: [typed.id] });
    return {
      params: typed,
      body: { intoId: (await world.diagnosis()).id },
      foreign: async other => [{ intoId: (await other.diagnosis()).id }],
    };
  },
};
