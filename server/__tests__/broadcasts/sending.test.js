// Composing and sending. Receipts, scheduling and crashes have files of their own.
import { randomUUID } from 'node:crypto';
import { addLinked, archive, EVERYONE, noticesOf, send, unlink } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, refusalOf, tallyOf } from '../support/expectations.js';
import { PICTURE } from '../support/pictures.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('the audience is a union without archived, unlinked or excluded patients', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const tagIds = [
    (await owner.post('/tags', { name: 'A' })).id,
    (await owner.post('/tags', { name: 'B' })).id,
  ];
  const [both, excluded, archived] = await addLinked(clinic, ['Ai', 'Bo', 'Cai'], { tagIds });
  await clinic.addPatient({ name: 'Du', tagIds });
  await archive(owner, archived);
  const audience = { type: 'tag', ids: tagIds, exclude: { patientIds: [excluded.id] } };
  expect(await owner.post('/broadcasts/preview', { audience })).toMatchObject({
    recipientCount: 1,
    excluded: { archived: 1, unlinked: 1 },
    sample: { name: 'Ai' },
  });
  for (const [group, name] of Object.entries({
    reachable: 'Ai',
    archived: 'Cai',
    unlinked: 'Du',
  })) {
    expect((await owner.post('/audiences/patients', { audience, group })).items).toMatchObject([
      { name },
    ]);
  }
  expect(await send(owner, { audience, text: '💓'.repeat(1000) })).toMatchObject({
    recipientCount: 1,
    groupNames: { tags: ['A', 'B'] },
  });
  expect(await noticesOf(both)).toHaveLength(1);
  expect(await noticesOf(excluded)).toEqual([]);
  expect(await codeOf(send(owner, { text: '💓'.repeat(1001) }))).toBe('invalid');

  await owner.delete(`/tags/${tagIds[1]}`);
  expect(await refusalOf(send(owner, { audience }))).toMatchObject({ gone: { ids: [1] } });
});

test('the limit of 10 holds under 20 simultaneous sends, per user and studio day', async () => {
  server.setTime('2030-03-01T22:30:00+08:00');
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  expect(await codeOf(send(owner))).toBe('empty_audience');
  const patient = await addLinkedPatient();
  expect(await tallyOf(20, () => send(owner))).toEqual({ ok: 10, broadcast_limit: 10 });
  expect(await noticesOf(patient)).toHaveLength(10);
  expect(await refusalOf(send(owner))).toMatchObject({
    status: 429,
    resetsAt: '2030-03-01T16:00:00.000Z',
    message: expect.stringContaining('in 1 h 30 min'),
  });

  const [latest] = await owner.getAll('/broadcasts');
  expect((await owner.post(`/broadcasts/${latest.id}/remind`)).remindedCount).toBe(1);
  const correction = { correctsId: latest.id, text: 'Monday.' };
  expect(await codeOf(owner.post('/broadcasts', correction))).toBe('broadcast_limit');
  expect((await send(await addMember())).recipientCount).toBe(1);

  server.setTime('2030-03-02T00:00:00+08:00');
  await owner.post('/broadcasts', correction);
  expect((await owner.post('/broadcasts/preview', { audience: EVERYONE })).remainingToday).toBe(9);
});

test('a double tap or a retry sends once, and counts once', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const patient = await addLinkedPatient();
  const body = { id: randomUUID(), audience: EVERYONE, text: 'Once.' };
  expect(await tallyOf(4, () => send(owner, body))).toEqual({ ok: 4 });
  await addLinkedPatient();
  expect((await send(owner, body)).recipientCount).toBe(1);
  expect(await noticesOf(patient)).toHaveLength(1);
  expect((await owner.post('/broadcasts/preview', body)).remainingToday).toBe(9);
  expect((await owner.post('/broadcasts/review', body)).earlier).toMatchObject({ state: 'sent' });
});

test('each patient sees their own name as it was, and nothing of the others', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', '{studio}']);
  const live = await server.listen(ai.app);
  expect((await refusalOf(send(owner, { text: 'Dear {nmae}' }))).fields.text).toContain('{nmae}');
  const { id, sentAt } = await send(owner, {
    text: '{name}: see {studio}',
    asksConfirmation: true,
  });
  const notice = {
    id,
    sentAt,
    text: 'Ai: see Heart Team',
    senderName: 'Dr Lin',
    status: 'sent',
    asksConfirmation: true,
    imageUrl: null,
    correctsId: null,
    remindedAt: null,
    withdrawnAt: null,
  };
  await eventually(() => expect(live.heard('broadcast:new').at(-1)).toEqual(notice));
  await owner.patch(`/patients/${ai.id}`, { name: 'Ai Ling' });
  expect(await noticesOf(ai)).toEqual([notice]);
  expect(await owner.getAll(`/patients/${ai.id}/notices`)).toMatchObject([{ text: notice.text }]);
  expect(await noticesOf(bo)).toMatchObject([{ text: '{studio}: see Heart Team' }]);
});

