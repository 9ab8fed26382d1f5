// The queue of edits, on two phones against the real server.
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { devicesForThisFile, waitForClockTick, PICTURE } from '../../jest/devices';

const world = devicesForThisFile();

const HOUR = 3600000;
const VISIT = { date: '2024-05-06', type: 'visit' };

async function editPatient(phone, file, values) {
  await waitForClockTick(phone);
  await phone.edit('editPatient', file, file.id, values);
}

const DEADLINE_MS = 30000;

/** Resolves as soon as the store holds so many edits, and fails with those it holds at the deadline. */
function queueShrinksTo({ app }, count) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`Expected ${count} edits, got ${JSON.stringify(app.currentEdits())}`));
    }, DEADLINE_MS);
    const unsubscribe = app.store.subscribe(check);
    function check() {
      if (app.currentEdits().length !== count) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    check();
  });
}

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'different fields both stay, and the later edit wins, when the earlier arrives %s',
  async (_, order) => {
    const { owner, file, phones } = await world.createClinic(2);
    await editPatient(phones[0], file, { phone: '13900000001', chadsVasc: 1 });
    await editPatient(phones[1], file, { name: 'Zhang Weimin', chadsVasc: 2 });
    for (const index of order) await phones[index].sync();

    expect(await owner('GET', `/patients/${file.id}`)).toMatchObject({
      phone: '13900000001',
      name: 'Zhang Weimin',
      chadsVasc: 2,
    });
  },
);

test('a clock set forward cannot win for ever, even by repeating itself', async () => {
  const { owner, file, phones } = await world.createClinic(2);
  const [wrong, right] = phones;
  wrong.clockErrorMs = 24 * 365 * HOUR;
  await editPatient(wrong, file, { chadsVasc: 1 });
  wrong.wifi.fate = ({ method }) => (method === 'PATCH' ? 'unanswered' : 'passes');
  await wrong.sync();
  expect((await owner('GET', `/patients/${file.id}`)).chadsVasc).toBe(1);

  await editPatient(right, file, { chadsVasc: 2 });
  await right.sync();
  wrong.wifi.fate = () => 'passes';
  await wrong.restart();
  await wrong.sync();

  expect(wrong.app.currentEdits()).toEqual([]);
  expect((await owner('GET', `/patients/${file.id}`)).chadsVasc).toBe(2);
});

test('a clock set back does not make a phone lose to its own earlier edit', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  await editPatient(phone, file, { chadsVasc: 1 });
  phone.clockErrorMs = -HOUR;
  await phone.edit('editPatient', file, file.id, { chadsVasc: 2 });
  await phone.sync();
  expect((await owner('GET', `/patients/${file.id}`)).chadsVasc).toBe(2);
});

test('edits to a deleted patient are reported, revive nothing and hold nothing up', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const other = await owner('POST', '/patients', { ...file, id: undefined, name: 'Li Na' });
  const recordId = randomUUID();
  await phone.edit('addRecord', file, recordId, VISIT);
  await phone.edit('editRecord', file, recordId, { symptoms: 'Tired' });
  await editPatient(phone, file, { chadsVasc: 3 });
  await editPatient(phone, other, { chadsVasc: 4 });
  await owner('DELETE', `/patients/${file.id}`, { confirmName: file.name });

  await phone.sync();
  await phone.restart();

  const edits = phone.app.currentEdits();
  expect(edits.map(({ refusal }) => refusal?.code)).toEqual(['not_found', undefined, 'not_found']);
  expect((await owner('GET', '/patients')).items).toMatchObject([{ id: other.id, chadsVasc: 4 }]);
  await expect(owner('GET', `/records/${recordId}`)).rejects.toThrow('not_found');
  await phone.app.discardEdit(edits[0]);
  expect(phone.app.currentEdits()).toMatchObject([{ kind: 'editPatient' }]);
});

test('fixing a refused record sends it once, with the edits that waited behind it', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const recordId = randomUUID();
  const broken = await phone.app.stagePicture({ ...PICTURE, uri: 'data:image/png;base64,AAAA' });
  await phone.edit('addRecord', file, recordId, { ...VISIT, attachmentUrl: broken });
  await phone.edit('editRecord', file, recordId, { symptoms: 'Tired' });
  await phone.sync();
  const [shown] = phone.app.applyRecordEdits([], phone.app.currentEdits(), { patientId: file.id });
  expect(shown).toMatchObject({
    symptoms: 'Tired',
    refusedEdit: { refusal: { code: 'not_an_image' } },
  });

  await phone.app.queueEdit({
    kind: 'editRecord',
    patient: file,
    targetId: recordId,
    values: { ...shown, attachmentUrl: await phone.app.stagePicture(PICTURE) },
    changedFields: ['attachmentUrl'],
  });
  await phone.sync();

  expect((await owner('GET', `/patients/${file.id}/records`)).items).toMatchObject([
    {
      ...VISIT,
      id: recordId,
      symptoms: 'Tired',
      attachmentUrl: expect.stringMatching(/^\/images/),
    },
  ]);
  expect(phone.storedText()).not.toContain('kept:');
});

