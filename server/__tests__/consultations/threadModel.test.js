// Random actions through the real server, held to a model written from the specification.
import fc from 'fast-check';
import { eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();

const STAFF_ACTIONS = ['reply', 'note', 'read', 'claim', 'handOver', 'mark', 'withdraw', 'close'];
const steps = fc.array(
  fc.record({
    action: fc.constantFrom('write', 'write', 'write', 'patientReads', ...STAFF_ACTIONS),
    who: fc.constantFrom(0, 1),
  }),
  { minLength: 8, maxLength: 16 },
);

test('state, unread and waiting time follow the specification', async () => {
  const { owner, nurse, patient, write, first, thread } = await openThread(server);
  const members = [owner, nurse];
  const model = { state: 'open', waitingSince: first.sentAt, claimedBy: null };
  const unread = [1, 1];
  const lastReplies = [];
  // The messages since the last close that have not been withdrawn.
  let episode = [first];
  const live = await server.listen(owner);

  async function perform({ action, who }) {
    const post = (path, body) => members[who].post(`${thread}/${path}`, body);
    const takeOverFrom = model.claimedBy;
    const actions = {
      async write() {
        episode.push(await write('Hello'));
        const { sentAt } = episode.at(-1);
        Object.assign(model, { state: 'open', waitingSince: model.waitingSince ?? sentAt });
        members.forEach((_, index) => (unread[index] += 1));
      },
      patientReads: () => patient.app.post('/companion/messages/read', { seq: 1e6 }),
      async reply() {
        lastReplies[who] = await post('replies', { text: 'Hello' });
        episode.push(lastReplies[who]);
        Object.assign(model, { state: 'answered', waitingSince: null });
        unread[who] = 0;
      },
      note: () => post('notes', { text: 'Hello' }),
      async read() {
        await post('read', { seq: (await owner.get(thread)).lastSeq });
        unread[who] = 0;
      },
      async claim() {
        await post('claim', { takeOverFrom });
        model.claimedBy = members[who].user.id;
      },
      async handOver() {
        model.claimedBy = members[1 - who].user.id;
        await post('handover', { toUserId: model.claimedBy, takeOverFrom });
        unread[1 - who] += 1;
      },
      mark: () => members[who].patch(thread, { isUrgent: who === 0, needsDoctor: who === 1 }),
      async withdraw() {
        if (!lastReplies[who]) return;
        await members[who].post(`/messages/${lastReplies[who].id}/withdraw`);
        episode = episode.filter(message => message !== lastReplies[who]);
        const unanswered = episode[episode.findLastIndex(one => one.senderKind === 'staff') + 1];
        model.waitingSince = unanswered?.sentAt ?? null;
        model.state = unanswered ? 'open' : episode.length > 0 ? 'answered' : 'closed';
      },
      async close() {
        await post('close');
        episode = [];
        Object.assign(model, { state: 'closed', waitingSince: null, claimedBy: null });
      },
    };
    await actions[action]();
  }

  const property = fc.asyncProperty(steps, async list => {
    for (const step of list) {
      server.passTime({ minutes: 0.01 });
      await perform(step);
      const [row] = (await members[step.who].get('/consultations')).items;
      expect(row).toMatchObject({ ...model, unreadCount: unread[step.who] });
      expect(members.map(({ user }) => row.unreadFor.includes(user.id))).toEqual(
        unread.map(Boolean),
      );
    }
    const counts = await Promise.all(members.map(member => member.get('/consultations/counts')));
    expect(counts.map(count => count.unread)).toEqual(unread.map(Math.sign));
    // What was announced is what was stored.
    const stored = await owner.get(thread);
    const sorted = shown => ({ ...shown, unreadFor: shown.unreadFor.toSorted() });
    await eventually(() =>
      expect(sorted(live.heard('consultation:update').at(-1))).toEqual(sorted(stored)),
    );
  });
  await fc.assert(property, { seed: 48, numRuns: 15, endOnFailure: true });
});
