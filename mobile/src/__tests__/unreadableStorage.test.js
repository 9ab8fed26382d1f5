// What a phone does when it cannot read what it stored: once, for a while, or for good.
import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { randomUUID } from 'node:crypto';
import { devicesForThisFile, PICTURE } from '../../jest/devices';
import RELEASED_DISK from './releases/0.1.0.json';

const world = devicesForThisFile();

const VISIT = { date: '2024-05-06', type: 'visit' };
const DRAFTS = { 'thread:1': 'Dear Mr Zhang' };
const ENCRYPTED = ['edits', 'outbox', 'drafts'];

const stateOf = phone => phone.app.store.getState();
const symptomsOn = phone => stateOf(phone).edits.queue.map(({ changes }) => changes.symptoms);
const contentsOf = phone => mapValues(phone.disk, items => Object.fromEntries(items));
const copyOn = async ({ app }) =>
  (await app.queryClient.fetchQuery(app.PATIENT_COPY_QUERY))?.patients;

function failOnce(items, failingKey) {
  items.failsToRead = key => key === failingKey && delete items.failsToRead;
}

/** A phone with two edits, a draft and an unsent message stored. */
async function busyPhone() {
  const clinic = await world.createClinic(1);
  const [phone] = clinic.phones;
  const addRecord = (symptoms, more) =>
    phone.edit('addRecord', clinic.file, randomUUID(), { ...VISIT, symptoms, ...more });
  const { store } = phone.app;
  const [[key, value]] = Object.entries(DRAFTS);
  store.dispatch({ type: 'drafts/draftSaved', payload: { key, value } });
  store.dispatch({ type: 'outbox/messageQueued', payload: { id: '1', text: 'Sit down.' } });
  await addRecord('First');
  await addRecord('Second');
  return { ...clinic, phone, addRecord };
}

function expectNothingLost(phone) {
  expect(symptomsOn(phone).slice(0, 2)).toEqual(['First', 'Second']);
  expect(stateOf(phone)).toMatchObject({ drafts: DRAFTS, outbox: [{ text: 'Sit down.' }] });
}

const VALUES = [
  ['bulk', 'head store/edits', ['edits']],
  ['bulk', '0 store/edits', ['edits']],
  ['bulk', '0 store/outbox', ['outbox']],
  ['bulk', '0 store/drafts', ['drafts']],
  ['bulk', 'owner', ['outbox', 'drafts']],
  ['plain', 'store/session', ['signIn']],
  ['plain', 'store/settings', ['signIn']],
  ['keychain', 'tokens', ['signIn']],
  ['keychain', 'storageKey', ENCRYPTED],
];

test.each(VALUES)(
  'after one failed read of %s %s, a third edit joins the two',
  async (area, key) => {
    const { phone, addRecord, owner, file } = await busyPhone();
    failOnce(phone.disk[area], key);

    expect(await phone.restart()).toEqual([]);
    expect(phone.disk[area].failsToRead).toBeUndefined();
    await addRecord('Third');
    await phone.restart();

    expect(symptomsOn(phone)).toEqual(['First', 'Second', 'Third']);
    expectNothingLost(phone);
    await phone.sync();
    expect((await owner('GET', `/patients/${file.id}/records`)).items).toHaveLength(3);
  },
);

test.each(VALUES)(
  'while %s %s cannot be read, the app says so and writes nothing',
  async (area, key, parts) => {
    const { phone } = await busyPhone();
    const before = contentsOf(phone);
    phone.disk[area].failsToRead = asked => asked === key;

    expect(await phone.restart()).toEqual(parts);
    expect(await phone.app.restoreApp()).toEqual(parts);
    expect(contentsOf(phone)).toEqual(before);

    delete phone.disk[area].failsToRead;
    // What can be read after all is kept, even if the user has agreed to lose it.
    expect(await phone.app.restoreApp({ discard: parts })).toEqual([]);
    expectNothingLost(phone);
    expect(phone.app.currentEdits()).toHaveLength(2);
  },
);

test.each(VALUES.filter(([, key]) => key !== 'owner'))(
  'a corrupt %s %s goes only once the user agrees, and takes nothing else with it',
  async (area, key, parts) => {
    const { phone, addRecord, email } = await busyPhone();
    phone.disk[area].set(key, 'corrupt');

    expect(await phone.restart()).toEqual(parts);
    expect(await phone.app.restoreApp({ discard: parts.slice(1) })).toEqual(parts);
    expect(await phone.app.restoreApp({ discard: parts })).toEqual([]);
    expect(Boolean(stateOf(phone).session.user)).toBe(!parts.includes('signIn'));
    await phone.signIn(email);
    await addRecord('Third');

    expect(await phone.restart()).toEqual([]);
    expect(symptomsOn(phone)).toEqual(
      parts.includes('edits') ? ['Third'] : ['First', 'Second', 'Third'],
    );
    expect(stateOf(phone).drafts).toEqual(parts.includes('drafts') ? {} : DRAFTS);
    expect(stateOf(phone).outbox).toHaveLength(parts.includes('outbox') ? 0 : 1);
  },
);

test('a key that has vanished is reported, and replaced only once the user agrees', async () => {
  const { phone, addRecord } = await busyPhone();
  phone.disk.keychain.delete('storageKey');
  const before = contentsOf(phone);

  expect(await phone.restart()).toEqual(ENCRYPTED);
  expect(contentsOf(phone)).toEqual(before);

  await phone.app.restoreApp({ discard: ENCRYPTED });
  await addRecord('Third');
  await phone.restart();
  expect(symptomsOn(phone)).toEqual(['Third']);
});