test('an edit on which the server keeps failing steps aside, and is tried again on reconnecting', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  phone.app.backoff.mockReturnValue(1);
  phone.wifi.fate = ({ url }) => (url.endsWith('/records') ? 'fails' : 'passes');
  const syncing = phone.app.startSyncing();
  await phone.edit('addRecord', file, randomUUID(), VISIT);
  await editPatient(phone, file, { chadsVasc: 4 });

  await queueShrinksTo(phone, 1);
  expect(phone.app.currentEdits()).toMatchObject([{ refusal: { code: 'server_error' } }]);
  expect((await owner('GET', `/patients/${file.id}`)).chadsVasc).toBe(4);

  phone.wifi.fate = () => 'passes';
  syncing.resume();
  await queueShrinksTo(phone, 0);
  syncing.stop();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toHaveLength(1);
});

test('a refused refresh keeps the edits for their user, out of another’s sight', async () => {
  const { owner, file, email, phones } = await world.createClinic(1);
  const [phone] = phones;
  const colleagueEmail = `${randomUUID()}@clinic.example`;
  const colleague = world.server.clientOf(await world.server.signIn(colleagueEmail));
  await colleague('PATCH', '/me', { displayName: 'Nurse Wu', title: 'Nurse' });
  await colleague('POST', '/studios/join', await owner('GET', '/studio'));
  await phone.openList(['patients', {}], '/patients');
  const attachmentUrl = await phone.app.stagePicture(PICTURE);
  await phone.edit('addRecord', file, randomUUID(), { ...VISIT, attachmentUrl });

  await phone.app.post('/auth/sign-out');
  await phone.sync();
  expect(phone.app.store.getState().session.user).toBeNull();
  expect(phone.app.currentEdits()).toEqual([]);

  await phone.signIn(colleagueEmail);
  await phone.sync();
  expect(phone.app.currentEdits()).toEqual([]);
  expect(await phone.cached(['patients', {}])).toBeUndefined();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toEqual([]);
  await phone.app.endSession();

  await phone.restart();
  await phone.signIn(email);
  await phone.sync();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toMatchObject([
    { authorName: 'Dr Lin', attachmentUrl: expect.stringMatching(/^\/images/) },
  ]);
});

test('when the device cannot store an edit it says so, and still sends it', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  // redux-persist reports each failed write there.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.disk.bulk.isFull = true;
  const attachmentUrl = await phone.app.stagePicture(PICTURE);
  await phone.edit('addRecord', file, randomUUID(), { ...VISIT, attachmentUrl });
  phone.app.releasePicture(attachmentUrl);
  expect(phone.app.store.getState().connection.isStorageFailing).toBe(true);
  await phone.sync();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toHaveLength(1);
});

test('an exception in updating the cache does not turn an accepted edit into a refused one', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const timelineKey = ['records', { patientId: file.id }];
  phone.app.queryClient.setQueryData(timelineKey, { pages: null });
  await phone.edit('addRecord', file, randomUUID(), VISIT);

  await phone.sync();

  expect(phone.app.currentEdits()).toEqual([]);
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toHaveLength(1);
  expect(logged).toHaveBeenCalledWith(expect.any(TypeError));
  expect(phone.app.queryClient.getQueryState(timelineKey).isInvalidated).toBe(true);
});

test('an exception before an edit is sent leaves it to be tried again', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const attachmentUrl = await phone.app.stagePicture(PICTURE);
  await phone.edit('addRecord', file, randomUUID(), { ...VISIT, attachmentUrl });
  jest.spyOn(FormData.prototype, 'append').mockImplementationOnce(() => {
    throw new RangeError('Out of memory.');
  });

  expect((await phone.sync()).error).toBeInstanceOf(RangeError);
  expect(phone.app.currentEdits()[0].refusal).toBeUndefined();

  await phone.sync();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toHaveLength(1);
});

