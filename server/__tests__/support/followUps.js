// A studio with one form, for the follow-up tests.
import { createClinic } from './clinic.js';

export const QUESTIONS = [
  { id: 'sys', text: 'Systolic', type: 'number', vital: 'systolic' },
  { id: 'dia', text: 'Diastolic', type: 'number', vital: 'diastolic' },
  { id: 'spo2', text: 'Oxygen', type: 'number', vital: 'spo2' },
  { id: 'bled', text: 'Bleeding', type: 'yesno', attention: { answers: [true] } },
  {
    id: 'where',
    text: 'Where',
    type: 'text',
    required: true,
    showIf: { questionId: 'bled', equals: true },
  },
];

export const only = (...patients) => ({ type: 'list', ids: patients.map(({ id }) => id) });

export async function clinicWithForm(server, { timeZone, form } = {}) {
  const clinic = await createClinic(server, { timeZone });
  const { owner, today } = clinic;
  const template = await owner.post('/templates', {
    title: 'Check',
    questions: QUESTIONS,
    ...form,
  });
  const assignmentsOf = async ({ id }) =>
    (await owner.getAll(`/assignments?patientId=${id}`)).reverse();

  return {
    ...clinic,
    template,
    assignmentsOf,
    /** Due today, unless `fields` say otherwise. */
    send: (audience, fields) =>
      owner.post('/assignments', {
        templateId: template.id,
        audience,
        dueDate: today(),
        ...fields,
      }),
    /** A patient's assignments in short, soonest first. */
    seriesOf: async patient =>
      (await assignmentsOf(patient)).map(({ dueDate, state }) => `${dueDate} ${state}`),
    /** Every list's rows, after checking that the stored counts agree with them. */
    async worklist() {
      const counts = await owner.get('/worklist/counts');
      const lists = {};
      for (const [list, count] of Object.entries(counts)) {
        lists[list] = await owner.getAll(`/worklist?list=${list}`);
        expect({ list, count }).toEqual({ list, count: lists[list].length });
      }
      return lists;
    },
  };
}

export const namesIn = rows => rows.map(row => (row.patient ?? row).name).sort();
