// What a phone keeps of the studio's data, and how it lets go of it.
import { randomUUID } from 'node:crypto';
import { devicesForThisFile, PICTURE } from '../../jest/devices';

const world = devicesForThisFile();

const namesOn = phone => [...phone.disk.bulk.keys()].join('\n');
const copyOn = async ({ app }) =>
  (await app.queryClient.fetchQuery(app.PATIENT_COPY_QUERY))?.patients;

async function open(phone, queryKey, data) {
  await phone.app.queryClient.fetchQuery({ queryKey, queryFn: () => data });
  await phone.app.flushQueries();
}

test('cache, queue and drafts come back after a restart, and none can be read in the stored bytes', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const patient = await owner('POST', '/patients', {
    ...file,
    id: undefined,
    name: '欧阳𠮷 Ouyang',
  });
  await phone.openList(['patients', {}], '/patients');
  await phone.openList(['patients', { q: 'Ouyang' }], '/patients?q=Ouyang');
  await phone.app.updatePatientCopy();
  phone.app.store.dispatch({
    type: 'drafts/draftSaved',
    payload: { key: 'thread', value: 'Dear Mr Ouyang' },
  });
  // Several times what Android holds in one row.
  const photo = { ...PICTURE, uri: `data:image/png;base64,${'Photo000'.repeat(2 ** 19)}` };
  const attachmentUrl = await phone.app.stagePicture(photo);
  await phone.edit('addRecord', patient, randomUUID(), { symptoms: 'Palpitations', attachmentUrl });

  await phone.restart();

  expect(phone.storedText()).not.toMatch(
    /欧阳|ouyang|Zhang Wei|13800001234|Palpitations|Photo000/i,
  );
  expect((await phone.cached(['patients', {}])).pages[0].items).toContainEqual(patient);
  expect(await copyOn(phone)).toMatchObject([{ name: patient.name }, { name: 'Zhang Wei' }]);
  expect(phone.app.store.getState().drafts).toEqual({ thread: 'Dear Mr Ouyang' });
  expect(phone.app.currentEdits()).toMatchObject([{ changes: { symptoms: 'Palpitations' } }]);
  expect((await phone.app.readPicture(attachmentUrl)).uri === photo.uri).toBe(true);
});

test('signing out leaves no cache and a new key, and a new install is not signed in', async () => {
  const { file, email, phones } = await world.createClinic(1);
  const [phone] = phones;
  await phone.openList(['patients', {}], '/patients');
  await phone.app.updatePatientCopy();
  await phone.edit('editPatient', file, file.id, { chadsVasc: 2 });
  const key = phone.disk.keychain.get('storageKey');

  await phone.app.endSession();
  expect(namesOn(phone)).not.toContain('cache/');
  expect(phone.disk.keychain.get('storageKey')).not.toBe(key);
  await phone.restart();
  await phone.signIn(email);
  expect(phone.app.currentEdits()).toEqual([]);

  // iOS removes all but the keychain.
  phone.disk.plain.clear();
  phone.disk.bulk.clear();
  await phone.restart();
  expect(phone.app.store.getState().session.user).toBeNull();
  expect(phone.app.store.getState().connection.isStorageFailing).toBe(false);
  expect(phone.app.getTokens()).toBeNull();
  expect(JSON.parse(phone.disk.keychain.get('tokens'))).toBeNull();
});

test('the copy of the list finds what the server finds, and fetches only what changed', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const tag = await owner('POST', '/tags', { name: 'High risk' });
  const names = ['张伟', '曾小贤', '单田芳', '吕布', 'José Núñez', 'Smith, John', '王5', "O'Neil"];
  const added = [];
  for (const [index, name] of names.entries()) {
    const tagIds = index % 2 ? [tag.id] : [];
    added.push(
      await owner('POST', '/patients', {
        ...file,
        id: undefined,
        name,
        tagIds,
        phone: `1390000${index}${index}34`,
      }),
    );
  }
  phone.wifi.fate = ({ url }) =>
    url.includes('/rows') && phone.wifi.delivered.at(-1).includes('/rows') ? 'lost' : 'passes';
  await expect(phone.app.updatePatientCopy()).rejects.toThrow('unreachable');
  expect(await copyOn(phone)).toBeUndefined();
  phone.wifi.fate = () => 'passes';
  await phone.app.updatePatientCopy();

  await owner('PATCH', `/patients/${added[0].id}`, { status: 'archived' });
  phone.wifi.delivered = [];
  await phone.app.updatePatientCopy();
  const part = added[0].id.slice(0, 2);
  expect(phone.wifi.delivered).toEqual([
    'GET /patient-copy',
    expect.stringContaining(`from=${part}&to=${part}`),
  ]);

  await phone.restart();
  const copy = await copyOn(phone);
  const typed = [
    '张',
    '小贤',
    'zeng',
    'ZXX',
    'shan tian',
    'lv',
    'nunez',
    'smith,j',
    'wei',
    "o'n",
    '5',
    '34',
    '１１３４',
    '+86 139-0000-2234',
    '139',
    '%',
    'nobody',
  ];
  const searches = [
    {},
    { tag: tag.id },
    { status: 'archived' },
    { q: 'z', tag: tag.id },
    ...typed.map(q => ({ q })),
  ];
  const namesOf = patients => patients.map(({ name }) => name).sort();
  for (const filters of searches) {
    const { items } = await owner('GET', `/patients?${new URLSearchParams(filters)}`);
    expect([filters, namesOf(phone.app.filterPatients(copy, filters))]).toEqual([
      filters,
      namesOf(items),
    ]);
  }
  expect(namesOf(phone.app.filterPatients(copy, { q: 'ZXX' }))).toEqual(['曾小贤']);
});

