// Random actions through the real server. After each, everything stored equals a recomputation.
import fc from 'fast-check';
import filter from 'lodash/filter.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import { addDays } from '../../../rules/calendar.js';
import { archive, erase, unlink } from '../support/broadcasts.js';
import { expectDerivedDataRight } from '../support/derivedData.js';
import { eventually } from '../support/expectations.js';
import { clinicWithForm, namesIn, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const EVERYONE = { type: 'all', ids: [] };
const NAMES = ['Ai', 'Bo', '曾国平', '丁一'];

beforeEach(() => server.setTime('2030-03-05T02:00:00Z'));

/** Each action takes `any(table, match)`, which picks a stored row, and a number `n`. */
async function actionsOf({ owner, template, addLinkedPatient, send, today }) {
  const { id: planId } = await owner.post('/plans/starter', { language: 'en' });
  const apps = {};
  const appOf = ({ id, patientId = id }) => apps[patientId] ?? server.client();
  const edit = ({ id }, changes) => owner.patch(`/patients/${id}`, changes);
  const tagged = ({ id }) => ({ type: 'tag', ids: [id] });
  const openForm = (any, n) => any('assignments', { state: n % 2 ? 'pending' : 'overdue' });
  const manage = action => (any, n) =>
    owner.post(`/assignments/${action}`, {
      ids: [openForm(any, n).id],
      dueDate: addDays(today(), n % 20),
    });
  const decide = (action, body) => any =>
    owner.post(`/assignments/${any('assignments', { state: 'submitted' }).id}/${action}`, body);
  const toldPath = any => {
    const { broadcastId, patientId } = any('receipts');
    return `/broadcasts/${broadcastId}/recipients/${patientId}/told`;
  };

  return {
    async add(any, n) {
      const { id, app } = await addLinkedPatient({ name: NAMES[n % 4] });
      apps[id] = app;
    },
    rename: (any, n) =>
      edit(any('patients'), { name: NAMES[n % 4], phone: `138000012${10 + (n % 9)}` }),
    regroup: (any, n) => edit(any('patients'), { tagIds: n % 3 ? [any('tags').id] : [] }),
    archive: any => archive(owner, any('patients', { status: 'active' })),
    restore: any => edit(any('patients', { status: 'archived' }), { status: 'active' }),
    unlink: any => unlink(owner, any('patients')),
    erase: any => erase(owner, any('patients')),
    addTag: (any, n) => owner.post('/tags', { name: `Tag ${n}` }),
    deleteTag: any => owner.delete(`/tags/${any('tags').id}`),
    send: (any, n) =>
      send(only(any('patients')), { recurrenceDays: [null, 1, 7][n % 3], includeRunning: true }),
    sendToAll: () => send(EVERYONE, { recurrenceDays: 7 }),
    follow: any => send(tagged(any('tags')), { follows: true }),
    stopForAll: () => owner.post(`/templates/${template.id}/stop`),
    startPlan: () => owner.post('/plans/start', { planId, audience: EVERYONE }),
    giveDate: any =>
      owner.post(`/awaited-dates/${any('awaitedDates').id}`, { startDate: addDays(today(), -25) }),
    stopPlan: () => owner.post(`/plans/${planId}/stop`),
    answer(any, n) {
      const form = any('assignments', { state: n % 2 ? 'pending' : 'overdue', planId: null });
      return appOf(form).post(`/companion/assignments/${form.id}/submit`, {
        answers: { spo2: 88 + (n % 10) },
      });
    },
    skip: manage('skip'),
    stop: manage('stop'),
    reschedule: manage('reschedule'),
    correct: decide('correct', { answers: { spo2: 99 }, reason: 'Typo' }),
    void: decide('void', { reason: 'Wrong patient', asksAgain: true }),
    broadcast: (any, n) => owner.post('/broadcasts', { audience: EVERYONE, text: `Notice ${n}` }),
    receipt(any, n) {
      const receipt = any('receipts', { status: 'sent' });
      const status = n % 2 ? 'read' : 'delivered';
      return appOf(receipt).post(`/companion/broadcasts/${receipt.broadcastId}/receipt`, {
        status,
      });
    },
    told: any => owner.post(toldPath(any)),
    notTold: any => owner.delete(toldPath(any)),
    write: (any, n) =>
      appOf(any('patients')).post('/companion/messages', { text: n % 2 ? 'Hello' : 'I fainted' }),
    resolve: any => owner.post(`/concerns/${any('concerns', { isOpen: true }).id}/resolve`),
    reply: any =>
      owner.post(`/consultations/${any('consultations').id}/replies`, { text: 'Hello' }),
    close: any => owner.post(`/consultations/${any('consultations').id}/close`),
    async wait(any, n) {
      server.passTime({ days: 1 + (n % 9) });
      await server.runJobs();
    },
  };
}

class NothingToPick extends Error {}

test('no run of actions leaves derived data that differs from a recomputation', async () => {
  const clinic = await clinicWithForm(server);
  const actions = await actionsOf(clinic);
  const tables = server.tablesFor(clinic);
  const names = [...Object.keys(actions), 'add', 'add', 'addTag', 'answer', 'answer', 'wait'];
  const turn = fc.record({ name: fc.constantFrom(...names), n: fc.nat(999) });
  const done = new Set();
  let rows = await expectDerivedDataRight(tables);

  const turns = fc.sample(turn, { seed: 48, numRuns: 2000, unbiased: true });
  for (const [index, { name, n }] of turns.entries()) {
    // It goes on until every action has succeeded at least once.
    if (index >= 400 && done.size === Object.keys(actions).length) break;
    const any = (table, match = {}) => {
      // Ids are random, so their order would make each run different.
      const matching = sortBy(filter(rows[table], match), [
        'createdAt',
        'name',
        'dueDate',
        'place',
      ]);
      if (matching.length === 0) throw new NothingToPick();
      return matching[n % matching.length];
    };
    try {
      await actions[name](any, n);
      done.add(name);
    } catch (error) {
      if (!(error instanceof NothingToPick || error.response?.status < 500)) throw error;
    }
    rows = await expectDerivedDataRight(tables);
  }
  expect([...done].sort()).toEqual(Object.keys(actions).sort());
});

test('a new kind of change to an assignment needs no call to keep the worklist right', async () => {
  const { owner, studio, addPatient, send, worklist } = await clinicWithForm(server);
  const patient = await addPatient();
  await send(only(patient));
  const live = await server.listen(owner);
  const listsAfter = async change => {
    await server.write({ studio }, ({ assignments }) => change(assignments));
    return map(await worklist(), (rows, list) => namesIn(rows).length > 0 && list).filter(Boolean);
  };

  expect(await listsAfter(table => table.update({}, { dueDate: '2031-01-01' }))).toEqual([]);
  expect(await listsAfter(table => table.update({}, { state: 'overdue', isChased: true }))).toEqual(
    ['overdue'],
  );
  expect(await listsAfter(table => table.destroy({}))).toEqual(['unscheduled']);
  const reload = { subjects: ['assignments'], patientId: patient.id };
  await eventually(() => expect(live.heard('data:changed')).toEqual([reload, reload, reload]));
});
