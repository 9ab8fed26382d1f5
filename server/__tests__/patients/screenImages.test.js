import sharp from 'sharp';
import { codeOf } from '../support/expectations.js';
import { blankPicture, PICTURE } from '../support/pictures.js';
import { createWorld } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();

async function upload(width, height) {
  const { owner } = await createWorld(server);
  const { url } = await owner.upload('/images', await blankPicture(width, height).png().toBuffer());
  return async size =>
    (await owner.http.get(`${url}?size=${size}`, { responseType: 'arraybuffer' })).data;
}

test('a picture too large for a phone is shrunk to 4,096 px for it, and stays whole', async () => {
  const download = await upload(600, 6000);
  const [screen, full] = [await download('screen'), await download('full')];
  expect(await sharp(screen).metadata()).toMatchObject({ width: 410, height: 4096 });
  expect(await sharp(full).metadata()).toMatchObject({ width: 600, height: 6000 });
});

test('a picture that a phone can draw is not encoded again', async () => {
  const download = await upload(4096, 300);
  expect((await download('screen')).equals(await download('full'))).toBe(true);
});

test('a patient cannot see at this size a picture that was not sent to them', async () => {
  const { owner, patient } = await openThread(server);
  const { url } = await owner.upload('/images', PICTURE);
  expect(await codeOf(patient.app.get(`${url}?size=screen`))).toBe('not_found');
});
