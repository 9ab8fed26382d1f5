import { addDays } from '../../../rules/calendar.js';
import { createClinic } from '../support/clinic.js';
import { eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('a consultation is answered, a notice sent and a follow-up filed', async () => {
  const { owner, addMember, addLinkedPatient, today } = await createClinic(server);
  const nurse = await addMember();
  const tag = await owner.post('/tags', { name: 'High risk' });
  const patient = await addLinkedPatient({ name: '张伟', tagIds: [tag.id] });
  const live = await server.listen(nurse);

  const { threadId } = await patient.app.post('/companion/messages', {
    text: "It's :fast, $1 💓 \\",
  });
  await owner.post(`/consultations/${threadId}/replies`, { text: 'Please rest.' });
  await eventually(() =>
    expect(live.heard('message:new').map(({ text }) => text)).toEqual([
      "It's :fast, $1 💓 \\",
      'Please rest.',
    ]),
  );
  expect((await nurse.get('/consultations?q=zw')).items).toMatchObject([
    { state: 'answered', unreadFor: [nurse.user.id], patient: { name: '张伟' } },
  ]);

  const audience = { type: 'tag', ids: [tag.id] };
  const broadcast = await owner.post('/broadcasts', { audience, text: 'Closed on Friday.' });
  await patient.app.post(`/companion/broadcasts/${broadcast.id}/receipt`, { status: 'read' });
  await eventually(() =>
    expect(live.heard('broadcast:progress')).toMatchObject([
      { recipientCount: 1, deliveredCount: 1, readCount: 1 },
    ]),
  );

  const template = await owner.post('/templates', {
    title: 'Home check',
    questions: [
      { id: 'sys', text: 'Systolic', type: 'number', vital: 'systolic' },
      { id: 'dia', text: 'Diastolic', type: 'number', vital: 'diastolic' },
      { id: 'dizzy', text: 'Dizzy', type: 'yesno' },
    ],
  });
  await owner.post('/assignments', {
    templateId: template.id,
    audience,
    dueDate: today(),
    recurrenceDays: 14,
  });
  const [form] = (await patient.app.get('/companion/assignments')).items;
  const filed = await patient.app.post(`/companion/assignments/${form.id}/submit`, {
    answers: { sys: '１５０', dia: 95 },
  });

  expect((await owner.get(`/patients/${patient.id}/records`)).items).toMatchObject([
    {
      id: filed.archivedRecordId,
      type: 'note',
      title: 'Home check',
      body: 'Systolic: 150 mmHg\nDiastolic: 95 mmHg\nDizzy: Not answered',
    },
  ]);
  expect((await owner.get(`/patients/${patient.id}/readings`)).items).toMatchObject([
    { systolic: 150, diastolic: 95, flagged: true },
  ]);
  expect((await owner.get('/assignments?state=pending')).items).toMatchObject([
    { dueDate: addDays(today(), 14) },
  ]);
  expect((await owner.get('/openapi.json')).paths).toHaveProperty(['/patients/{id}', 'patch']);
});

test('the API reference is served', async () => {
  const textAt = async path => (await fetch(server.url + path)).text();
  expect(await textAt('/docs/')).toContain('<title>AF Doctor API</title>');
  expect(await textAt('/docs/swagger-ui-init.js')).toContain('/openapi.json');
});