test('whichever reads fail during a start, nothing is lost', async () => {
  const { phone } = await busyPhone();
  async function startWith(failures) {
    const areas = Object.values(phone.disk);
    const outcomes = [...failures];
    areas.forEach(items => (items.failsToRead = () => outcomes.shift()));
    const unreadable = await phone.restart();
    areas.forEach(items => delete items.failsToRead);
    if (unreadable.length > 0) await phone.app.restoreApp();
    await phone.app.flushStore();

    await phone.restart();
    expectNothingLost(phone);
    expect(phone.app.currentEdits()).toHaveLength(2);
  }
  await fc.assert(fc.asyncProperty(fc.array(fc.boolean(), { minLength: 30 }), startWith), {
    seed: 13,
    numRuns: 12,
    endOnFailure: true,
  });
});

test('a write that failed is made with the next change to anything', async () => {
  const { phone, addRecord } = await busyPhone();
  // redux-persist reports each failed write there.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.disk.bulk.isFull = true;
  await addRecord('Third');
  phone.disk.bulk.isFull = false;
  phone.app.store.dispatch(phone.app.settingsChanged({ language: 'zh' }));
  await phone.app.flushStore();

  await phone.restart();
  expect(symptomsOn(phone)).toEqual(['First', 'Second', 'Third']);
});

test('a keychain that takes no writes does not keep the user from signing in', async () => {
  const { phone, email } = await busyPhone();
  phone.disk.keychain.isFull = true;
  await phone.signIn(email);
  await phone.sync();
  expect(phone.app.currentEdits()).toEqual([]);
});

test('a picture that cannot be read for now is not reported as lost', async () => {
  const { phone, addRecord, owner, file } = await busyPhone();
  const attachmentUrl = await phone.app.stagePicture(PICTURE);
  await addRecord('Third', { attachmentUrl });
  phone.disk.bulk.failsToRead = key => key.endsWith(attachmentUrl);

  expect((await phone.sync()).error.code).toBe('picture_unreadable');
  expect(phone.app.currentEdits()[0].refusal).toBeUndefined();

  delete phone.disk.bulk.failsToRead;
  await phone.sync();
  expect((await owner('GET', `/patients/${file.id}/records`)).items).toContainEqual(
    expect.objectContaining({ attachmentUrl: expect.stringMatching(/^\/images/) }),
  );
});

test.each([
  ['contents', (bulk, _part) => bulk.set('0 cache/1/patients/contents', 'corrupt')],
  ['part', (bulk, part) => bulk.set(`0 cache/1/patients/${part}`, 'corrupt')],
  ['part’s head', (bulk, part) => bulk.set(`head cache/1/patients/${part}`, 'corrupt')],
  ['missing part', (bulk, part) => bulk.delete(`head cache/1/patients/${part}`)],
])(
  'a patient copy with a damaged %s is not shown as whole, and is fetched again',
  async (_, damage) => {
    const { file, phones } = await world.createClinic(1);
    const [phone] = phones;
    await phone.app.updatePatientCopy();
    damage(phone.disk.bulk, file.id.slice(0, 2));

    await expect(copyOn(phone)).rejects.toThrow();
    await phone.restart();
    await phone.app.updatePatientCopy();
    expect(await copyOn(phone)).toMatchObject([{ name: 'Zhang Wei' }]);

    phone.wifi.delivered = [];
    await phone.app.updatePatientCopy();
    expect(phone.wifi.delivered).toEqual(['GET /patient-copy']);
  },
);

test.each([
  ['a saved list', () => '0 cache/1/query/["patients",{}]'],
  ['a saved list’s head', () => 'head cache/1/query/["patients",{}]'],
  ['their part of the patient copy', ({ id }) => `0 cache/1/patients/${id.slice(0, 2)}`],
])('a deleted patient leaves the device even if %s cannot be read', async (_, keyFor) => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  await phone.app.updatePatientCopy();
  await phone.openList(['patients', {}], '/patients');
  await phone.restart();
  await owner('DELETE', `/patients/${file.id}`, { confirmName: file.name });
  phone.disk.bulk.set(keyFor(file), 'corrupt');

  await phone.app.updatePatientCopy();

  expect([...phone.disk.bulk.keys()].join()).not.toContain('["patients",{}]');
  expect(await copyOn(phone)).toEqual([]);
});

test('what release 0.1.0 stored opens whole', async () => {
  const { phones } = await world.createClinic(1);
  const [phone] = phones;
  phone.disk = mapValues(RELEASED_DISK, items => new Map(Object.entries(items)));

  expect(await phone.restart()).toEqual([]);

  expectNothingLost(phone);
  expect(stateOf(phone).session.user.displayName).toBe('Dr Lin');
  expect(phone.app.getTokens()).toEqual({ accessToken: 'access', refreshToken: 'refresh' });
  const [, { changes }] = phone.app.currentEdits();
  expect(await phone.app.readPicture(changes.attachmentUrl)).toEqual(PICTURE);
  expect((await phone.cached(['patients', {}])).pages[0].items).toMatchObject([
    { name: 'Zhang Wei' },
  ]);
  expect(await copyOn(phone)).toMatchObject([{ name: 'Zhang Wei' }]);
});