test('a patient deleted while the phone was away leaves its file, thread, pictures and lists', async () => {
  const { owner, file, patient, phones } = await world.createClinic(1);
  const [phone] = phones;
  const other = await owner('POST', '/patients', { ...file, id: undefined, name: 'Li Na' });
  const { threadId } = await patient('POST', '/companion/messages', { text: 'I feel dizzy.' });
  const url = `/images/${randomUUID()}`;
  await phone.app.updatePatientCopy();
  await phone.openList(['patients', {}], '/patients');
  await phone.openList(['consultations', {}], '/consultations');
  await open(phone, ['patients', { patientId: file.id }], file);
  await open(phone, ['patients', { patientId: other.id }], other);
  await open(phone, ['images', { url, size: 'thumb' }], PICTURE.uri);
  await open(phone, ['messages', { threadId }], {
    pages: [{ items: [{ imageUrl: url }] }],
    pageParams: [null],
  });
  phone.app.store.dispatch({
    type: 'drafts/draftSaved',
    payload: { key: `thread:${threadId}`, value: 'Sit down.' },
  });
  await phone.app.flushStore();
  expect(namesOn(phone)).toContain(url);

  await phone.restart();
  await owner('DELETE', `/patients/${file.id}`, { confirmName: file.name });
  await phone.app.updatePatientCopy();

  expect(namesOn(phone)).not.toMatch(new RegExp([file.id, threadId, url].join('|')));
  const everything = await Promise.all(
    (await phone.app.encryptedStorage.list('')).map(({ name }) =>
      phone.app.encryptedStorage.read(name),
    ),
  );
  expect(JSON.stringify(everything)).not.toMatch(/Zhang|dizzy|Sit down/);
  expect((await phone.cached(['patients', {}])).pages[0].items).toEqual([other]);
  expect(await phone.cached(['patients', { patientId: other.id }])).toEqual(other);
});

test('the cache drops what was loaded longest ago, and what an older version saved', async () => {
  const { phones } = await world.createClinic(1);
  const [phone] = phones;
  await phone.app.encryptedStorage.write('cache/0/query/["tags"]', []);
  phone.app.LIMITS.others.bytes = 5000;
  for (const page of [1, 2, 3, 4]) {
    phone.clockErrorMs += 1000;
    await phone.use(() => open(phone, ['records', { page }], 'x'.repeat(1500)));
  }
  await open(phone, ['images', { url: '/images/1' }], 'x'.repeat(9000));

  await phone.app.evictFromCache();

  expect((await phone.app.encryptedStorage.list('cache/')).map(({ name }) => name)).toEqual([
    'cache/1/query/["records",{"page":3}]',
    'cache/1/query/["records",{"page":4}]',
    'cache/1/query/["images",{"url":"/images/1"}]',
  ]);
});

test('offline means that the server does not answer, not that one request failed', async () => {
  const { phones } = await world.createClinic(1);
  const [{ app, wifi }] = phones;
  const isOffline = () => app.store.getState().connection.isOffline;
  const answered = () => new Promise(resolve => app.serverEvents.on('answered', resolve));
  const onReturn = jest.fn();
  const stop = app.watchConnection(onReturn);
  await answered();

  wifi.fate = ({ url }) => (url === '/health' ? 'passes' : 'lost');
  await Promise.all([answered(), app.get('/tags').catch(() => {})]);
  expect(isOffline()).toBe(false);

  const picture = app.request({ url: `/images/${randomUUID()}`, responseType: 'blob' });
  wifi.fate = () => 'passes';
  await expect(picture).rejects.toMatchObject({ code: 'not_found' });

  wifi.fate = ({ url }) => (url === '/health' ? 'passes' : 'portal');
  const portalPage = app.request({ url: `/images/${randomUUID()}`, responseType: 'blob' });
  await Promise.all([
    answered(),
    expect(portalPage).rejects.toMatchObject({ code: 'unreachable' }),
  ]);

  wifi.fate = () => 'lost';
  app.get('/tags').catch(() => {});
  await new Promise(resolve => app.store.subscribe(resolve));
  expect(isOffline()).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();

  wifi.fate = () => 'passes';
  await answered();
  stop();
  expect(onReturn).toHaveBeenCalledTimes(1);
});
