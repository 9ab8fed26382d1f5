// What is done to a tag or diagnosis adds to its patients' histories, and never rewrites them.
import fc from 'fast-check';
import { erase } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const namesIn = ({ content: { diagnosisIds, tagIds }, groupNames }) =>
  [...diagnosisIds, ...tagIds].map(id => groupNames[id].en).sort();

/** Oldest first, and read in small pages. */
async function historyOf(member, { id }) {
  const versions = [];
  let cursor;
  do {
    const page = await member.get(
      `/patients/${id}/versions?limit=2${cursor ? `&cursor=${cursor}` : ''}`,
    );
    versions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return versions.reverse();
}

test('versions keep the names as they were, and say who renamed or deleted what', async () => {
  const clinic = await createClinic(server);
  const { owner, addPatient } = clinic;
  const nurse = await clinic.addMember();
  const diagnosis = await owner.post('/diagnoses', { label: 'Hypertension' });
  const tag = await owner.post('/tags', { name: 'Frail' });
  const patient = await addPatient({ diagnosisIds: [diagnosis.id], tagIds: [tag.id] });
  const other = await addPatient();

  await nurse.patch(`/tags/${tag.id}`, { name: 'Frail', color: tag.color });
  await nurse.patch(`/diagnoses/${diagnosis.id}`, { label: 'Hypotension' });
  await nurse.delete(`/tags/${tag.id}`);

  const versions = await historyOf(owner, patient);
  expect(versions.map(namesIn)).toEqual([
    ['Frail', 'Hypertension'],
    ['Frail', 'Hypotension'],
    ['Hypotension'],
  ]);
  expect(versions).toMatchObject([
    { number: 1, kind: 'created' },
    {
      kind: 'renamed',
      byName: 'Nurse Wu',
      changes: {
        type: 'diagnosis',
        oldName: { en: 'Hypertension', zh: expect.stringContaining('高血压') },
        newName: { en: 'Hypotension' },
      },
    },
    {
      kind: 'deleted',
      byName: 'Nurse Wu',
      changes: { type: 'tag', oldName: { en: 'Frail' }, newName: null },
    },
  ]);
  expect(await historyOf(owner, other)).toHaveLength(1);

  await erase(owner, patient);
  expect(await server.tablesFor(clinic).groupChangeMembers.count({})).toBe(0);
});

test('any mix of edits, renamings, merges and deletions only adds to a history', async () => {
  const { owner, addPatient } = await createClinic(server);
  let serial = 0;
  const newName = () => `Name ${(serial += 1)}`;
  async function newGroup(path) {
    const name = newName();
    const [list, key] = path === 'tags' ? ['TagIds', 'name'] : ['DiagnosisIds', 'label'];
    return { path, list, key, name, id: (await owner.post(`/${path}`, { [key]: name })).id };
  }

  async function play(steps) {
    const groups = [];
    for (const path of ['diagnoses', 'diagnoses', 'diagnoses', 'tags']) {
      groups.push(await newGroup(path));
    }
    const has = new Set([groups[0], groups[1], groups[3]]);
    const patient = await addPatient({
      diagnosisIds: [groups[0].id, groups[1].id],
      tagIds: [groups[3].id],
    });
    let history = await historyOf(owner, patient);

    for (const [action, index, intoIndex] of steps) {
      const [group, into] = [groups[index], groups[intoIndex]];
      const url = `/${group.path}/${group.id}`;
      const had = has.has(group);
      if (action === 'merged' && (group === into || group.path === 'tags')) continue;
      if (action === 'edited') {
        const field = `${had ? 'remove' : 'add'}${group.list}`;
        await owner.patch(`/patients/${patient.id}`, { [field]: [group.id] });
        has[had ? 'delete' : 'add'](group);
      } else if (action === 'renamed') {
        group.name = newName();
        await owner.patch(url, { [group.key]: group.name });
      } else {
        if (action === 'deleted') await owner.delete(url);
        else await owner.post(`${url}/merge`, { intoId: into.id });
        if (has.delete(group) && action === 'merged') has.add(into);
        groups[index] = await newGroup(group.path);
      }

      const now = await historyOf(owner, patient);
      const shown = version => [version.number, version.kind, version.changes, namesIn(version)];
      expect(now.slice(0, history.length).map(shown)).toEqual(history.map(shown));
      const added = now.slice(history.length);
      expect(added.map(({ kind }) => kind)).toEqual(had || action === 'edited' ? [action] : []);
      expect(namesIn(now.at(-1))).toEqual([...has].map(({ name }) => name).sort());
      if (action === 'edited') expect(added[0].groupNames[group.id].en).toBe(group.name);
      history = now;
    }
  }
  const step = fc.tuple(
    fc.constantFrom('edited', 'renamed', 'merged', 'deleted'),
    fc.nat(3),
    fc.nat(2),
  );
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), play), {
    seed: 15,
    numRuns: 20,
  });
});
