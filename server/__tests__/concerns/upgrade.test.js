// What a studio of 0.1.0 gets at the upgrade.
import { starterForm } from '../../../rules/followUps/starters.js';
import { templateSchema } from '../../../rules/schemas/templates.js';
import { firstReleaseForThisFile } from '../database/support/firstRelease.js';
import { expectDerivedDataRight } from '../support/derivedData.js';
import { codeOf } from '../support/expectations.js';

const upgradeAfter = firstReleaseForThisFile();

test('an urgent thread and an unreviewed form become concerns that do not escalate', async () => {
  const { server, owner, studio } = await upgradeAfter(async ({ execute }) => {
    await execute('UPDATE consultations SET isUrgent = 1, alarms = ?', ['["胸痛"]']);
    await execute('UPDATE messages SET text = ?, extras = ? WHERE seq = 1', [
      '有点胸痛',
      '{"alarms":["胸痛"]}',
    ]);
  });
  const [thread] = await owner.getAll('/consultations?state=open&withNeedsDoctor=true');
  expect(thread).toMatchObject({
    state: 'answered',
    isUrgent: true,
    alarms: ['胸痛'],
    concerns: { total: 2 },
  });
  const [form] = await owner.getAll('/assignments?state=submitted');
  expect(form.needsReview).toBe(true);
  expect(await owner.getAll('/concerns')).toMatchObject([
    {
      level: 'urgent',
      source: 'message',
      detail: { text: '有点胸痛', seq: 1 },
      escalatingSince: null,
    },
    {
      level: 'review',
      sourceId: form.id,
      raisedAt: form.submittedAt,
      detail: { lines: [{ answer: 95 }] },
    },
  ]);
  await expectDerivedDataRight(server.tablesFor({ studio }));
});

test('a thread that a member marked, and a form with an urgent value, are urgent too', async () => {
  const { owner } = await upgradeAfter(async ({ execute }) => {
    await execute('UPDATE consultations SET isUrgent = 1');
    await execute('UPDATE assignments SET answers = ? WHERE needsReview = 1', [
      '{"pulse":190,"kg":95}',
    ]);
  });
  const urgent = { level: 'urgent', escalatingSince: null };
  expect(await owner.getAll('/concerns')).toMatchObject([
    { ...urgent, source: 'answer' },
    { ...urgent, source: 'message', sourceId: null },
  ]);
});

test('a studio keeps its own phrases, and gets the built-in wording and limits', async () => {
  const { owner } = await upgradeAfter(({ execute }) =>
    execute('INSERT INTO inbox_settings SELECT id, ? FROM studios', ['{"alarmPhrases":["水肿"]}']),
  );
  expect(await owner.get('/inbox-settings')).toMatchObject({
    alarmPhrases: ['水肿'],
    alarmKindsOff: [],
    urgentLimits: { systolicHigh: 180 },
  });
});

test('an unedited starter form is offered its update, which its unopened steps then follow', async () => {
  const { owner } = await upgradeAfter(async ({ execute }) => {
    // As 0.1.0 copied it: no levels, and no rule on the ECG.
    const { title, questions } = templateSchema.parse(starterForm('ablation', 'en'));
    const asItWas = questions.map(({ attention, ...question }) => ({
      ...question,
      attention:
        attention?.level === 'urgent' ? { answers: [true], below: null, above: null } : null,
    }));
    await execute("UPDATE templates SET starter = 'ablation en'");
    await execute('UPDATE template_versions SET title = ?, questions = ?', [
      title,
      JSON.stringify(asItWas),
    ]);
  });
  const [{ id, hasStarterUpdate }] = await owner.getAll('/templates');
  expect(hasStarterUpdate).toBe(true);
  const update = () => owner.post(`/templates/${id}/starter-update`);
  expect(await update()).toEqual(await update());
  const [step] = await owner.getAll('/assignments?state=pending');
  const updated = { version: 2, hasStarterUpdate: false };
  expect(await owner.get(`/templates/${id}`)).toMatchObject(updated);
  expect((await owner.get(`/assignments/${step.id}`)).questions).toMatchObject(
    starterForm('ablation', 'en').questions,
  );

  const { questions } = await owner.get(`/templates/${id}`);
  await owner.patch(`/templates/${id}`, { questions: questions.slice(1) });
  expect(await codeOf(update())).toBe('starter_edited');
  const fresh = await owner.post('/templates/starter', { name: 'inr', language: 'zh' });
  expect(fresh.hasStarterUpdate).toBe(false);
});
