import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createClinic } from '../support/clinic.js';
import { startCommand } from '../support/command.js';
import { eventually } from '../support/expectations.js';
import { PICTURE } from '../support/pictures.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const inFolder = (...names) => path.join(server.settings.dataDir, ...names);

function newProfile() {
  const profile = randomUUID();
  const env = { XDG_CONFIG_HOME: inFolder(), HOST: '127.0.0.1', PORT: new URL(server.url).port };
  const start = (args, input) =>
    startCommand(['patient', ...args, '--profile', profile], { env, input });
  return { profile, start, run: (args, input) => start(args, input).ended };
}

async function linkedPatient() {
  const clinic = await createClinic(server);
  const patient = await clinic.addPatient();
  const terminal = newProfile();
  expect(await terminal.run(['link', patient.inviteCode, patient.birthDate])).toMatchObject({
    code: 0,
    stderr: '',
  });
  return { ...clinic, ...terminal, file: `/patients/${patient.id}` };
}

const failure = cause => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)),
});

test('writes with a picture, and reads the reply after its token has expired', async () => {
  const { owner, profile, run } = await linkedPatient();
  await fs.writeFile(inFolder('ecg.png'), PICTURE);
  await run(['write', 'My', 'ECG', '--image', inFolder('ecg.png')]);
  const [thread] = await owner.getAll('/consultations');
  await owner.post(`/consultations/${thread.id}/replies`, { text: 'Thank you.' });
  server.passTime({ hours: 1 });
  expect((await run(['messages'])).stdout).toMatch(/You: My ECG \[image\]\n.* Dr Lin: Thank you\./);
  const { mode } = await fs.stat(inFolder('afib-doctor', 'patients', `${profile}.json`));
  expect(mode.toString(8)).toBe('100600');
});

test('answers a form from a pipe, and is asked only what applies', async () => {
  const { owner, today, file, run } = await linkedPatient();
  const { id: templateId } = await owner.post('/templates', {
    title: 'Check',
    questions: [
      { id: 'bled', text: 'Bleeding', type: 'yesno' },
      { id: 'where', text: 'Where', type: 'text', showIf: { questionId: 'bled', equals: true } },
      { id: 'felt', text: 'Felt', type: 'multi', options: ['Dizzy', 'Tired', 'Faint'] },
      { id: 'inr', text: 'INR', type: 'number' },
      { id: 'more', text: 'More', type: 'text' },
    ],
  });
  await owner.post('/assignments', { templateId, audience: { type: 'all' }, dueDate: today() });
  const [listed, mistyped, cutShort] = await Promise.all([
    run(['forms']),
    run(['answer'], 'n\n9\n'),
    run(['answer'], 'y\n'),
  ]);
  expect(listed.stdout).toContain(`1. Check, due ${today()}`);
  expect(mistyped).toMatchObject(failure('"Felt"'));
  expect(cutShort).toMatchObject(failure('ended at "Where"'));
  await run(['answer', '1'], 'n\n1, tired\n2.4\n\n');
  expect(await owner.getAll(`${file}/records`)).toMatchObject([
    { body: 'Bleeding: No\nFelt: Dizzy, Tired\nINR: 2.4\nMore: Not answered' },
  ]);
});

test('uploads readings, or none if one is impossible', async () => {
  const { owner, file, run } = await linkedPatient();
  const [refused, uploaded] = await Promise.all([
    run(['reading', '--bp', '120/80', '--spo2', '20']),
    run(['reading', '--bp', '150/95', '--pulse', '88']),
  ]);
  expect(refused).toMatchObject(failure('spo2'));
  expect(uploaded.stdout).toContain('150/95 mmHg (flagged)');
  expect(await owner.getAll(`${file}/readings`)).toMatchObject([
    { systolic: 150, pulse: 88, source: 'patient' },
  ]);
});

test('receives notices from the list and live, until the link ends', async () => {
  const { owner, file, run, start } = await linkedPatient();
  const send = text => owner.post('/broadcasts', { audience: { type: 'all' }, text });
  await send('Earlier');
  expect((await run(['notices'])).stdout).toContain('Notice from Dr Lin: Earlier');
  const { child, output, ended } = start(['listen']);
  try {
    await eventually(() => expect(output.stdout).toContain('Listening'));
    await send('Live');
    await eventually(async () =>
      expect(await owner.getAll('/broadcasts')).toMatchObject([{ readCount: 1 }, { readCount: 1 }]),
    );
    await owner.post(`${file}/invite-code`);
    expect(await ended).toMatchObject(failure('link has ended'));
    expect(output.stdout.match(/Notice.*/g)).toEqual(['Notice from Dr Lin: Live']);
  } finally {
    child.kill();
  }
});

test('a failure is one line that names its cause', async () => {
  const { run } = newProfile();
  const link = ['link', 'OOOOOO', '1950-03-05'];
  expect(
    await Promise.all([run(['messages']), run(link), run([...link, '--server', '??'])]),
  ).toMatchObject([failure('not linked'), failure('match no patient'), failure('--server')]);
  await server.pause();
  const unreachable = await run([...link, '--server', server.url]);
  await server.resume();
  expect(unreachable).toMatchObject(failure(`reach the server at ${server.url}`));
});
