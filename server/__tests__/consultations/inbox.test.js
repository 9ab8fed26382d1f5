import fc from 'fast-check';
import range from 'lodash/range.js';
import { ruledOutUpTo, WITH_SEARCH_FILTER } from '../../services/consultations/searchFilters.js';
import { codeOf, refusalOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();

const namesIn = async (member, query = '') =>
  (await member.getAll(`/consultations?${query}`)).map(({ patient }) => patient.name);

test('urgent threads come first, then the longest wait, then those that need a doctor', async () => {
  const { owner, nurse, write, addThread } = await openThread(server);
  const threads = {};
  for (const name of ['Second', 'Doctor', 'Marked', 'Answered', 'Closed']) {
    server.passTime({ minutes: 1 });
    threads[name] = await addThread(name, 'Hello');
  }
  await addThread('Alarm', '今天有黑便，还有点胸痛');
  await write('Writing again does not cost my place.');
  await nurse.patch(threads.Marked, { isUrgent: true });
  await nurse.patch(threads.Doctor, { needsDoctor: true });
  for (const name of ['Doctor', 'Answered']) {
    await nurse.post(`${threads[name]}/replies`, { text: 'Noted.' });
  }
  await nurse.post(`${threads.Closed}/close`);
  await nurse.post(`${threads.Second}/claim`);

  const open = ['Marked', 'Alarm', 'Zhang Wei', 'Second'];
  expect(await namesIn(nurse)).toEqual([...open, 'Doctor', 'Answered', 'Closed']);
  for (const [query, names] of Object.entries({
    'state=open': open,
    'state=open&withNeedsDoctor=true': [...open, 'Doctor'],
    'mine=true': ['Second'],
    'unclaimed=true': ['Marked', 'Alarm', 'Zhang Wei', 'Doctor', 'Answered'],
    'unread=true': [...open, 'Closed'],
    'urgent=true': ['Marked', 'Alarm'],
    'needsDoctor=true': ['Doctor'],
    'state=answered&urgent=true': [],
  })) {
    expect([query, await namesIn(nurse, query)]).toEqual([query, names]);
  }
  const { nextCursor } = await nurse.get('/consultations?urgent=true&limit=1');
  expect(await nurse.get(`/consultations?urgent=true&cursor=${nextCursor}`)).toMatchObject({
    items: [{ patient: { name: 'Alarm' } }],
  });
  expect(await nurse.get('/consultations/counts')).toEqual({
    ...{ open: 4, answered: 2, closed: 1 },
    ...{ unread: 5, mine: 1, urgent: 2, needsDoctor: 1 },
  });
  expect((await owner.get('/consultations?urgent=true')).items[1].alarms).toEqual(['胸痛', '黑便']);
});

test('any member edits the alarm phrases; a close ends the urgency that it names, but not "needs a doctor"', async () => {
  const { nurse, write, thread } = await openThread(server);
  const phrases = '/inbox-settings/alarm-phrases';
  await nurse.post(phrases, { phrase: 'swollen ankles' });
  await nurse.delete(phrases, { phrase: 'Swollen Ankles' });
  await nurse.post(phrases, { phrase: '水肿' });
  const { alarmPhrases } = await nurse.post(phrases, { phrase: ' 水肿 ' });
  expect(alarmPhrases).toEqual(['水肿']);
  expect(await codeOf(nurse.post(phrases, { phrase: '?!' }))).toBe('invalid');

  await write('swollen ankles');
  expect((await nurse.get(thread)).isUrgent).toBe(false);
  expect(await write('早上脚水肿了')).not.toHaveProperty('alarms');
  expect(await nurse.patch(thread, { needsDoctor: true })).toMatchObject({ alarms: ['水肿'] });
  const resolves = (await nurse.getAll('/concerns')).map(({ id }) => id);
  expect(await nurse.post(`${thread}/close`, { resolves })).toMatchObject({
    isUrgent: false,
    alarms: null,
    needsDoctor: true,
  });
});

test('a search finds patients and any part of a message, and treats the query as text', async () => {
  const { owner, write, thread, addThread } = await openThread(server);
  await addThread('曾国平', '医生您好，今天早上心跳有点快。', { phone: '13900005678' });
  await write('INR 2.5, 100% sure');
  const { seq } = await write('My HEART is calm now.');
  await owner.post(`${thread}/notes`, { text: 'Ask about 曾国平’s son.' });
  const found = (q, more = '') => namesIn(owner, `q=${encodeURIComponent(q)}${more}`);

  for (const q of ['zengguo', 'zgp', '5678', '心跳', '您好,今天']) {
    expect([q, await found(q)]).toEqual([q, ['曾国平']]);
  }
  for (const q of ['ｉｎｒ 2.5', '0%']) expect(await found(q)).toEqual(['Zhang Wei']);
  for (const q of ['_', "' OR 1=1 --", ':studioId', '\\']) expect(await found(q)).toEqual([]);
  expect(await found('国平')).toEqual(['Zhang Wei', '曾国平']);
  expect(await found('国平', '&searchIn=patients')).toEqual(['曾国平']);
  expect(await found('国平', '&searchIn=messages')).toEqual(['Zhang Wei']);
  expect(await found('心跳', '&state=closed')).toEqual([]);
  expect((await owner.get('/consultations?q=heart')).items).toMatchObject([
    { hitCount: 2, hit: { seq, text: 'My HEART is calm now.' } },
  ]);
  expect(await owner.getAll(`${thread}/messages?q=heart`)).toMatchObject([{ seq }, { seq: 1 }]);
});

test('a thread’s Bloom filter, fresh or behind, hides no part of any message', async () => {
  const { owner, write } = await openThread(server);
  const text = fc.string({ unit: fc.constantFrom(...'abc1心跳快😀é'), minLength: 1 });
  const written = [];
  await fc.assert(
    fc.asyncProperty(text, fc.boolean(), fc.nat(), fc.nat(9), async (said, isIndexed, at, from) => {
      await write(said);
      written.push([...said]);
      if (isIndexed) await server.runJobs();
      const letters = written[at % written.length];
      const q = letters.slice(from % letters.length).join('');
      expect(await namesIn(owner, `searchIn=messages&q=${encodeURIComponent(q)}`)).toHaveLength(1);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('a Bloom filter spares a search the threads that lack the word', async () => {
  const { studio, write, addThread } = await openThread(server);
  await write('有点头晕 and dizzy');
  await addThread('曾国平', '都好 and well');
  await server.runJobs();
  const { consultations } = server.runtime.openScope({ studio });
  const passing = word =>
    consultations.count(
      {},
      { join: WITH_SEARCH_FILTER, where: [`lastSeq > ${ruledOutUpTo(word)}`] },
    );
  expect(await Promise.all(['头晕', 'dizzy', 'and', '咯血'].map(passing))).toEqual([1, 1, 2, 0]);
});

test('message search and the unread filter hold with many threads', async () => {
  const { owner, thread, addThread } = await openThread(server);
  await owner.post(`${thread}/read`, { seq: 1 });
  await Promise.all(range(100).map(at => addThread(`P${at}`, at % 9 ? '都好' : '有点头晕')));
  const names = [];
  let cursor;
  do {
    const params = { q: '头晕', limit: 3, cursor };
    const { data } = await owner.http.get('/consultations', { params });
    names.push(...data.items.map(({ patient }) => patient.name));
    cursor = data.nextCursor;
  } while (cursor);
  expect(await namesIn(owner, 'unread=true')).toEqual((await namesIn(owner)).slice(1));
  expect(names).toHaveLength(12);
  expect(names).toEqual((await namesIn(owner)).filter(name => name.slice(1) % 9 === 0));
});

test('staff start a thread with a linked patient, and it is listed once it has a message', async () => {
  const { owner, addPatient, addLinkedPatient } = await openThread(server);
  const start = ({ id }) => owner.post(`/patients/${id}/consultation`);
  expect(await codeOf(start(await addPatient({ name: 'No App' })))).toBe('thread_needs_link');
  const patient = await addLinkedPatient({ name: 'Li Na' });
  const [{ id }, again] = await Promise.all([start(patient), start(patient)]);
  expect(again.id).toBe(id);
  expect(await namesIn(owner)).toEqual(['Zhang Wei']);
  expect((await owner.get('/consultations/counts')).closed).toBe(0);

  await owner.post(`/consultations/${id}/replies`, { text: 'How are you?', lastSeenSeq: 0 });
  expect(await namesIn(owner, 'state=answered')).toEqual(['Li Na']);
  expect(await patient.app.getAll('/companion/messages')).toMatchObject([{ text: 'How are you?' }]);
});

test('reply times are medians of the waits that a reply ended', async () => {
  server.setTime('2031-03-01T00:00:00Z');
  const { owner, write, thread } = await openThread(server);
  async function answerAfter(minutes) {
    await write('Hello');
    server.passTime({ minutes });
    await write('Hello?');
    await owner.post(`${thread}/replies`, { text: 'Yes.' });
    await owner.post(`${thread}/replies`, { text: 'A second reply ends no wait.' });
  }
  await answerAfter(500);
  server.passTime({ days: 20 });
  await answerAfter(300);
  server.passTime({ days: 12 });
  await answerAfter(10);
  await answerAfter(20);

  const { last7Days, last30Days } = await owner.get('/consultations/reply-times');
  const inMinutes = ({ count, medianSeconds }) => [count, Math.round(medianSeconds / 60)];
  expect([last7Days, last30Days].map(inMinutes)).toEqual([
    [2, 15],
    [3, 20],
  ]);
});

test('the out-of-hours notice goes out once per waiting period, and settles nothing', async () => {
  const monday = time => server.setTime(`2031-06-02T${time}:00+08:00`);
  monday('09:00');
  const { owner, patient, write, first, thread } = await openThread(server);
  const settings = {
    targetMinutes: '６０',
    workingHours: [{ days: [1], from: '8:00', to: '下午5点' }],
    sendsNotice: true,
    noticeText: 'We are closed.',
    emergencyLine: 'Call 120.',
  };
  const refusal = await refusalOf(
    owner.post('/inbox-settings', { ...settings, emergencyLine: '' }),
  );
  expect(Object.keys(refusal.fields)).toEqual(['emergencyLine']);
  await owner.post('/inbox-settings', settings);
  const notices = async () =>
    (await patient.app.getAll('/companion/messages')).filter(({ isAutomatic }) => isAutomatic);

  monday('16:59');
  await write('In hours');
  expect(await notices()).toEqual([]);
  monday('17:00');
  const [, { id: lastSeenMessageId }] = [await write('Late'), await write('Later')];
  expect(await notices()).toMatchObject([{ text: 'We are closed.\nCall 120.' }]);
  expect(await owner.get(thread)).toMatchObject({
    state: 'open',
    waitingSince: first.sentAt,
    lastMessage: { text: 'Later' },
    unread: { [owner.user.id]: { count: 4 } },
  });

  await owner.post(`${thread}/replies`, { text: 'Here.', lastSeenMessageId });
  const { id } = await write('One more thing');
  expect(await notices()).toHaveLength(2);
  await owner.post(`${thread}/close`, { lastSeenMessageId: id });
});

test('quick replies are shared by the studio', async () => {
  const { owner, nurse } = await openThread(server);
  const { id } = await nurse.post('/quick-replies', { title: 'Rest', text: '{name}, rest.' });
  await owner.patch(`/quick-replies/${id}`, { title: 'Sit down' });
  expect(await nurse.getAll('/quick-replies')).toMatchObject([
    { title: 'Sit down', text: '{name}, rest.' },
  ]);
  await owner.delete(`/quick-replies/${id}`);
  expect(await nurse.getAll('/quick-replies')).toEqual([]);
});