test('only recipients load the picture, and only while the notice stands', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const { url: imageUrl } = await owner.upload('/images', PICTURE);
  const { id } = await send(owner, { audience: { type: 'list', ids: [ai.id] }, imageUrl });
  expect((await ai.app.http.get(imageUrl)).status).toBe(200);
  expect(await codeOf(bo.app.get(imageUrl))).toBe('not_found');
  await owner.post(`/broadcasts/${id}/withdraw`);
  expect(await codeOf(ai.app.get(imageUrl))).toBe('not_found');

  const { url: own } = await ai.app.upload('/companion/images', PICTURE);
  expect(await codeOf(send(owner, { imageUrl: own }))).toBe('image_of_other_patient');
});

test('the result names who joined and who left since the review, even at the same count', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [, bo, cai] = await addLinked(clinic, ['Ai', 'Bo', 'Cai']);
  const body = { id: randomUUID(), audience: EVERYONE, text: 'Closed.' };
  expect(await owner.post('/broadcasts/review', body)).toMatchObject({
    recipientCount: 3,
    remaining: 10,
  });
  await Promise.all([archive(owner, bo), unlink(owner, cai), addLinked(clinic, ['Du', 'En'])]);
  expect((await send(owner, body)).audienceChange).toMatchObject({
    expectedCount: 3,
    added: [{ name: 'Du' }, { name: 'En' }],
    removed: [
      { name: 'Bo', reach: 'archived' },
      { name: 'Cai', reach: 'unlinked' },
    ],
  });

  const steady = { ...body, id: randomUUID() };
  await owner.post('/broadcasts/review', steady);
  expect((await send(owner, steady)).audienceChange).toBeNull();

  const { id } = await send(owner, { sendAt: new Date(server.runtime.clock() + 3600000) });
  await owner.post('/broadcasts/review', { ...body, id });
  await addLinked(clinic, ['Fei']);
  expect((await owner.patch(`/broadcasts/${id}`, { sendAt: null })).audienceChange).toMatchObject({
    added: [{ name: 'Fei' }],
  });

  const abandoned = { ...body, id: randomUUID() };
  await owner.post('/broadcasts/review', abandoned);
  server.passTime({ days: 2 });
  await server.runJobs();
  expect(await server.runtime.openScope(clinic).audienceSnapshots.count({})).toBe(0);
});

test('a review warns of the same text sent to the same patients within a week', async () => {
  const clinic = await createClinic(server);
  const nurse = await clinic.addMember();
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const only = ({ id }) => ({ type: 'list', ids: [id] });
  const repeatOf = async (text, audience = EVERYONE) =>
    (await clinic.owner.post('/broadcasts/review', { audience, text })).repeat;
  await send(nurse, { audience: only(ai), text: 'Stop batch 42.' });
  await send(nurse, { text: 'Later.', sendAt: new Date(server.runtime.clock() + 3600000) });

  expect(await repeatOf('stop  batch ４２.')).toMatchObject({
    senderName: 'Nurse Wu',
    sharedCount: 1,
  });
  expect(await repeatOf('Later.')).toMatchObject({ state: 'scheduled', sharedCount: 2 });
  expect(await repeatOf('Stop batch 42.', only(bo))).toBeNull();
  expect(await repeatOf('Stop batch 43.')).toBeNull();
  server.passTime({ days: 7, minutes: 1 });
  expect(await repeatOf('Stop batch 42.')).toBeNull();
});

test('history is searched by text or sender, with wildcards as plain text', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  await addLinkedPatient();
  await send(owner, { text: 'Take 50% of the ＤＯＳＥ' });
  await send(await addMember(), { text: '周五停诊' });
  const found = async q =>
    (await owner.getAll(`/broadcasts?q=${encodeURIComponent(q)}`)).map(({ text }) => text[0]);
  expect(await Promise.all(['the dose', '%', '_', '停诊', 'nurse wu'].map(found))).toEqual([
    ['T'],
    ['T'],
    [],
    ['周'],
    ['周'],
  ]);
});

test('the studio shares its saved notices, one for each title', async () => {
  const { owner, addMember } = await createClinic(server);
  const nurse = await addMember();
  const save = (title, text = 'Hello {name}') => owner.post('/saved-notices', { title, text });
  const { id } = await save('Holiday');
  expect(await codeOf(save(' holiday '))).toBe('saved_title_taken');
  expect(await codeOf(save('Typo', '{nam}'))).toBe('invalid');
  await nurse.patch(`/saved-notices/${id}`, { asksConfirmation: true });
  expect(await owner.getAll('/saved-notices')).toMatchObject([
    { title: 'Holiday', text: 'Hello {name}', asksConfirmation: true },
  ]);
  await nurse.delete(`/saved-notices/${id}`);
  expect(await owner.getAll('/saved-notices')).toEqual([]);
});
