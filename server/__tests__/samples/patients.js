export const makers = {
  patient: world => world.addLinkedPatient(),
  tag: ({ owner }) => owner.post('/tags', { name: 'High risk' }),
  diagnosis: ({ owner }) => owner.post('/diagnoses', { label: 'Atrial fibrillation' }),
};

const patientForm = async world => ({
  body: {
    name: 'Li Na',
    sex: 'F',
    birthDate: '1949-12-31',
    phone: '13900005678',
    idNumber: '11010519491231002X',
    chadsVasc: 3,
    tagIds: [(await world.tag()).id],
    diagnosisIds: [(await world.diagnosis()).id],
  },
  foreign: async other => [
    { tagIds: [(await other.tag()).id] },
    { diagnosisIds: [(await other.diagnosis()).id] },
  ],
});
const ofPatient = async world => ({ params: await world.patient() });

export default {
  'GET /patients': () => ({ query: { q: 'zhang' } }),
  'GET /patients/counts': () => ({}),
  'POST /patients': patientForm,
  'POST /patients/duplicates': async world => {
    const { name, birthDate } = await world.patient();
    return { body: { name, birthDate, idNumber: 'E12345678' } };
  },
  'GET /patients/{id}': ofPatient,
  'GET /patients/{id}/first-entry': ofPatient,
  'PATCH /patients/{id}': async world => ({
    ...(await ofPatient(world)),
    ...(await patientForm(world)),
  }),
  'DELETE /patients/{id}': async world => ({
    ...(await ofPatient(world)),
    body: { confirmName: 'Zhang Wei' },
  }),
  'POST /patients/{id}/invite-code': ofPatient,
  'POST /companion/link': async world => {
    const { inviteCode, birthDate } = await world.addPatient();
    return { access: 'public', body: { inviteCode, birthDate } };
  },
  'GET /tags': () => ({}),
  'POST /tags': () => ({ body: { name: 'Warfarin', color: '#006657' } }),
  'GET /tags/{id}': async world => ({ params: await world.tag() }),
  'PATCH /tags/{id}': async world => ({
    params: await world.tag(),
    body: { name: 'Watch', color: '#006657' },
  }),
  'DELETE /tags/{id}': async world => ({ params: await world.tag() }),
  'GET /diagnoses': () => ({}),
  'POST /diagnoses': () => ({ body: { label: '心衰', conceptId: 'heart-failure' } }),
  'GET /diagnoses/{id}': async world => ({ params: await world.diagnosis() }),
  'PATCH /diagnoses/{id}': async world => ({
    params: await world.diagnosis(),
    body: { label: 'AF, any type' },
  }),
  'DELETE /diagnoses/{id}': async world => ({ params: await world.diagnosis() }),
};
