import { DIAGNOSIS_TERMS, termAfterRenaming } from '../../../rules/diagnosisTerms.js';
import { noticesOf, send as notify } from '../support/broadcasts.js';
import { refusalOf } from '../support/expectations.js';
import { clinicWithForm, namesIn } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const having = (...diagnoses) => ({ type: 'diagnosis', ids: diagnoses.map(({ id }) => id) });

async function studio() {
  const clinic = await clinicWithForm(server);
  const { owner } = clinic;
  return {
    ...clinic,
    diagnosis: label => owner.post('/diagnoses', { label }),
    patient: (name, ...own) => clinic.addLinkedPatient({ name, diagnosisIds: having(...own).ids }),
    preview: ({ id }, body) => owner.post(`/diagnoses/${id}/rename-preview`, body),
    rename: ({ id }, body) => owner.patch(`/diagnoses/${id}`, body),
    schedule: (text, audience) =>
      notify(owner, { text, audience, sendAt: new Date(server.runtime.clock() + 300000) }),
    async textsWhenDue(...patients) {
      server.passTime({ minutes: 6 });
      await server.runJobs();
      const notices = await Promise.all(patients.map(noticesOf));
      return notices.map(own => own.map(({ text }) => text).sort());
    },
  };
}

test.each([
  [{ label: 'Hypotension' }, null],
  [{ label: 'Pulmonary hypertension' }, null],
  [{ label: 'Hypertension, pulmonary', keepsCode: false }, null],
  [{ label: '高血压（2级）' }, 'I10'],
  [{ label: 'High blood pressure', keepsCode: true }, 'I10'],
  [{ label: 'HTN', keepsCode: false }, 'I10'],
  [{ label: '心衰', keepsCode: true }, 'I50.9'],
])('Hypertension renamed with %j has the code %s, as the preview said', async (body, code) => {
  const { diagnosis, preview, rename } = await studio();
  const hypertension = await diagnosis('Hypertension');
  const { outcome, result } = await preview(hypertension, body);
  const renamed = await rename(hypertension, body);

  expect(renamed).toEqual(result);
  expect(renamed).toMatchObject({ id: hypertension.id, code, source: code && 'ICD-10' });
  expect(outcome).toBe(code === 'I10' ? 'renamed' : 'redefined');
  expect((await diagnosis('Hypertension')).id === hypertension.id).toBe(code === 'I10');
  expect((await diagnosis(body.label)).id).toBe(hypertension.id);
});

test('every name of every term makes a diagnosis that term, whatever it was', () => {
  for (const { conceptId, en } of DIAGNOSIS_TERMS) {
    for (const term of DIAGNOSIS_TERMS) {
      const after = term.keys.map(name => termAfterRenaming({ conceptId, label: en }, name, true));
      expect(new Set(after)).toEqual(new Set([term]));
    }
  }
});

test.each(['Atrial flutter', 'Typical atrial flutter'])(
  'AF renamed to %s gets nothing that was meant for AF',
  async label => {
    const clinic = await studio();
    const { owner, diagnosis, patient, preview, rename, schedule, send, worklist } = clinic;
    const [af, paroxysmal] = [await diagnosis('AF'), await diagnosis('Paroxysmal AF')];
    const ai = await patient('Ai', af);
    const notice = await schedule('For AF', having(af));
    await send(having(af, paroxysmal), { follows: true });
    expect((await preview(af, { label })).items).toEqual([
      { effect: 'noticesCancelled', count: 1, names: ['For AF'] },
      { effect: 'rulesNarrow', count: 1, names: ['Check'] },
    ]);

    await rename(af, { label });
    await patient('Bo', af);
    await patient('Cai', paroxysmal);

    expect(await clinic.textsWhenDue(ai)).toEqual([[]]);
    expect((await owner.get(`/broadcasts/${notice.id}`)).state).toBe('cancelled');
    expect(namesIn((await worklist()).dueSoon)).toEqual(['Ai', 'Cai']);
    expect((await owner.get(`/patients/${ai.id}`)).diagnosisIds).toEqual([af.id]);
  },
);

test('mending the spelling of a typed diagnosis keeps its audiences', async () => {
  const { owner, diagnosis, patient, rename, schedule, textsWhenDue } = await studio();
  const typo = await diagnosis('Hypertention');
  const ai = await patient('Ai', typo);
  const { id } = await schedule('Less salt', having(typo));
  expect(await rename(typo, { label: 'Hypertension' })).toMatchObject({ code: 'I10' });
  const { groupNames } = await owner.get(`/broadcasts/${id}`);
  expect(groupNames.diagnoses).toMatchObject([{ label: 'Hypertension' }]);
  expect(await textsWhenDue(ai)).toEqual([['Less salt']]);
});

test('a name that is taken calls for a merge, which carries patients, rules and notices', async () => {
  const clinic = await studio();
  const { owner, diagnosis, patient, preview, rename, schedule, send, seriesOf } = clinic;
  const [typed, af] = [await diagnosis('A-fib'), await diagnosis('AF')];
  const patients = [
    await patient('Ai', typed),
    await patient('Bo', af),
    await patient('Cai', typed, af),
  ];
  const forTyped = await schedule('For A-fib', having(typed));
  const forBoth = await schedule('For both', having(typed, af));
  await schedule('For AF', having(af));
  await send(having(typed), { follows: true });

  expect(await refusalOf(rename(typed, { label: '房颤' }))).toMatchObject({
    code: 'diagnosis_name_taken',
    holderId: af.id,
  });
  expect(await preview(typed, { label: '房颤' })).toEqual({
    outcome: 'merge',
    result: af,
    items: [
      { effect: 'patientsMove', count: 2, names: [] },
      { effect: 'patientsJoined', count: 2, names: [] },
      { effect: 'noticesWiden', count: 2, names: ['For A-fib', 'For AF'] },
      { effect: 'rulesWiden', count: 1, names: ['Check'] },
    ],
  });
  expect(await owner.post(`/diagnoses/${typed.id}/merge`, { intoId: af.id })).toEqual(af);

  expect(await owner.getAll('/diagnoses')).toEqual([af]);
  expect(namesIn(await owner.getAll(`/patients?diagnosis=${af.id}`))).toEqual(['Ai', 'Bo', 'Cai']);
  for (const { id } of [forTyped, forBoth]) {
    expect(await owner.get(`/broadcasts/${id}`)).toMatchObject({
      audience: having(af),
      groupNames: { diagnoses: [{ label: af.label }] },
    });
  }
  const all = ['For A-fib', 'For AF', 'For both'];
  expect(await clinic.textsWhenDue(...patients)).toEqual([all, all, all]);
  for (const one of [...patients, await patient('Du', af)]) {
    expect(await seriesOf(one)).toHaveLength(1);
  }
});

test('a merge restarts no series that staff stopped, and one into itself changes nothing', async () => {
  const { owner, diagnosis, patient, send, assignmentsOf } = await studio();
  const [typed, af] = [await diagnosis('A-fib'), await diagnosis('AF')];
  const ai = await patient('Ai', typed);
  await send(having(typed), { follows: true, recurrenceDays: 7 });
  await owner.post('/assignments/stop', { ids: [(await assignmentsOf(ai))[0].id] });

  for (const { id } of [typed, af]) await owner.post(`/diagnoses/${id}/merge`, { intoId: af.id });
  expect(await assignmentsOf(ai)).toMatchObject([{ state: 'cancelled' }]);
  expect((await owner.get(`/patients/${ai.id}`)).diagnosisIds).toEqual([af.id]);
});
