// After any run of changes, the stored counts, the groups' order and the versions of the phones'
// list agree with the patients' files.
import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import { archive, erase, unlink } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const NAMES = ['Ai', 'Bo', 'Cai', '丁一', 'Eve'];
const ACTS = 'add add import regroup rename archive restore link link unlink erase'.split(' ');

test('stored figures never differ from the files', async () => {
  const { owner, addPatient } = await createClinic(server);
  const create = async (path, bodies) =>
    map(await Promise.all(bodies.map(body => owner.post(path, body))), 'id');
  const tags = await create('/tags', [{ name: 'A' }, { name: 'B' }]);
  const diagnoses = await create('/diagnoses', [{ label: 'Gout' }, { label: 'Asthma' }]);
  const groups = [
    ...tags.map(id => ({ id, type: 'tag', path: '/tags', field: 'tagIds' })),
    ...diagnoses.map(id => ({ id, type: 'diagnosis', path: '/diagnoses', field: 'diagnosisIds' })),
  ];

  const edit = ({ id }, changes) => owner.patch(`/patients/${id}`, changes);
  const perform = {
    add: (_, { name, membership }) => addPatient({ name, ...membership }),
    import(_, { name, place }) {
      const csv = `Name,Sex,Birth date,Phone,Tags,Diagnoses\n${name},F,${1900 + place}-01-02,13800000001,A,Gout\n`;
      return owner.upload('/patients/import', Buffer.from(csv), 'list.csv');
    },
    regroup: (patient, { membership }) => edit(patient, { ...membership }),
    rename: (patient, { name }) => edit(patient, { name }),
    archive: patient => archive(owner, patient),
    restore: patient => edit(patient, { status: 'active' }),
    link: patient =>
      patient.linkedPatientUserId ?? server.client().post('/companion/link', patient),
    unlink: patient => unlink(owner, patient),
    erase: patient => erase(owner, patient),
  };

  async function expectPreview(audience, members) {
    const active = members.filter(({ status }) => status === 'active');
    const linked = active.filter(({ linkedPatientUserId }) => linkedPatientUserId);
    const { recipientCount, excluded, sample } = await owner.post('/broadcasts/preview', {
      audience,
    });
    expect([recipientCount, excluded, sample?.name]).toEqual([
      linked.length,
      { unlinked: active.length - linked.length, archived: members.length - active.length },
      linked[0]?.name,
    ]);
  }

  const list = async (filter = '') => [
    ...(await owner.getAll(`/patients?status=active${filter}`)),
    ...(await owner.getAll(`/patients?status=archived${filter}`)),
  ];
  const readCopy = async () => ({
    ...(await owner.get('/patient-copy')),
    parts: groupBy(await owner.getAll('/patient-copy/rows?from=00&to=ff'), ({ id }) =>
      id.slice(0, 2),
    ),
  });

  const turn = fc.record({
    act: fc.constantFrom(...ACTS),
    place: fc.nat(99),
    name: fc.constantFrom(...NAMES),
    membership: fc.record(
      { tagIds: fc.subarray(tags), diagnosisIds: fc.subarray(diagnoses) },
      { requiredKeys: ['tagIds'] },
    ),
  });
  let patients = [];
  let copy = await readCopy();
  for (const values of fc.sample(turn, { seed: 48, numRuns: 60, unbiased: true })) {
    const patient = patients[values.place % patients.length];
    await perform[patient ? values.act : 'add'](patient, values);

    patients = await list();
    const archived = patients.filter(({ status }) => status === 'archived').length;
    expect(await owner.get('/patients/counts')).toEqual({
      active: patients.length - archived,
      archived,
    });
    await expectPreview({ type: 'all' }, patients);
    for (const { id, type, path, field } of groups) {
      const members = patients.filter(one => one[field].includes(id));
      expect(await list(`&${type}=${id}`)).toEqual(members);
      expect((await owner.get(`${path}/${id}`)).patientCount).toBe(members.length);
      await expectPreview({ type, ids: [id] }, members);
    }

    const before = copy;
    copy = await readCopy();
    for (const part of Object.keys({ ...before.parts, ...copy.parts })) {
      if (isEqual(before.parts[part], copy.parts[part])) continue;
      expect(copy.versions[part]).not.toBe(before.versions[part]);
    }
  }
}, 120000);
