// For any audience and any run of receipts and calls, every view of a broadcast tells one story.
import fc from 'fast-check';
import { listSizes, RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { archive, noticesOf, report, send } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { codeOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const SEED = 48;
const PATIENTS = 12;

const sortedIds = (list, field = 'id') => list.map(item => item[field]).sort();
const shares = (some, others) => some.some(id => others.includes(id));

async function mixedClinic() {
  const clinic = await createClinic(server);
  const create = async (path, field, values) =>
    sortedIds(await Promise.all(values.map(value => clinic.owner.post(path, { [field]: value }))));
  const tags = await create('/tags', 'name', ['A', 'B', 'C']);
  const diagnoses = await create('/diagnoses', 'label', ['AF', 'HF', 'CKD']);
  const groups = fc.record({ tagIds: fc.subarray(tags), diagnosisIds: fc.subarray(diagnoses) });
  const patients = [];
  for (const [index, fields] of fc.sample(groups, { seed: SEED, numRuns: PATIENTS }).entries()) {
    const add = index % 4 === 0 ? clinic.addPatient : clinic.addLinkedPatient;
    const patient = { ...(await add({ ...fields })), isArchived: index % 5 === 0 };
    if (patient.isArchived) await archive(clinic.owner, patient);
    patients.push(patient);
  }
  return { owner: clinic.owner, tags, diagnoses, patients };
}

function anyAudience({ tags, diagnoses, patients }) {
  const patientIds = patients.map(({ id }) => id);
  const exclude = fc.record({
    tagIds: fc.subarray(tags, { maxLength: 1 }),
    patientIds: fc.subarray(patientIds, { maxLength: 3 }),
  });
  const of = (type, ids) => fc.record({ type: fc.constant(type), ids, exclude });
  const some = ids => fc.subarray(ids, { minLength: 1 });
  return fc.oneof(
    of('all', fc.constant([])),
    of('tag', some(tags)),
    of('diagnosis', some(diagnoses)),
    of('list', some(patientIds)),
  );
}

function expectedGroups(patients, { type, ids, exclude }) {
  const picked = patients.filter(({ id, tagIds, diagnosisIds }) => {
    const isIn = type === 'all' || shares(ids, [id, ...tagIds, ...diagnosisIds]);
    return isIn && !shares([id, ...tagIds], [...exclude.tagIds, ...exclude.patientIds]);
  });
  return {
    reachable: picked.filter(({ app, isArchived }) => app && !isArchived),
    unlinked: picked.filter(({ app, isArchived }) => !app && !isArchived),
    archived: picked.filter(({ isArchived }) => isArchived),
  };
}

test('preview, names, recipients and counts always agree', async () => {
  const clinic = await mixedClinic();
  const { owner, patients } = clinic;
  const steps = fc.array(
    fc.tuple(fc.nat(), fc.constantFrom('delivered', 'read', 'confirmed', 'told')),
  );

  async function agree(audience, events) {
    server.passTime({ hours: 3 });
    const groups = expectedGroups(patients, audience);
    const { reachable, unlinked, archived } = groups;
    expect(await owner.post('/broadcasts/preview', { audience })).toMatchObject({
      recipientCount: reachable.length,
      excluded: { unlinked: unlinked.length, archived: archived.length },
    });
    for (const [group, members] of Object.entries(groups)) {
      const { items } = await owner.post('/audiences/patients', { audience, group });
      expect(sortedIds(items)).toEqual(sortedIds(members));
    }
    if (reachable.length === 0) {
      expect(await codeOf(send(owner, { audience }))).toBe('empty_audience');
      return;
    }

    const broadcast = await send(owner, { audience });
    const path = `/broadcasts/${broadcast.id}`;
    const happened = events.map(([pick, step]) => [reachable[pick % reachable.length], step]);
    await Promise.all(
      happened.map(([patient, step]) =>
        step === 'told'
          ? owner.post(`${path}/recipients/${patient.id}/told`)
          : report(patient, broadcast, step),
      ),
    );
    const did = step => patient => happened.some(([who, what]) => who === patient && what === step);
    const statusOf = patient => RECEIPT_STATUSES.findLast(step => did(step)(patient)) ?? 'sent';
    const at = status => reachable.filter(patient => statusOf(patient) === status);
    const lists = {
      ...Object.fromEntries(RECEIPT_STATUSES.map(status => [status, at(status)])),
      told: reachable.filter(did('told')),
      notReached: [...unlinked, ...at('sent'), ...at('delivered')].filter(p => !did('told')(p)),
    };
    const counts = await owner.get(path);
    expect(counts.recipientCount).toBe(reachable.length);
    for (const [name, members] of Object.entries(lists)) {
      const listed = await owner.getAll(`${path}/recipients?status=${name}`);
      expect(sortedIds(listed, 'patientId')).toEqual(sortedIds(members));
      expect(listSizes(counts)[name]).toBe(members.length);
    }
    for (const patient of patients.filter(({ app }) => app)) {
      const copies = (await noticesOf(patient)).filter(({ id }) => id === broadcast.id);
      expect(copies).toHaveLength(Number(reachable.includes(patient)));
    }
  }

  await fc.assert(fc.asyncProperty(anyAudience(clinic), steps, agree), { seed: SEED, numRuns: 25 });
});
