export const EVERYONE = { type: 'all' };

export const send = (member, fields) =>
  member.post('/broadcasts', { audience: EVERYONE, text: 'Closed on Friday.', ...fields });

export const report = (patient, { id }, status) =>
  patient.app.post(`/companion/broadcasts/${id}/receipt`, { status });

export const noticesOf = patient => patient.app.getAll('/companion/broadcasts');

/** One of a broadcast's lists, as "name status" lines. */
export const namesIn = async (member, { id }, status = '') =>
  (await member.getAll(`/broadcasts/${id}/recipients?status=${status}`)).map(
    receipt => `${receipt.patient.name} ${receipt.status}`,
  );

export const archive = (member, patient) =>
  member.patch(`/patients/${patient.id}`, { status: 'archived' });

export const unlink = (member, patient) => member.post(`/patients/${patient.id}/invite-code`);

export const erase = (member, { id, name }) =>
  member.delete(`/patients/${id}`, { confirmName: name });

export const addLinked = (clinic, names, fields) =>
  Promise.all(names.map(name => clinic.addLinkedPatient({ name, ...fields })));
