// A clinic with a linked patient, for the tests of concerns.
import { createClinic } from './clinic.js';
import { only } from './followUps.js';

export const bp = (systolic, diastolic, pulse) => ({ kind: 'bp', systolic, diastolic, pulse });

export async function clinicWithPatient(server) {
  const clinic = await createClinic(server);
  const { owner, today } = clinic;
  const nurse = await clinic.addMember();

  /** A linked patient who can `upload`, `write` and `answer`. */
  async function addActivePatient(fields) {
    const patient = await clinic.addLinkedPatient(fields);
    const { id, app } = patient;
    return {
      ...patient,
      upload: reading => app.post('/companion/readings', reading),
      write: text => app.post('/companion/messages', { text }),
      concerns: () => owner.getAll(`/concerns?patientId=${id}`),
      async answer({ id: templateId }, answers) {
        const sending = { templateId, audience: only(patient), dueDate: today() };
        await owner.post('/assignments', sending);
        const [form] = await app.getAll('/companion/assignments');
        return app.post(`/companion/assignments/${form.id}/submit`, { answers });
      },
    };
  }

  return {
    ...clinic,
    nurse,
    addActivePatient,
    patient: await addActivePatient(),
    starter: name => owner.post('/templates/starter', { name, language: 'en' }),
    inbox: async (query = '') =>
      (await owner.getAll(`/consultations?${query}`)).map(({ patient }) => patient.name),
    review: () => owner.getAll('/worklist?list=review'),
  };
}
