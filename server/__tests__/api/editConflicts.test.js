// Two members edit one thing.
import { addDays } from '../../../rules/calendar.js';
import { addLinked, noticesOf, send } from '../support/broadcasts.js';
import { refusalOf } from '../support/expectations.js';
import { clinicWithForm, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const created = (path, body) => async clinic => {
  const saved = await clinic.owner.post(path, await body(clinic));
  return { path: `${path}/${saved.id}`, saved };
};

async function scheduled(clinic) {
  await addLinked(clinic, ['Ai']);
  const sendAt = `${addDays(clinic.today(), 2)}T09:00:00`;
  return { audience: { type: 'all' }, text: 'Take 5 mg', sendAt };
}

const plan = ({ template }) => ({
  title: 'Plan',
  startLabel: 'Start',
  steps: [{ templateId: template.id, offset: 1, unit: 'month' }],
});

// How to make one, a text field of it, and a change of another part.
const THINGS = {
  tag: [created('/tags', () => ({ name: 'Old' })), 'name', { color: '#006657' }],
  'quick reply': [
    created('/quick-replies', () => ({ title: 'T', text: 'Old' })),
    'text',
    { title: 'U' },
  ],
  'saved notice': [
    created('/saved-notices', () => ({ title: 'T', text: 'Old' })),
    'text',
    { title: 'U' },
  ],
  'scheduled notice': [created('/broadcasts', scheduled), 'text', { asksConfirmation: true }],
  plan: [created('/plans', plan), 'title', { startLabel: 'Ablation' }],
  template: [
    ({ template }) => ({ path: `/templates/${template.id}`, saved: template }),
    'title',
    { questions: [{ id: 'a', text: 'Well?', type: 'yesno' }] },
  ],
};

test.each(Object.keys(THINGS))(
  'a %s keeps both changes, or refuses the one that has not seen the other',
  async name => {
    const [make, field, other] = THINGS[name];
    const clinic = await clinicWithForm(server);
    const { owner } = clinic;
    const { path, saved } = await make(clinic);
    const seenOf = changes =>
      Object.fromEntries(Object.keys(changes).map(key => [key, saved[key]]));
    const edit = (member, changes) => member.patch(path, { ...changes, seen: seenOf(changes) });
    const nurse = await clinic.addMember();

    await edit(nurse, { [field]: 'Theirs' });
    expect(await edit(nurse, { [field]: 'Theirs' })).toMatchObject({ [field]: 'Theirs' });
    expect(await refusalOf(edit(owner, { [field]: 'Mine', ...other }))).toMatchObject({
      status: 409,
      code: 'edit_conflict',
      theirs: { [field]: 'Theirs', ...seenOf(other) },
    });
    expect(await edit(owner, other)).toMatchObject({ [field]: 'Theirs', ...other });
  },
);

test('of simultaneous edits of one part, exactly one is made', async () => {
  const { owner } = await clinicWithForm(server);
  const { id } = await owner.post('/quick-replies', { title: 'Dose', text: '5 mg' });
  const outcomes = await Promise.allSettled(
    ['1 mg', '2 mg', '3 mg', '4 mg'].map(text =>
      owner.patch(`/quick-replies/${id}`, { text, seen: { text: '5 mg' } }),
    ),
  );
  const made = outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  expect(made).toHaveLength(1);
  expect(await owner.getAll('/quick-replies')).toEqual(made);
});

test('a scheduled notice that is sent now twice goes out once, and both tries succeed', async () => {
  const clinic = await clinicWithForm(server);
  const patient = await clinic.addLinkedPatient();
  const { id, sendAt } = await send(clinic.owner, {
    ...(await scheduled(clinic)),
    audience: only(patient),
  });
  const sendNow = member => member.patch(`/broadcasts/${id}`, { sendAt: null, seen: { sendAt } });

  expect(await sendNow(clinic.owner)).toMatchObject({ state: 'sent' });
  expect(await sendNow(clinic.owner)).toMatchObject({ state: 'sent', recipientCount: 1 });
  expect(await noticesOf(patient)).toHaveLength(1);
  expect(await refusalOf(sendNow(await clinic.addMember()))).toMatchObject({
    code: 'not_scheduled',
  });
});
