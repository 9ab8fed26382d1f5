export const ANSWERS = { sys: 150, dia: 95, spo2: 97 };

/** Sends a recurring form whose filing makes a note, two readings and a successor. */
export async function sendHomeCheck({ owner, today }, title = 'Home check') {
  const template = await owner.post('/templates', {
    title,
    questions: [
      { id: 'sys', text: 'Systolic', type: 'number', vital: 'systolic' },
      { id: 'dia', text: 'Diastolic', type: 'number', vital: 'diastolic' },
      { id: 'spo2', text: 'Blood oxygen', type: 'number', vital: 'spo2' },
    ],
  });
  await owner.post('/assignments', {
    templateId: template.id,
    audience: { type: 'all', ids: [] },
    dueDate: today(),
    recurrenceDays: 14,
  });
  return template;
}
