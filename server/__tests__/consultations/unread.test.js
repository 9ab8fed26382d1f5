import { codeOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();

async function threeUnread() {
  const clinic = await openThread(server);
  const { owner, thread, write } = clinic;
  await write('Second');
  const newest = await write('Third');
  return {
    ...clinic,
    newest,
    reply: seen => owner.post(`${thread}/replies`, { text: 'Please rest.', ...seen }),
    unread: async () => (await owner.get(thread)).unread[owner.user.id],
  };
}

test('a reply that is held, or sent anyway, leaves unread what its sender had not seen', async () => {
  const { reply, unread, newest } = await threeUnread();
  expect(await codeOf(reply({ lastSeenSeq: 1 }))).toBe('thread_changed');
  expect(await unread()).toEqual({ fromSeq: 1, count: 3 });
  await reply({ lastSeenSeq: 0, lastSeenMessageId: newest.id });
  expect(await unread()).toEqual({ fromSeq: 1, count: 3 });
  await reply({ lastSeenSeq: 1, lastSeenMessageId: newest.id });
  expect(await unread()).toEqual({ fromSeq: 2, count: 2 });
});

test.each([
  ['says nothing', () => ({})],
  ['has seen the newest seq', ({ seq }) => ({ lastSeenSeq: seq })],
  ['has seen the newest message', ({ id }) => ({ lastSeenMessageId: id })],
])('a reply that %s reads everything', async (_, seenOf) => {
  const { reply, unread, newest } = await threeUnread();
  await reply(seenOf(newest));
  expect(await unread()).toBeUndefined();
});

test('reading part of a thread keeps each later mention unread', async () => {
  const { owner, nurse, thread, unread } = await threeUnread();
  for (const text of ['@Dr Lin please look', 'For the record', '@Dr Lin and at this']) {
    await nurse.post(`${thread}/notes`, { text });
  }
  await owner.post(`${thread}/read`, { seq: 3 });
  expect(await unread()).toEqual({ fromSeq: 4, count: 2 });
  await owner.post(`${thread}/read`, { seq: 4 });
  expect(await unread()).toEqual({ fromSeq: 6, count: 1 });
});
