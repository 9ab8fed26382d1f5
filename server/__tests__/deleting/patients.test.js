import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../../config/dataFolder.js';
import { addLinked, archive, erase, noticesOf, send } from '../support/broadcasts.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually } from '../support/expectations.js';
import { clinicWithForm, only } from '../support/followUps.js';
import { PICTURE } from '../support/pictures.js';
import { imagesIn } from '../support/storedData.js';
import { serverForThisFile } from '../support/testServer.js';

// Midday in the studios, so that only the test which asks for it meets the night's vacuum.
const server = serverForThisFile({ startsAt: '2030-03-01T04:00:00Z' });
const sendAt = '2030-06-01T09:00:00';
const onSqlite = process.env.TEST_DATABASE_URL ? describe.skip : describe;

const upload = async member => (await member.upload('/images', PICTURE)).url;
const isOnDisk = url =>
  Object.keys(imagesIn(server.settings)).some(file => file.startsWith(path.basename(url)));
const textsOf = async member => (await member.getAll('/broadcasts')).map(({ text }) => text).sort();

test('notices to the patient alone go with them, in every state, and so do their pictures', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const pictures = [];
  async function sendWithPicture(fields) {
    pictures.push(await upload(owner));
    return send(owner, { audience: only(ai), imageUrl: pictures.at(-1), ...fields });
  }
  const request = { id: randomUUID(), audience: only(ai), text: 'Ai, stop warfarin.' };
  await send(owner, request);
  const wrong = await sendWithPicture();
  await sendWithPicture({ audience: undefined, correctsId: wrong.id });
  await owner.post(`/broadcasts/${(await sendWithPicture({ sendAt })).id}/cancel`);
  const scheduled = await sendWithPicture({ sendAt });
  pictures.push(await upload(owner));
  await owner.patch(`/broadcasts/${scheduled.id}`, { imageUrl: pictures.at(-1) });
  await send(owner, { audience: only(bo), text: 'For Bo.' });
  await send(owner, { text: 'For all.' });

  await erase(owner, ai);

  expect(await textsOf(owner)).toEqual(['For Bo.', 'For all.']);
  await eventually(() => expect(pictures.filter(isOnDisk)).toEqual([]));
  for (const url of pictures) expect(await codeOf(owner.get(url))).toBe('not_found');
  expect(await server.tablesFor(clinic).audienceSnapshots.count({})).toBe(0);
  expect(await codeOf(send(owner, request))).toBe('not_found');
});

test('a notice to several stays until the last of them is deleted', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const toBoth = await send(owner, { audience: only(ai, bo), text: 'For both.' });
  await send(owner, { audience: { ...only(ai, bo), exclude: { patientIds: [bo.id] } } });
  await send(owner, { text: 'For all.' });
  await archive(owner, bo);

  await erase(owner, ai);
  expect(await noticesOf(bo)).toMatchObject([{ text: 'For all.' }, { id: toBoth.id }]);
  expect(await textsOf(owner)).toEqual(['For all.', 'For both.']);
  await erase(owner, bo);
  expect(await textsOf(owner)).toEqual(['For all.']);
});

test('a picture that something else shows is kept', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const { threadId } = await bo.app.post('/companion/messages', { text: 'Hello' });
  const record = { date: clinic.today(), type: 'visit', symptoms: 'None' };
  const uses = [
    imageUrl => send(owner, { audience: only(bo), imageUrl }),
    imageUrl => owner.post('/saved-notices', { title: 'Diet', text: 'Eat well.', imageUrl }),
    imageUrl => owner.post(`/consultations/${threadId}/replies`, { text: 'See this.', imageUrl }),
    attachmentUrl => owner.post(`/patients/${bo.id}/records`, { ...record, attachmentUrl }),
  ];
  const pictures = [];
  for (const use of uses) {
    pictures.push(await upload(owner));
    await send(owner, { audience: only(ai), imageUrl: pictures.at(-1) });
    await use(pictures.at(-1));
  }
  await erase(owner, ai);
  for (const url of pictures) expect((await owner.http.get(url)).status).toBe(200);
});

