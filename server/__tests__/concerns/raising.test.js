// What raises a concern, at which level, and where it then stands.
import { randomUUID } from 'node:crypto';
import map from 'lodash/map.js';
import { bp, clinicWithPatient } from '../support/concerns.js';
import { codeOf, eventually } from '../support/expectations.js';
import { only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const levelsOf = async patient => map(await patient.concerns(), 'level');

describe('readings', () => {
  test.each([
    [bp(220, 130), ['urgent']],
    [bp(118, 76, 190), ['urgent']],
    [bp(180, 100), ['urgent']],
    [bp(170, 120), ['urgent']],
    [bp(89, 50), ['urgent']],
    [bp(118, 76, 39), ['urgent']],
    [{ kind: 'spo2', spo2: 89 }, ['urgent']],
    [bp(179, 119, 149), ['review']],
    [{ kind: 'spo2', spo2: 90 }, ['review']],
    [bp(139, 89, 40), []],
  ])(
    'an upload of %j raises %j, and a member’s entry only what is urgent',
    async (reading, levels) => {
      const { nurse, patient, addActivePatient, review } = await clinicWithPatient(server);
      const { id: sourceId } = await patient.upload(reading);
      expect(await patient.concerns()).toMatchObject(
        levels.map(level => ({ level, source: 'reading', sourceId })),
      );
      expect(map(await review(), 'level')).toEqual(levels);

      const other = await addActivePatient();
      await nurse.post(`/patients/${other.id}/readings`, reading);
      expect(await levelsOf(other)).toEqual(levels.filter(level => level === 'urgent'));
    },
  );

  test.each([
    [{ kind: 'spo2', spo2: 65 }, { spo2: 65 }],
    [{ kind: 'spo2', spo2: '６５' }, { spo2: 65 }],
    [bp(270, 140), { systolic: 270, diastolic: 140 }],
    [bp(118, 76, 230), { pulse: 230, urgentVitals: ['pulse'] }],
    [
      { kind: 'bp', systolic: 55 },
      { systolic: 55, diastolic: null },
    ],
    [{ ...bp(220, 130), measuredAt: '2199-01-01T00:00:00Z' }, { systolic: 220 }],
  ])('%j is refused, and the team hears of it once', async (reading, given) => {
    const { owner, patient } = await clinicWithPatient(server);
    const upload = { ...reading, id: randomUUID() };
    for (const attempt of [upload, upload]) {
      await expect(patient.upload(attempt)).rejects.toMatchObject({ response: { status: 400 } });
    }
    expect(await patient.concerns()).toMatchObject([
      { level: 'urgent', source: 'reading', detail: { ...given, isRefused: true } },
    ]);
    expect(await owner.getAll(`/patients/${patient.id}/readings`)).toEqual([]);
  });

  test('a refusal on the harmless side, or of a member’s entry, raises nothing', async () => {
    const { nurse, patient } = await clinicWithPatient(server);
    for (const reading of [{ kind: 'spo2', spo2: 101 }, bp(110, 115), { spo2: 'low' }, []]) {
      expect(await codeOf(patient.upload(reading))).toBe('invalid');
    }
    expect(await codeOf(nurse.post(`/patients/${patient.id}/readings`, bp(270, 140)))).toBe(
      'invalid',
    );
    expect(await codeOf(nurse.post('/companion/readings', bp(270, 140)))).toBe('not_signed_in');
    expect(await patient.concerns()).toEqual([]);
  });

  test('the owner edits what is urgent', async () => {
    const { owner, nurse, patient } = await clinicWithPatient(server);
    const edit = (member, limits) => member.patch('/inbox-settings/urgent-limits', limits);
    expect(await codeOf(edit(nurse, { pulseHigh: 120 }))).toBe('owner_only');
    expect(await codeOf(edit(owner, { systolicHigh: 1800 }))).toBe('invalid');
    await edit(owner, { pulseHigh: '１２０' });
    expect((await edit(owner, { systolicHigh: 200 })).urgentLimits).toMatchObject({
      pulseHigh: 120,
      spo2Low: 90,
    });
    await patient.upload(bp(190, 100));
    await patient.upload(bp(118, 76, 120));
    expect(await patient.concerns()).toMatchObject([
      { level: 'urgent', detail: { pulse: 120 } },
      { level: 'review', detail: { systolic: 190 } },
    ]);
  });

  test('urgent values of different kinds do not fold into each other', async () => {
    const { patient, review } = await clinicWithPatient(server);
    for (const reading of [
      { kind: 'spo2', spo2: 80 },
      bp(220, 130),
      bp(185, 100),
      bp(118, 76, 190),
    ]) {
      await patient.upload(reading);
    }
    expect(map((await review())[0].concerns, 'count')).toEqual([1, 2, 1]);
  });

  test('repeats fold into one row and one alert, and something worse alerts again', async () => {
    const { owner, patient, review } = await clinicWithPatient(server);
    await owner.patch('/me', { pushToken: 'token' });
    const live = await server.listen(owner);
    const first = await patient.upload(bp(150, 95));
    for (const systolic of [151, 152, 153, 154, 155]) await patient.upload(bp(systolic, 95));
    const worse = await patient.upload(bp(220, 130));
    await patient.upload(bp(221, 130));
    const { threadId } = await patient.write('Hello');

    const alerts = () =>
      live.heard('push').map(({ data }) => data.readingId ?? data.consultationId);
    await eventually(() => expect(alerts().sort()).toEqual([first.id, worse.id, threadId].sort()));
    expect(await review()).toMatchObject([
      {
        level: 'urgent',
        concerns: [
          { level: 'urgent', count: 2, detail: { systolic: 221 } },
          { level: 'review', count: 6, detail: { systolic: 155 } },
        ],
      },
    ]);
    expect((await owner.get('/worklist/counts')).review).toBe(1);
  });
});

describe('messages', () => {
  test.each([
    '我胸口很痛，出冷汗',
    '突然右手抬不起来，嘴歪了',
    '暈倒',
    'I passed out',
    'I took a double dose',
  ])('%s goes to the top of the inbox', async text => {
    const { patient, addActivePatient, inbox } = await clinicWithPatient(server);
    await (await addActivePatient({ name: 'Earlier' })).write('有点心慌，没有胸痛');
    const { id: sourceId } = await patient.write(text);
    expect(await patient.concerns()).toMatchObject([
      { level: 'urgent', source: 'message', sourceId, detail: { text } },
    ]);
    expect(await inbox()).toEqual(['Zhang Wei', 'Earlier']);
    expect(await inbox('urgent=true')).toEqual(['Zhang Wei']);
  });

  test('phrases that are typed together are split, and apply to those still waiting', async () => {
    const { nurse, patient, addActivePatient, inbox } = await clinicWithPatient(server);
    const [answered, resolved] = [
      await addActivePatient({ name: 'Answered' }),
      await addActivePatient({ name: 'Resolved' }),
    ];
    await patient.write('脚水肿了');
    const { threadId } = await answered.write('My ankles are swollen');
    await nurse.post(`/consultations/${threadId}/replies`, { text: 'Noted.' });
    await answered.write('Thank you');
    await resolved.write('水肿，还晕倒了');
    await nurse.post(`/concerns/${(await resolved.concerns())[0].id}/resolve`);

    const add = () =>
      nurse.post('/inbox-settings/alarm-phrases', { phrase: '水肿，发烧、 swollen\nhigh fever' });
    expect((await add()).alarmPhrases).toEqual(['水肿', '发烧', 'swollen', 'high fever']);
    await add();
    expect(await inbox('urgent=true')).toEqual(['Zhang Wei']);
    expect(await patient.concerns()).toMatchObject([{ detail: { alarms: ['水肿'] } }]);
  });

  test('the owner turns a kind off, and turning it on again finds what waited meanwhile', async () => {
    const { owner, nurse, patient } = await clinicWithPatient(server);
    const turn = (member, isOn) =>
      member.patch('/inbox-settings/alarm-kinds', { kind: 'fainting', isOn });
    expect(await codeOf(turn(nurse, false))).toBe('owner_only');
    expect((await turn(owner, false)).alarmKindsOff).toEqual(['fainting']);
    await patient.write('I passed out');
    expect(await levelsOf(patient)).toEqual([]);
    await turn(owner, true);
    expect(await levelsOf(patient)).toEqual(['urgent']);
  });
});

describe('forms', () => {
  const WELL = {
    palpitations: false,
    ecg: 'Normal (sinus) rhythm',
    anticoagulant: true,
    swelling: false,
    fever: false,
    swallowing: false,
    stroke: false,
    breathless: false,
  };

  test('a text answer goes through the alarm wording', async () => {
    const { owner, patient } = await clinicWithPatient(server);
    const questions = [{ id: 'more', text: 'Anything else?', type: 'text' }];
    const template = await owner.post('/templates', { title: 'Check', questions });
    await patient.answer(template, { more: 'No chest pain, thank you' });
    const answer = 'severe chest pain and fainted';
    const { id } = await patient.answer(template, { more: answer });
    const lines = [{ answer, concern: 'alarm', level: 'urgent' }];
    expect(await patient.concerns()).toMatchObject([
      { level: 'urgent', source: 'answer', sourceId: id, detail: { lines } },
    ]);
    expect(await owner.get(`/assignments/${id}`)).toMatchObject({ needsReview: true, lines });
  });

  test('an INR of 4.2 stands above two systolics of 140, and first in the thread', async () => {
    const { owner, patient, addActivePatient, starter, review } = await clinicWithPatient(server);
    const home = await starter('home');
    for (const name of ['Ai', 'Bo']) {
      await (
        await addActivePatient({ name })
      ).answer(home, { systolic: 140, diastolic: 80, pulse: 70 });
    }
    await patient.upload(bp(143, 85));
    await patient.answer(await starter('inr'), { inr: 4.2, bleeding: true, sites: ['Gums'] });
    const { threadId } = await patient.write('I had a nosebleed this morning.');

    expect(map(await review(), 'patient.name')).toEqual(['Zhang Wei', 'Ai', 'Bo']);
    const first = {
      level: 'urgent',
      detail: { title: 'Warfarin INR', lines: [{ answer: 4.2 }, { answer: true }] },
    };
    const shown = { isUrgent: true, concerns: { total: 2, first } };
    expect(await owner.get(`/consultations/${threadId}`)).toMatchObject(shown);
    expect(await owner.getAll('/consultations?brief=true')).toMatchObject([shown]);
  });

  test.each([
    [{}, []],
    [{ ecg: 'AF or flutter' }, ['review']],
    [{ anticoagulant: false }, ['review']],
    [{ swelling: true }, ['review']],
    [{ ecg: 'AF or flutter', swallowing: true }, ['urgent']],
  ])('after ablation, %j raises %j', async (answers, levels) => {
    const { patient, starter } = await clinicWithPatient(server);
    await patient.answer(await starter('ablation'), { ...WELL, ...answers });
    expect(await levelsOf(patient)).toEqual(levels);
  });

  test('a pulse of 230 is marked, and 85/50 still makes a reading', async () => {
    const { owner, patient, starter } = await clinicWithPatient(server);
    await patient.answer(await starter('home'), { systolic: 85, diastolic: 50, pulse: 230 });
    expect(await owner.getAll(`/patients/${patient.id}/readings`)).toMatchObject([
      { systolic: 85, diastolic: 50, pulse: null, flagged: true },
    ]);
    const lines = [
      { answer: 85, concern: 'flagged', level: 'urgent' },
      { answer: 230, concern: 'unusable', level: 'urgent' },
    ];
    expect(await patient.concerns()).toMatchObject([{ level: 'urgent', detail: { lines } }]);
  });

  test('a rule that is added reaches a plan’s step that opens later, and not one that is open', async () => {
    const { owner, patient, today } = await clinicWithPatient(server);
    const question = { id: 'dizzy', text: 'Dizzy?', type: 'yesno' };
    const { id: templateId } = await owner.post('/templates', {
      title: 'Check',
      questions: [question],
    });
    const steps = [1, 30].map(offset => ({ templateId, offset, unit: 'day' }));
    const { id: planId } = await owner.post('/plans', {
      title: 'Plan',
      startLabel: 'Start',
      steps,
    });
    const startDates = [{ patientId: patient.id, startDate: today() }];
    await owner.post('/plans/start', { planId, audience: only(patient), startDates });
    const attention = { answers: [true], level: 'urgent' };
    await owner.patch(`/templates/${templateId}`, { questions: [{ ...question, attention }] });

    const answerYes = async () => {
      const [form] = await patient.app.getAll('/companion/assignments');
      await patient.app.post(`/companion/assignments/${form.id}/submit`, {
        answers: { dizzy: true },
      });
      return levelsOf(patient);
    };
    expect(await answerYes()).toEqual([]);
    server.passTime({ days: 25 });
    expect(await answerYes()).toEqual(['urgent']);
  });
});