const PATIENT_VALUES = {
  name: serial => `Patient ${serial}`,
  phone: serial => String(13900000000 + serial),
  idNumber: serial => `PASSPORT${serial}`,
};

const on = (type, details) =>
  fc.record({ type: fc.constant(type), phone: fc.nat(1), ...details }, { noNullPrototype: true });

const STEP = fc.oneof(
  {
    weight: 2,
    arbitrary: on('editPatient', { field: fc.constantFrom(...Object.keys(PATIENT_VALUES)) }),
  },
  { weight: 2, arbitrary: on('addRecord', { hasPicture: fc.boolean() }) },
  {
    weight: 3,
    arbitrary: on('editRecord', {
      pick: fc.nat(),
      field: fc.constantFrom('symptoms', 'medications'),
    }),
  },
  {
    weight: 4,
    arbitrary: on('reconnect', {
      fault: fc.constantFrom('lost', 'unanswered', 'unanswered'),
      after: fc.nat(4),
    }),
  },
  { weight: 1, arbitrary: on('restart') },
);

test('any run of edits, dropped answers, restarts and reconnections ends with every latest edit, once', async () => {
  const { owner, file, phones } = await world.createClinic(2);
  phones[0].clockErrorMs = 5 * HOUR;
  phones[1].clockErrorMs = -30 * HOUR;
  for (const phone of phones) {
    await phone.use(async app => app.syncClock(await app.get('/studio')));
  }

  async function play(steps) {
    const patient = await owner('POST', '/patients', { ...file, id: undefined });
    const timeline = [['records', { patientId: patient.id }], `/patients/${patient.id}/records`];
    const expected = { patient: {}, records: {} };
    const added = new Map(phones.map(phone => [phone, []]));
    for (const phone of phones) await phone.openList(...timeline);

    const shownOn = async phone =>
      phone.app.applyRecordEdits(
        (await phone.cached(timeline[0])).pages[0].items,
        phone.app.currentEdits(),
        { patientId: patient.id },
      );

    const actions = {
      async editPatient(phone, { field }, serial) {
        expected.patient[field] = PATIENT_VALUES[field](serial);
        await phone.edit('editPatient', patient, patient.id, { [field]: expected.patient[field] });
      },
      async addRecord(phone, { hasPicture }, serial) {
        const id = randomUUID();
        const values = { ...VISIT, symptoms: `Added ${serial}`, medications: '' };
        const attachmentUrl = hasPicture ? await phone.app.stagePicture(PICTURE) : null;
        expected.records[id] = {
          ...values,
          attachmentUrl: attachmentUrl && expect.stringMatching(/^\/images/),
        };
        added.get(phone).push(id);
        await phone.edit('addRecord', patient, id, { ...values, attachmentUrl });
      },
      async editRecord(phone, { pick, field }, serial) {
        const shown = await shownOn(phone);
        const ids = Object.keys(expected.records).filter(id =>
          shown.some(record => record.id === id),
        );
        const id = ids[pick % ids.length];
        if (!id) return;
        expected.records[id][field] = `Edited ${serial}`;
        await phone.edit('editRecord', patient, id, { [field]: `Edited ${serial}` });
      },
      async reconnect(phone, { fault, after }) {
        let count = 0;
        await phone.openList(...timeline);
        phone.wifi.fate = () => (count++ === after ? fault : 'passes');
        await phone.sync();
        phone.wifi.fate = () => 'passes';
      },
      restart: phone => phone.restart(),
    };

    for (const [serial, step] of steps.entries()) {
      const phone = phones[step.phone];
      await waitForClockTick(phone);
      await actions[step.type](phone, step, serial);
      const ownShown = (await shownOn(phone))
        .map(({ id }) => id)
        .filter(id => added.get(phone).includes(id));
      expect(ownShown.sort()).toEqual([...added.get(phone)].sort());
    }
    for (const phone of phones) await phone.sync();

    expect(await owner('GET', `/patients/${patient.id}`)).toMatchObject(expected.patient);
    for (const phone of phones) {
      await phone.openList(...timeline);
      const records = await shownOn(phone);
      expect(phone.app.currentEdits()).toEqual([]);
      expect(records).toHaveLength(Object.keys(expected.records).length);
      expect(Object.fromEntries(records.map(record => [record.id, record]))).toMatchObject(
        expected.records,
      );
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(STEP, { minLength: 12, maxLength: 24 }), play), {
    seed: 20240506,
    numRuns: 20,
    // A run that failed leaves its edits on the phones, which would mislead the shrinking.
    endOnFailure: true,
  });
});
