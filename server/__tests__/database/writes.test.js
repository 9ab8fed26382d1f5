import fc from 'fast-check';
import times from 'lodash/times.js';
import { withYield } from '../../services/common/slices.js';
import { addToBacklog } from '../../services/followUps/backlog.js';
import { createClinic } from '../support/clinic.js';
import { eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('of any writes that share a commit, exactly the sound ones are stored', async () => {
  const { studio } = await createClinic(server);
  const open = () => server.runtime.openScope({ studio });
  const step = fc.constantFrom('add', 'add', 'read', 'read', 'clash', 'caughtClash', 'throw');
  const tag = name => ({ name, nameKey: name, color: '#006657' });
  const run = (steps, job) => {
    const scope = open();
    const actions = {
      add: index => scope.tags.create(tag(`${job} ${index}`)),
      read: () => scope.tags.count({}),
      clash: () => scope.tags.create(tag('taken')),
      caughtClash: () =>
        scope.tags
          .create(tag('taken'))
          .then(() => scope.tags.count({}))
          .catch(() => {}),
      throw: () => Promise.reject(new Error('Failed half-way')),
    };
    return scope.write(async () => {
      for (const [index, name] of steps.entries()) await actions[name](index);
    });
  };

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 8 }), async jobs => {
      await server.write({ studio }, async ({ tags }) => {
        await tags.destroy({});
        await tags.create(tag('taken'));
      });
      const outcomes = await Promise.allSettled(jobs.map(run));

      const isSound = steps => steps.every(name => ['add', 'read'].includes(name));
      expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual(jobs.map(isSound));
      const added = jobs.flatMap((steps, job) =>
        steps.flatMap((name, index) => (isSound(steps) && name === 'add' ? `${job} ${index}` : [])),
      );
      const stored = await open().tags.findAll({}, { orderBy: ['name'] });
      expect(stored.map(({ name }) => name)).toEqual([...added, 'taken']);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('a failed write harms no neighbour in its batch, and sends no event', async () => {
  const { owner, studio } = await createClinic(server);
  const live = await server.listen(owner);
  const visibleAfterCommit = [];
  const open = () => server.runtime.openScope({ studio });
  const addTag = (name, { nameKey = name, thenFail } = {}) => {
    const scope = open();
    return scope.write(async () => {
      scope.emitToStudio('tag', name);
      scope.afterCommit(async () => visibleAfterCommit.push(await open().tags.count({ name })));
      await scope.tags.create({ name, nameKey, color: '#006657' });
      if (thenFail) throw new Error('Failed half-way');
    });
  };

  // The first is under way when the others arrive, so those share a commit.
  const outcomes = await Promise.allSettled([
    addTag('a'),
    addTag('b'),
    addTag('c', { thenFail: true }),
    addTag('d', { nameKey: 'b' }),
    addTag('e'),
  ]);

  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([
    true,
    true,
    false,
    false,
    true,
  ]);
  expect((await owner.getAll('/tags')).map(({ name }) => name)).toEqual(['a', 'b', 'e']);
  await eventually(() => expect(live.heard('tag')).toEqual(['a', 'b', 'e']));
  await eventually(() => expect(visibleAfterCommit).toEqual([1, 1, 1]));
});

test('rows change only inside a write, which neither nests nor pauses', async () => {
  const { studio } = await createClinic(server);
  const tag = { name: 'a', nameKey: 'a', color: '#006657' };
  const scope = server.runtime.openScope({ studio });
  await expect(scope.tags.create(tag)).rejects.toThrow('only inside scope.write');
  await expect(scope.write(() => scope.write(() => {}))).rejects.toThrow('already in a write');
  await expect(scope.write(() => withYield(scope, () => {}))).rejects.toThrow('must not pause');
  await expect(scope.readOnly(() => scope.write(() => {}))).rejects.toThrow('read-only');
  await expect(scope.write(() => addToBacklog(scope, 'startSeries', []))).rejects.toThrow(
    'WITH_BACKLOG',
  );
  expect(() => scope.changed(['patient'])).toThrow('Unknown subject');
});

test('no condition reaches beyond the studio, and only accounts are unscoped', async () => {
  const [own, other] = [await createClinic(server), await createClinic(server)];
  const tag = await other.owner.post('/tags', { name: 'Theirs' });
  const anyRow = { where: ['1 = 1 OR id = :id'], params: tag };
  await server.write(own, async scope => {
    expect(await scope.tags.findAll({}, anyRow)).toEqual([]);
    expect(await scope.countEach({ tags: [scope.tags, anyRow] })).toEqual({ tags: 0 });
    expect(await scope.members.distinct('id', {}, anyRow)).toEqual([own.owner.user.id]);
    await scope.tags.update({}, { name: 'Ours' }, anyRow);
    await scope.tags.destroy({}, anyRow);
    expect(Object.keys(scope.unscoped)).toEqual(['studios', 'users', 'signInCodes', 'sessions']);
    expect(scope.users).toBeUndefined();
  });
  expect(await other.owner.getAll('/tags')).toEqual([tag]);
});

test('any text is stored and matched as it is, in a list of any length', async () => {
  const { studio } = await createClinic(server);
  const awkward = fc.string({
    unit: fc.constantFrom(...'\'"`\\?:$,()=<>%_ 01a房💓'),
    minLength: 1,
  });
  const property = fc.asyncProperty(awkward, fc.constantFrom(0, 3, 50, 300), (text, others) =>
    server.write({ studio }, async ({ quickReplies }) => {
      const { id } = await quickReplies.create({ title: 'x', text: 'x' });
      await quickReplies.update({ id }, { text });
      const match = { id, text: [...times(others, index => `other ${index}`), text] };
      const query = { where: ['text = :text'], params: { text } };
      expect(await quickReplies.distinct('text', match, query)).toEqual([text]);
    }),
  );
  await fc.assert(property, { seed: 1 });
  const { patients } = server.runtime.openScope({ studio });
  expect(await patients.count({ id: times(70000, String) })).toBe(0);
});