/** A patient with something in every part of the file. Each of `secrets` is found nowhere else. */
async function patientWithSecrets() {
  const clinic = await clinicWithForm(server);
  const { owner } = clinic;
  const secrets = [];
  const secret = () => {
    secrets.push(`q${randomUUID().replace(/[-\d]/g, 'z').slice(0, 14)}`.toLowerCase());
    return secrets.at(-1);
  };
  const idNumber = `E${String(Math.random()).slice(2, 14)}`;
  secrets.push(idNumber);
  const patient = await clinic.addLinkedPatient({ id: randomUUID(), name: secret(), idNumber });
  const post = (caller, url, body) => caller.post(url, { id: randomUUID(), ...body });
  const { threadId } = await post(patient.app, '/companion/messages', {
    text: `Chest pain ${secret()}`,
  });
  await post(owner, `/consultations/${threadId}/replies`, { text: secret() });
  await post(owner, `/consultations/${threadId}/notes`, { text: secret() });
  const ids = (await owner.getAll('/concerns')).map(({ id }) => id);
  await post(owner, '/concerns/resolve', { ids, note: secret() });
  const record = { date: clinic.today(), type: 'visit', symptoms: secret() };
  await post(owner, `/patients/${patient.id}/records`, record);
  await clinic.send(only(patient), { id: randomUUID() });
  const [form] = await clinic.assignmentsOf(patient);
  await post(patient.app, `/companion/assignments/${form.id}/submit`, {
    answers: { bled: true, where: secret() },
  });
  await post(owner, '/broadcasts', { audience: only(patient), text: secret() });
  await post(owner, '/broadcasts', { audience: only(patient), text: secret(), sendAt });
  const chat = await post(owner, '/conversations', {
    memberIds: [(await clinic.addMember()).user.id],
  });
  await post(owner, `/conversations/${chat.id}/messages`, { patientId: patient.id });
  await server.runJobs();
  return { ...clinic, patient, secrets };
}

test('no row keeps anything that was written by or about the patient', async () => {
  const { owner, studio, patient, secrets } = await patientWithSecrets();
  async function secretsInRows() {
    const tables = Object.values(server.tablesFor({ studio }));
    const rows = JSON.stringify(await Promise.all(tables.map(table => table.findAll({}))));
    return secrets.filter(secret => rows.includes(secret));
  }
  expect(await secretsInRows()).toEqual(secrets);
  await erase(owner, patient);
  expect(await secretsInRows()).toEqual([]);
});

onSqlite('the database’s files, while the server runs', () => {
  const file = () => databaseFile(server.settings.dataDir);
  // Read by another process: closing a file here would drop this one's locks on it.
  const inFiles = texts =>
    texts.filter(text => spawnSync('grep', ['-qaF', text, file(), `${file()}-wal`]).status === 0);

  test('hold nothing of a patient once the deletion is answered', async () => {
    const { owner, patient, secrets } = await patientWithSecrets();
    expect(inFiles(secrets)).toEqual(secrets);
    await erase(owner, patient);
    expect(inFiles(secrets)).toEqual([]);
  });

  test('are cleared when a backup that was reading them ends, and nothing waits for it', async () => {
    const { owner, addPatient, patient, secrets } = await patientWithSecrets();
    await server.runtime.database.driver.snapshot(async read => {
      const names = () => [...read('SELECT name FROM patients')].flat();
      expect(names()).toContain(patient.name);
      await erase(owner, patient);
      await server.runJobs();
      await addPatient();
      expect(names()).toContain(patient.name);
      expect(inFiles(secrets)).not.toEqual([]);
    });
    await server.runJobs();
    await eventually(() => expect(inFiles(secrets)).toEqual([]));
  });

  test('lose the stray copies in unused space the night after a deletion, as writes go on', async () => {
    const { owner, addPatient } = await createClinic(server);
    const stray = `stray ${randomUUID()}`;
    function leaveStrayCopy() {
      const careless = new Sqlite(file());
      careless.prepare("INSERT INTO tombstones VALUES (?, '')").run(stray);
      careless.prepare('DELETE FROM tombstones WHERE id = ?').run(stray);
      careless.close();
    }
    await erase(owner, await addPatient());
    leaveStrayCopy();
    server.runtime.database.scrubber.emptyLog();
    await server.runJobs();
    expect(inFiles([stray])).toEqual([stray]);

    server.setTime('2030-03-01T19:10:00Z');
    await Promise.all([server.runJobs(), addPatient(), addPatient()]);
    expect(inFiles([stray])).toEqual([]);
    expect(await owner.getAll('/patients')).toHaveLength(2);

    leaveStrayCopy();
    await server.runJobs();
    expect(inFiles([stray])).toEqual([stray]);
  });
});
