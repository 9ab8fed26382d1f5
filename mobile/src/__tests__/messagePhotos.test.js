// The photos of drafts and unsent messages, through restarts, purged files and an update.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { devicesForThisFile, PICTURE } from '../../jest/devices';
import { photosForThisFile } from '../../jest/photos';

const world = devicesForThisFile();
const folder = photosForThisFile();

// Each restart loads these afresh.
const keepPhoto = uri => require('../services/messagePhotos').keepPhoto({ ...PICTURE, uri });
const uploadPhoto = photo => require('../services/images').uploadPhoto(photo, {});

const saveDraft = ({ app }, roomId, value, meta) =>
  app.store.dispatch({
    type: 'drafts/draftSaved',
    payload: { key: `photos:${roomId}`, value },
    meta,
  });

function queueMessage({ app }, picked) {
  app.store.dispatch({ type: 'outbox/messageQueued', payload: { id: randomUUID(), picked } });
  return app.flushStore();
}

const unsentPhoto = ({ app }) => app.store.getState().outbox[0].picked;
const storedCount = async ({ app }) => (await app.encryptedStorage.list('kept:')).length;

async function until(condition) {
  while (!(await condition())) await new Promise(resolve => setTimeout(resolve, 5));
}

const untilFilesAreGone = () => until(() => folder.files().length === 0);

async function onePhone() {
  const { phones, ...clinic } = await world.createClinic(1);
  return { phone: phones[0], ...clinic };
}

test('a photo is sent after a restart without its file, and cannot be read in the stored bytes', async () => {
  const { phone } = await onePhone();
  await queueMessage(phone, keepPhoto(folder.addPhoto('ecg.png')));
  await untilFilesAreGone();

  await phone.restart();

  expect(phone.storedText()).not.toContain(PICTURE.uri.slice(-40));
  expect((await phone.app.readPicture(unsentPhoto(phone).url)).uri).toBe(PICTURE.uri);
  expect(await uploadPhoto(unsentPhoto(phone))).toMatch(/^\/images/);
});

test('a photo keeps its file until its bytes are stored, which the next start finishes', async () => {
  const { phone } = await onePhone();
  const { bulk } = phone.disk;
  const photo = { url: 'kept:1', uri: folder.addPhoto('ecg.png') };
  saveDraft(phone, 'room', [photo]);
  await phone.app.flushStore();

  bulk.isFull = true;
  // redux-persist reports each failed write there.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await phone.restart();
  await until(() => phone.app.store.getState().connection.isStorageFailing);
  expect((await phone.app.readPicture(photo.url)).uri).toBe(PICTURE.uri);
  expect(folder.files()).toEqual(['ecg.png']);

  bulk.isFull = false;
  await phone.restart();
  await untilFilesAreGone();
  expect(await storedCount(phone)).toBe(1);
});

test.each([
  ['a temporary file', () => folder.addPhoto('ecg.png')],
  [
    'a file that iOS moved at the update',
    () =>
      folder.addPhoto('ecg.png') &&
      'file:///private/var/mobile/Containers/Data/Application/0A1B-2C3D/tmp/ecg.png',
  ],
  ['a browser’s data uri', () => PICTURE.uri],
])('a message that 0.1.0 stored with %s opens and is sent', async (_, pick) => {
  const { phone } = await onePhone();
  await queueMessage(phone, { ...PICTURE, uri: pick() });

  await phone.restart();
  expect((await phone.app.readPicture(unsentPhoto(phone).url)).uri).toBe(PICTURE.uri);
  await untilFilesAreGone();
  await phone.app.flushStore();

  await phone.restart();
  expect(await uploadPhoto(unsentPhoto(phone))).toMatch(/^\/images/);
});

test('a photo that is gone, or cannot be read for now, says so and asks nothing of the server', async () => {
  const { phone } = await onePhone();
  const uri = folder.addPhoto('purged.png');
  await queueMessage(phone, { ...PICTURE, uri });
  fs.rmSync(new URL(uri));
  const damaged = keepPhoto(folder.addPhoto('ecg.png'));
  await queueMessage(phone, damaged);
  await untilFilesAreGone();
  await phone.restart();
  phone.disk.bulk.failsToRead = key => key.endsWith(damaged.url);
  phone.wifi.delivered = [];

  await expect(uploadPhoto(unsentPhoto(phone))).rejects.toMatchObject({ code: 'picture_lost' });
  await expect(uploadPhoto(damaged)).rejects.toMatchObject({ code: 'picture_unreadable' });
  expect(phone.wifi.delivered).toEqual([]);

  delete phone.disk.bulk.failsToRead;
  expect(await uploadPhoto(damaged)).toMatch(/^\/images/);
});

test('a draft’s photo outlasts the clean-up of abandoned pictures, and goes with its patient', async () => {
  const { phone, file } = await onePhone();
  const photo = keepPhoto(folder.addPhoto('ecg.png'));
  saveDraft(phone, file.id, [photo]);
  await untilFilesAreGone();
  await phone.app.stagePicture(PICTURE);
  expect(await storedCount(phone)).toBe(2);

  phone.clockErrorMs = 48 * 3600000;
  await phone.restart();
  await until(async () => (await storedCount(phone)) < 2);
  expect((await phone.app.readPicture(photo.url)).uri).toBe(PICTURE.uri);

  await phone.app.purgePatients([file.id]);
  await until(async () => (await storedCount(phone)) === 0);
});

test('a photo that another tab takes out of the draft is left for that tab to send', async () => {
  const { phone } = await onePhone();
  const [sent, removed] = [keepPhoto(PICTURE.uri), keepPhoto(PICTURE.uri)];
  saveDraft(phone, 'room', [sent, removed]);
  await until(async () => (await storedCount(phone)) === 2);

  saveDraft(phone, 'room', [removed], { isShared: true });
  saveDraft(phone, 'room', null);

  await until(async () => (await storedCount(phone)) < 2);
  expect((await phone.app.readPicture(sent.url)).uri).toBe(PICTURE.uri);
});
