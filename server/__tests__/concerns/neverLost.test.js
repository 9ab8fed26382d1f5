// Random actions through the real server, beside a model in which only a resolution, a correction or
// a retraction ends a concern.
import fc from 'fast-check';
import map from 'lodash/map.js';
import { bp, clinicWithPatient } from '../support/concerns.js';
import { expectDerivedDataRight } from '../support/derivedData.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const RAISING = ['alarm', 'urgentReading', 'flaggedReading', 'answer'];
const OTHERS =
  `write reply reply replyAndResolve withdraw withdraw close close read claim handOver take
  correct correctToNormal void resolve archive restore replaceNurse wait`.split(/\s+/);

const turns = fc.sample(
  fc.record({
    action: fc.oneof(
      { arbitrary: fc.constantFrom(...RAISING, ...OTHERS), weight: 30 },
      fc.constant('restart'),
    ),
    who: fc.nat(2),
    n: fc.nat(99),
  }),
  { seed: 14, numRuns: 300, unbiased: true },
);

test('no run of actions takes an unresolved concern off the lists', async () => {
  const clinic = await clinicWithPatient(server);
  const { owner, addActivePatient, addMember } = clinic;
  let { nurse } = clinic;
  const template = await clinic.starter('inr');
  const patients = [clinic.patient, await addActivePatient(), await addActivePatient()];
  for (const patient of patients) {
    const { threadId } = await patient.write('Hello');
    Object.assign(patient, { thread: `/consultations/${threadId}`, replies: [], isActive: true });
  }
  // By the id of its source: {patient, level, isOpen, isForm}.
  const model = new Map();
  const raise = ({ id }, patient, level, isForm) =>
    model.set(id, { id, patient, level, isOpen: true, isForm });
  const openOf = patient =>
    [...model.values()].filter(one => one.isOpen && one.patient === patient);

  async function perform({ action, who, n }) {
    const patient = patients[who];
    const post = (path, body) => nurse.post(`${patient.thread}/${path}`, body);
    const pick = list => list[n % list.length];
    const [some, form] = [pick(openOf(patient)), pick(openOf(patient).filter(one => one.isForm))];
    const idOf = async ({ id }) => (await patient.concerns()).find(one => one.sourceId === id).id;
    const amend = (kind, body) =>
      owner.post(`/assignments/${form.id}/${kind}`, { reason: 'Typo', ...body });
    const takeOverFrom = async () => (await owner.get(patient.thread)).claimedBy;
    async function setStatus(status) {
      await owner.patch(`/patients/${patient.id}`, { status });
      patient.isActive = status === 'active';
    }

    const actions = {
      alarm: async () => raise(await patient.write('I passed out'), patient, 'urgent'),
      urgentReading: async () => raise(await patient.upload(bp(220, 130)), patient, 'urgent'),
      flaggedReading: async () => raise(await patient.upload(bp(150, 95)), patient, 'review'),
      async answer() {
        if (!patient.isActive) return;
        raise(
          await patient.answer(template, { inr: 4.2, bleeding: false }),
          patient,
          'urgent',
          true,
        );
      },
      write: () => patient.write('Thank you'),
      reply: async () =>
        patient.replies.push(await owner.post(`${patient.thread}/replies`, { text: 'Rest.' })),
      async replyAndResolve() {
        if (!some) return;
        const reply = await owner.post(`${patient.thread}/replies`, {
          text: 'Rest.',
          resolves: [await idOf(some)],
        });
        patient.replies.push({ ...reply, resolved: some });
        some.isOpen = false;
      },
      async withdraw() {
        const reply = patient.replies.pop();
        if (reply) await owner.post(`/messages/${reply.id}/withdraw`);
        if (reply?.resolved) reply.resolved.isOpen = true;
      },
      close: () => post('close'),
      read: () => post('read', { seq: 1e6 }),
      claim: async () => post('claim', { takeOverFrom: await takeOverFrom() }),
      handOver: async () =>
        post('handover', { toUserId: owner.user.id, takeOverFrom: await takeOverFrom() }),
      take: async () => some && nurse.post('/concerns/take', { ids: [await idOf(some)] }),
      async correct() {
        if (!form) return;
        const { inr } = (await owner.get(`/assignments/${form.id}`)).answers;
        await amend('correct', { answers: { inr: inr === 3.5 ? 4.2 : 3.5, bleeding: false } });
        form.level = inr === 3.5 ? 'urgent' : 'review';
      },
      async correctToNormal() {
        if (!form) return;
        await amend('correct', { answers: { inr: 2.5, bleeding: false } });
        form.isOpen = false;
      },
      async void() {
        if (!form) return;
        await amend('void');
        form.isOpen = false;
      },
      async resolve() {
        if (!some) return;
        await nurse.post(`/concerns/${await idOf(some)}/resolve`);
        some.isOpen = false;
      },
      archive: () => setStatus('archived'),
      restore: () => setStatus('active'),
      async replaceNurse() {
        await owner.delete(`/studio/members/${nurse.user.id}`);
        nurse = await addMember();
      },
      wait: () => server.runJobs(server.passTime({ days: 1 })),
      restart: () => server.pause().then(server.resume),
    };
    await actions[action]();
  }

  for (const turn of turns) {
    await perform(turn);
    const [concerns, review, inbox] = await Promise.all(
      ['/concerns', '/worklist?list=review', '/consultations?state=open&withNeedsDoctor=true'].map(
        path => owner.getAll(path),
      ),
    );
    const expected = patients.flatMap(openOf);
    const described = (list, idField) => list.map(one => `${one[idField]} ${one.level}`).sort();
    expect(described(concerns, 'sourceId')).toEqual(described(expected, 'id'));
    const reviewed = review.flatMap(row => row.concerns.flatMap(({ ids }) => ids));
    expect(reviewed.sort()).toEqual(map(concerns, 'id').sort());

    const urgent = concerns.filter(({ level }) => level === 'urgent');
    const urgentIds = new Set(map(urgent, 'patientId'));
    expect(new Set(map(inbox.slice(0, urgentIds.size), 'patientId'))).toEqual(urgentIds);
    // Each is either with a present member or escalating.
    const isAttended = one =>
      one.escalatingSince || [owner.user.id, nurse.user.id].includes(one.takenBy);
    expect(urgent.filter(one => !isAttended(one))).toEqual([]);
  }
  await expectDerivedDataRight(server.tablesFor({ studio: clinic.studio }));
  expect(new Set(map(turns, 'action'))).toEqual(new Set([...RAISING, ...OTHERS, 'restart']));
});
