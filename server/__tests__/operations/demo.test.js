import fs from 'node:fs/promises';
import path from 'node:path';
import { createApiClient } from '../../cli/apiClient.js';
import { startCommand } from '../support/command.js';
import { codeOf, eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const ordinary = serverForThisFile();
let folder, demo, visitor, owner;

beforeAll(async () => {
  folder = await fs.mkdtemp(path.join(ordinary.settings.dataDir, 'demo-'));
  const unusable = { DATA_DIR: path.join(folder, 'real'), DATABASE_URL: 'none', SMTP_URL: 'none' };
  demo = startCommand(['demo'], {
    env: { ...unusable, HOST: '127.0.0.1', PORT: '0', TMPDIR: folder },
  });
  const [url] = await eventually(() => {
    expect(demo.output).toEqual({ stdout: expect.stringContaining('/app/'), stderr: '' });
    return /http:\/\/[\d.:]+/.exec(demo.output.stdout);
  }, 50000);
  visitor = createApiClient(url);
  const [{ email }] = await visitor.getAll('/demo/accounts');
  owner = createApiClient(url, await visitor.post('/demo/sign-in', { email }));
});
afterAll(() => demo.child.kill());

const statesIn = async list =>
  [...new Set((await owner.getAll(list)).map(({ state }) => state))].sort();

test('holds a fictional studio that has been lived in', async () => {
  expect(await owner.get('/studio')).toMatchObject({
    name: expect.stringMatching(/Fictional.*虚构/),
    inviteCode: expect.any(String),
  });
  expect(await owner.get('/patients/counts')).toEqual({ active: 24, archived: 1 });
  expect(await owner.getAll('/patients?q=zhangwei')).toHaveLength(2);
  expect(await statesIn('/consultations')).toEqual(['answered', 'closed', 'open']);
  expect(await statesIn('/assignments')).toEqual(['overdue', 'pending', 'submitted']);
});

test('its easy sign-in is for its own members, and exists in no other mode', async () => {
  const signIn = (client, email) => codeOf(client.post('/demo/sign-in', { email }));
  expect(await signIn(visitor, 'someone@clinic.example')).toBe('not_found');
  expect(await signIn(ordinary.client(), (await owner.get('/me')).email)).toBe('not_found');
  expect(await codeOf(ordinary.client().get('/demo/accounts'))).toBe('not_found');
  expect((await visitor.get('/health')).demo).toBe(true);
  expect((await ordinary.client().get('/health')).demo).toBe(false);
});

test('its patients answer replies, notices and forms', async () => {
  const [{ id, patientId }] = await owner.getAll('/consultations?state=open');
  const [template] = await owner.getAll('/templates');
  const audience = { type: 'list', ids: [patientId] };
  await owner.post(`/consultations/${id}/replies`, { text: 'We will call you.' });
  const broadcast = await owner.post('/broadcasts', { audience, text: 'Closed on Friday.' });
  await owner.post('/assignments', {
    templateId: template.id,
    audience,
    dueDate: '2199-01-01',
    includeRunning: true,
  });
  await eventually(async () => {
    expect((await owner.get(`/consultations/${id}`)).state).toBe('open');
    expect((await owner.get(`/broadcasts/${broadcast.id}`)).readCount).toBe(1);
    expect((await owner.get(`/assignments?patientId=${patientId}`)).items[0]).toMatchObject({
      dueDate: '2199-01-01',
      state: 'submitted',
    });
  }, 30000);
});

test('keeps to a folder of its own, and removes it on exit', async () => {
  expect(await fs.readdir(folder)).toEqual([expect.stringMatching(/^afib-demo-/)]);
  demo.child.kill('SIGINT');
  expect(await demo.ended).toMatchObject({ code: 0, stderr: '' });
  expect(await fs.readdir(folder)).toEqual([]);
});
