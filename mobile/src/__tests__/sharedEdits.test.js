// Queued edits that meet a colleague's, on two phones against the real server.
import { randomUUID } from 'node:crypto';
import { devicesForThisFile, waitForClockTick } from '../../jest/devices';

const world = devicesForThisFile();

async function openFile(count = 1) {
  const clinic = await world.createClinic(count);
  const { owner, file } = clinic;
  const path = `/patients/${file.id}`;
  const visit = { date: '2024-05-06', type: 'visit', medications: 'Warfarin 2.5 mg' };
  const record = await owner('POST', `${path}/records`, visit);

  /** As a form saves it, over the record or patient as `known`. */
  async function edit(phone, known, values) {
    await waitForClockTick(phone);
    await phone.app.queueEdit({
      kind: known.patientId ? 'editRecord' : 'editPatient',
      patient: file,
      targetId: known.id,
      values: { ...known, ...values },
      changedFields: Object.keys(values),
      known,
    });
  }
  return {
    ...clinic,
    phone: clinic.phones[0],
    path,
    record,
    recordPath: `/records/${record.id}`,
    edit,
    newTag: async name => (await owner('POST', '/tags', { name })).id,
    overtaken: async () => (await owner('GET', '/overtaken-edits')).items,
  };
}

async function syncWith(phone, fate) {
  phone.wifi.fate = ({ method }) => (method === 'PATCH' ? fate : 'passes');
  await phone.sync();
  phone.wifi.fate = () => 'passes';
}

test('two phones change the tags that each saw, and every change holds', async () => {
  const { owner, phones, path, edit, newTag } = await openFile(2);
  const [old, one, other] = [await newTag('Old'), await newTag('One'), await newTag('Other')];
  const known = await owner('PATCH', path, { tagIds: [old] });
  await edit(phones[0], known, { tagIds: [one] });
  await edit(phones[1], known, { tagIds: [old, other] });
  await phones[1].sync();

  const { app } = phones[0];
  const pending = app.applyPatientEdits(await owner('GET', path), app.currentEdits());
  expect(pending.tagIds).toEqual([other, one]);
  await phones[0].sync();
  expect((await owner('GET', path)).tagIds.sort()).toEqual([one, other].sort());
});

test.each([
  ['mine', 'STOP warfarin'],
  ['theirs', 'Warfarin 10 mg'],
])('an online edit that a colleague just beat waits for a choice: %s', async (side, kept) => {
  const { owner, phone, record, recordPath, edit, overtaken } = await openFile();
  await owner('PATCH', recordPath, { medications: 'Warfarin 10 mg' });
  await edit(phone, record, { medications: 'STOP warfarin', symptoms: 'Bleeding' });
  await phone.sync();
  await phone.restart();

  const [refused] = phone.app.currentEdits();
  expect(refused.refusal.theirs.medications).toBe('Warfarin 10 mg');
  expect(phone.app.conflictingFields(refused)).toEqual(['medications']);
  await phone.app.settleConflict(refused, { medications: side });
  await phone.sync();

  expect(await owner('GET', recordPath)).toMatchObject({ medications: kept, symptoms: 'Bleeding' });
  expect([...phone.app.currentEdits(), ...(await overtaken())]).toEqual([]);
});

test('an edit that could not be sent at once follows last write wins, and the loser is kept', async () => {
  const { owner, phone, record, recordPath, edit, overtaken } = await openFile();
  await owner('PATCH', recordPath, { medications: 'Warfarin 10 mg' });
  await edit(phone, record, { medications: 'STOP warfarin' });
  await syncWith(phone, 'lost');
  await phone.sync();

  expect(phone.app.currentEdits()).toEqual([]);
  expect((await owner('GET', recordPath)).medications).toBe('STOP warfarin');
  expect(await overtaken()).toMatchObject([{ changes: { medications: 'Warfarin 10 mg' } }]);
});

test('repeating an edit whose answer was lost makes no version, conflict or overtaken edit', async () => {
  const { owner, phone, record, recordPath, edit, overtaken } = await openFile();
  await edit(phone, record, { medications: 'STOP warfarin' });
  await syncWith(phone, 'unanswered');
  await owner('PATCH', recordPath, { medications: 'Apixaban' });
  await phone.restart();
  await phone.sync();

  expect([...phone.app.currentEdits(), ...(await overtaken())]).toEqual([]);
  const { items } = await owner('GET', `${recordPath}/versions`);
  expect(items.map(({ content }) => content.medications)).toEqual([
    'Apixaban',
    'STOP warfarin',
    'Warfarin 2.5 mg',
  ]);
});

test('an edit to a record that was retracted is refused, and shown beside it', async () => {
  const { owner, file, phone, record, recordPath, edit } = await openFile();
  await edit(phone, record, { medications: 'STOP warfarin' });
  const retracted = await owner('POST', `${recordPath}/retract`, { reason: 'Wrong patient' });
  await phone.sync();

  const edits = phone.app.currentEdits();
  expect(phone.app.applyRecordEdits([retracted], edits, { patientId: file.id })).toMatchObject([
    {
      medications: 'Warfarin 2.5 mg',
      refusedEdit: {
        changes: { medications: 'STOP warfarin' },
        refusal: { code: 'record_retracted' },
      },
    },
  ]);
});

test('a deleted tag and a deleted diagnosis are left out of an edit, which goes through', async () => {
  const { owner, file, phone, path, edit, newTag } = await openFile();
  const [kept, gone] = [await newTag('Kept'), await newTag('Gone')];
  const diagnosis = await owner('POST', '/diagnoses', { label: 'Gout' });
  await edit(phone, file, { tagIds: [kept, gone], diagnosisIds: [diagnosis.id], chadsVasc: 3 });
  await owner('DELETE', `/tags/${gone}`);
  await owner('DELETE', `/diagnoses/${diagnosis.id}`);
  await phone.sync();

  expect(phone.app.currentEdits()).toEqual([]);
  expect(await owner('GET', path)).toMatchObject({
    tagIds: [kept],
    diagnosisIds: [],
    chadsVasc: 3,
  });
});

test('a whole list of tags that 0.1.0 queued is sent, even if one has been deleted', async () => {
  const { owner, file, phone, path, newTag } = await openFile();
  const [old, kept, gone] = [await newTag('Old'), await newTag('Kept'), await newTag('Gone')];
  await owner('PATCH', path, { tagIds: [old] });
  await owner('DELETE', `/tags/${gone}`);
  await waitForClockTick(phone);
  const { store, serverNow } = phone.app;
  const edit = {
    id: randomUUID(),
    owner: store.getState().session.dataOwner,
    kind: 'editPatient',
    patientId: file.id,
    patientName: file.name,
    targetId: file.id,
    changes: { tagIds: [kept, gone] },
    editedAt: serverNow(),
  };
  store.dispatch({ type: 'edits/editQueued', payload: { edit, replacedIds: [] } });
  await phone.sync();

  expect(phone.app.currentEdits()).toEqual([]);
  expect((await owner('GET', path)).tagIds).toEqual([kept]);
});
