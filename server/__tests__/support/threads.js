import { createClinic } from './clinic.js';

/** A clinic with a `nurse` and a `patient` who has written once. `thread` is that thread's path. */
export async function openThread(server, text = 'My heart is racing.') {
  const clinic = await createClinic(server);
  const nurse = await clinic.addMember();
  const patient = await clinic.addLinkedPatient();
  const write = (more, fields) =>
    patient.app.post('/companion/messages', { text: more, ...fields });
  const first = await write(text);

  /** Another patient, who has written `opening`. */
  async function addThread(name, opening, fields) {
    const { app } = await clinic.addLinkedPatient({ name, ...fields });
    const { threadId } = await app.post('/companion/messages', { text: opening });
    return `/consultations/${threadId}`;
  }

  const thread = `/consultations/${first.threadId}`;
  return { ...clinic, nurse, patient, write, first, thread, addThread };
}
