import fs from 'node:fs/promises';
import sharp from 'sharp';
import { codeOf } from '../support/expectations.js';
import { blankPicture, PICTURE } from '../support/pictures.js';
import { createWorld } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const download = async (client, url) =>
  sharp((await client.http.get(url, { responseType: 'arraybuffer' })).data).metadata();

test('a photo is stored upright, without its location, and with a thumbnail', async () => {
  const { owner } = await createWorld(server);
  const photo = await blankPicture(1200, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { url } = await owner.upload('/images', photo);
  const stored = await download(owner, url);
  expect([stored.width, stored.height, stored.exif]).toEqual([600, 1200, undefined]);
  expect((await download(owner, `${url}?size=thumb`)).height).toBe(480);
});

test('a HEIC photo arrives as a picture', async () => {
  const { owner } = await createWorld(server);
  const photo = await fs.readFile(new URL('../support/redAndBlue.heic', import.meta.url));
  const { url } = await owner.upload('/images', photo);
  expect(await download(owner, url)).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  const { data } = await owner.http.get(url, { responseType: 'arraybuffer' });
  const pixels = await sharp(data).raw().toBuffer();
  const isLit = pixel => [...pixel].map(value => value > 127);
  expect([pixels.subarray(0, 3), pixels.subarray(-3)].map(isLit)).toEqual([
    [true, false, false],
    [false, false, true],
  ]);
  expect(await codeOf(owner.upload('/images', photo.subarray(0, -60)))).toBe('not_an_image');
});

test('a picture of more than 60 megapixels is refused', async () => {
  const { owner } = await createWorld(server);
  const jpeg = await blankPicture().jpeg().toBuffer();
  // Only the size in the header is raised: the refusal has to come before any decoding.
  const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(7000, size);
  jpeg.writeUInt16BE(9000, size + 2);
  expect(await codeOf(owner.upload('/images', jpeg))).toBe('too_many_pixels');
});

test('a drawing with scripts is not a picture', async () => {
  const { owner } = await createWorld(server);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><script/></svg>';
  expect(await codeOf(owner.upload('/images', svg))).toBe('not_an_image');
});

test('a patient sees a staff image once it is sent to them, and cannot pass it on', async () => {
  const world = await createWorld(server);
  const { app } = await world.patient();
  const { url: imageUrl } = await world.image();
  const neighbour = await world.addLinkedPatient();
  const replyTo = ({ threadId }) =>
    world.owner.post(`/consultations/${threadId}/replies`, { imageUrl });
  expect(await codeOf(app.get(imageUrl))).toBe('not_found');
  await replyTo(await world.message());
  expect((await download(app, imageUrl)).format).toBe('jpeg');
  expect(await codeOf(neighbour.app.get(imageUrl))).toBe('not_found');
  expect(await codeOf(app.post('/companion/messages', { imageUrl }))).toBe('not_found');
  expect(
    await codeOf(replyTo(await neighbour.app.post('/companion/messages', { text: 'Hi' }))),
  ).toBe('image_of_other_patient');
});

test('a picture for a patient is deleted with them, though it was never sent', async () => {
  const world = await createWorld(server);
  const { owner } = world;
  const { id, name } = await world.addLinkedPatient();
  const uploadAs = member => member.upload(`/images?patientId=${id}`, PICTURE);
  const storedFiles = () => fs.readdir(`${server.runtime.settings.dataDir}/images`);
  const before = await storedFiles();

  const { url } = await uploadAs(owner);
  expect(await codeOf(uploadAs((await createWorld(server)).owner))).toBe('not_found');
  await owner.delete(`/patients/${id}`, { confirmName: name });
  expect(await codeOf(owner.get(url))).toBe('not_found');
  expect(await codeOf(uploadAs(owner))).toBe('not_found');
  expect(await storedFiles()).toEqual(before);
});
