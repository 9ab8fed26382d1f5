import { parse } from 'csv-parse/sync';
import { clinicWithForm, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const INR = { id: 'inr', text: 'INR', type: 'number', decimals: 1, attention: { above: 3 } };
const SITES = { id: 'sites', text: '出血部位', type: 'multi', options: ['牙龈', '鼻子'] };
const REMARK = { id: 'remark', text: '=备注', type: 'text' };
const FORMULA = '=HYPERLINK("a","b")\n第二行';

/** Four weekly rounds: on time, late, missed, and on time under a newer version. */
async function answeredForAMonth() {
  server.setTime('2030-03-01T02:00:00Z');
  const clinic = await clinicWithForm(server, {
    form: { title: '华法林随访', questions: [INR, SITES, REMARK] },
  });
  const { owner, template } = clinic;
  const patient = await clinic.addPatient({ name: '@张伟' });
  await clinic.send(only(patient), { recurrenceDays: 7 });
  const answer = async (place, answers) =>
    owner.post(`/assignments/${(await clinic.assignmentsOf(patient))[place].id}/submit`, {
      answers,
    });

  await answer(0, { inr: -2.5, sites: ['鼻子', '牙龈'], remark: FORMULA });
  server.passTime({ days: 8 });
  await answer(1, { inr: 2.5, sites: ['牙龈'] });
  await owner.patch(`/templates/${template.id}`, {
    questions: [INR, { ...SITES, text: '哪里出血？' }],
  });
  server.passTime({ days: 8 });
  await answer(3, { inr: 3.4 });
  return { owner, patient, path: `/templates/${template.id}` };
}

test('a report gives rates, and each answer under the question that was asked', async () => {
  const { owner, path } = await answeredForAMonth();
  expect(await owner.get(`${path}/report`)).toMatchObject({
    outcomes: { onTime: 2, late: 1, missed: 1, pending: 1 },
    completionRate: 0.75,
    onTimeRate: 0.5,
    questions: [
      { text: 'INR', answeredCount: 3, attentionCount: 1, min: -2.5, median: 2.5, max: 3.4 },
      { text: '哪里出血？', answeredCount: 0 },
      {
        text: '出血部位',
        isCurrent: false,
        bars: [
          { answer: '牙龈', count: 2 },
          { answer: '鼻子', count: 1 },
        ],
      },
      { text: '=备注', answeredCount: 1, bars: [] },
    ],
  });
  expect((await owner.get(`${path}/report?days=5`)).completionRate).toBe(0.5);
});

test('an export opens as UTF-8, and nobody’s text starts a formula', async () => {
  const { owner, path } = await answeredForAMonth();
  const { data } = await owner.http.get(`${path}/export`, { responseType: 'arraybuffer' });
  expect([...data.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(data, { bom: true, columns: true })).toMatchObject([
    {
      姓名: "'@张伟",
      提交时间: '2030-03-01 10:00',
      是否按时: '是',
      INR: '-2.5',
      出血部位: '牙龈、鼻子',
      "'=备注": `'${FORMULA}`,
    },
    { 是否按时: '否', 填写人: 'Dr Lin', "'=备注": '' },
    { 版本: '2', INR: '3.4', 出血部位: '' },
  ]);
});

test('a patient’s file has each number question as a trend, and the latest changes', async () => {
  const { owner, patient } = await answeredForAMonth();
  expect((await owner.get(`/patients/${patient.id}/trends`)).forms).toMatchObject([
    {
      changes: { lines: [{ question: 'INR', before: 2.5, answer: 3.4, concern: 'attention' }] },
      trends: [
        {
          question: 'INR',
          above: 3,
          points: [{ value: -2.5 }, { value: 2.5 }, { value: 3.4, isFlagged: true }],
        },
      ],
    },
  ]);
});
