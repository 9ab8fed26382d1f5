// What migrations move out of the tables of 0.1.0 arrives, as the API shows it.
import { createHash, randomUUID } from 'node:crypto';
import { tagSchema } from '../../../rules/schemas/tags.js';
import { loadSecret } from '../../config/secret.js';
import { keyedHash } from '../../services/accounts/secrets.js';
import { expectDerivedDataRight } from '../support/derivedData.js';
import { codeOf } from '../support/expectations.js';
import { firstReleaseForThisFile } from './support/firstRelease.js';

const upgradeAfter = firstReleaseForThisFile();

test('unread messages and the worklist are as they were', async () => {
  const { server, owner, studio } = await upgradeAfter(async ({ execute }) => {
    // Two missed forms of one series, in place of the pending one.
    await execute(
      "UPDATE assignments SET state = 'overdue', isChased = 1, wasMissed = 1, needsReview = 0",
    );
  });
  const { members } = await owner.get('/studio');
  const [{ id }] = await owner.getAll('/consultations');
  expect((await owner.get(`/consultations/${id}`)).unread).toEqual({
    [members[1].id]: { fromSeq: 1, count: 2 },
  });
  expect(await owner.getAll('/worklist?list=overdue')).toMatchObject([
    { title: 'Home check', since: '2199-01-01', missedCount: 2 },
  ]);
  expect(await owner.getAll('/worklist?list=needsDate')).toMatchObject([
    { title: 'After ablation' },
  ]);
  await expectDerivedDataRight(server.tablesFor({ studio }));
});

test('a repeated create is still recognised, and a deleted patient stays deleted', async () => {
  const [requestId, deletedId] = [randomUUID(), randomUUID()];
  const body = { id: requestId, name: 'Repeated' };
  let tag;
  const { server, owner, studio } = await upgradeAfter(async ({ execute }, { dataDir }) => {
    [tag] = await execute('SELECT id, studioId FROM tags');
    const [{ ownerId }] = await execute('SELECT ownerId FROM studios');
    const request = JSON.stringify([ownerId, ['/tags', tagSchema.parse(body)]]);
    const scope = { runtime: { secret: loadSecret(dataDir) } };
    await execute('INSERT INTO requests VALUES (?, ?, ?, ?), (?, ?, ?, NULL)', [
      ...[requestId, tag.studioId, createHash('sha256').update(request).digest('base64url')],
      JSON.stringify({ id: tag.id }),
      ...[
        keyedHash(scope, 'deleted', `${tag.studioId} ${deletedId}`).slice(0, 36),
        tag.studioId,
        '',
      ],
    ]);
  });
  expect((await owner.post('/tags', body)).id).toBe(tag.id);
  const patient = {
    id: deletedId,
    name: 'Li',
    sex: 'F',
    birthDate: '1950-03-05',
    phone: '13800001234',
  };
  expect(await codeOf(owner.post('/patients', patient))).toBe('not_found');
  await expectDerivedDataRight(server.tablesFor({ studio }));
});
