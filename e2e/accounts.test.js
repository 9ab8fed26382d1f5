// Leaving a studio, signing out, and being told why a session ended.
import { createClinic, signIn } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { waitForStorage } from './support/storageWork.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const REMOVED = /You are no longer in your studio/;
const EXPIRED = /Your sign-in has expired/;

const sessionCount = ({ user }) => server.tablesFor().sessions.count({ userId: user.id });

test('someone who made a studio by mistake deletes it, joins their team, and is told of a removal', async () => {
  const [mistake, team] = [
    await createClinic(server, { name: 'Oops' }),
    await createClinic(server),
  ];
  const phone = await phones.of(mistake.owner, { path: 'me' });
  await phone.tap('Delete studio');
  await phone.sees('Delete Oops?');
  await phone.confirm('Delete');

  await phone.sees('Studio Setup');
  await phone.seesNo(REMOVED);
  const colourOf = name =>
    phone.control(name).evaluate(button => getComputedStyle(button.parentNode).backgroundColor);
  expect(await colourOf('Join studio')).toBe(await colourOf('Create studio'));
  await phone.fill('Invite code', team.studio.inviteCode);
  await phone.tap('Join studio');
  await phone.page.getByRole('tablist').first().waitFor();

  await team.owner.delete(`/studio/members/${mistake.owner.user.id}`);
  await phone.sees('Studio Setup', REMOVED);
});

test('signing out and leaving both warn of a draft, and leaving is not called a removal', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const { app } = await addLinkedPatient();
  const { threadId } = await app.post('/companion/messages', { text: 'Hello' });
  const phone = await phones.of(await addMember(), { path: `consultations/${threadId}` });
  await phone.fill(/^Reply/, 'Half a thought');
  await phone.tap('Back');
  await phone.tap(/^Me/);

  await phone.tap('Sign out');
  await phone.sees(/1 draft is only on this device/);
  await phone.confirm('Stay signed in');
  await phone.tap('Leave studio');
  await phone.sees(/1 draft is only on this device/);
  await phone.confirm('Leave');

  await phone.sees('Studio Setup');
  await phone.seesNo(REMOVED);
  expect((await owner.get('/studio')).members).toHaveLength(1);
});

test('a sign-out on a network that hangs is immediate, and is delivered after a restart', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'me' });
  await phone.page.route('**/auth/**', () => {});
  const hanging = phone.page.waitForRequest('**/auth/revoke');
  await phone.tap('Sign out');
  await phone.field('E-mail').waitFor();
  expect((await hanging).failure()).toBeNull();

  await waitForStorage(phone.page);
  await phone.page.goto('about:blank');
  await phone.page.unrouteAll();
  await phone.page.goto(`${server.url}/app/me`);

  await phone.field('E-mail').waitFor();
  await phone.seesNo(EXPIRED);
  await eventually(async () => expect(await sessionCount(owner)).toBe(1));
});

test('a lost phone is signed out from another, and says why', async () => {
  const { owner } = await createClinic(server);
  const lost = await phones.of(owner);
  const phone = await phones.of(owner, { path: 'me' });
  await phone.tap(/Sign out other devices/);
  await phone.confirm('Sign them out');
  await phone.sees('Your other devices are signed out');
  await lost.sees(EXPIRED);
  expect(await sessionCount(owner)).toBe(1);
});

test('a new studio’s time zone is found by its Chinese city', async () => {
  const user = await signIn(server);
  const phone = await phones.fresh({ locale: 'zh-CN', timezoneId: 'Europe/London' });
  await phone.signIn(user.user.email);
  await phone.fill('工作室名称', '心内科');
  await phone.tap(/Europe\/London/);
  await phone.fill('城市、国家或 UTC 时差', '北京');
  await phone.seesNo(/Pacific\//);
  await phone.tap(/Asia\/Shanghai/);
  await phone.tap('保存');
  await phone.sees('中国标准时间 · Asia/Shanghai · UTC+08:00');
  await phone.tap('创建工作室', phone.page);
  await eventually(async () => expect((await user.get('/studio')).timeZone).toBe('Asia/Shanghai'));
});

test('saving the profile keeps what another device changed meanwhile', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'me/profile' });
  await phone.fill('Title', 'Consultant');
  await owner.patch('/me', { displayName: 'Dr Lin Hua' });
  // The push token goes by the same route, whenever the socket connects.
  const saving = phone.page.waitForRequest(
    request => request.method() === 'PATCH' && !request.postDataJSON().pushToken,
  );
  await phone.tap('Save');
  expect((await saving).postDataJSON()).toEqual({
    title: 'Consultant',
    seen: { title: 'Cardiologist' },
  });
  await eventually(async () =>
    expect(await owner.get('/me')).toMatchObject({
      displayName: 'Dr Lin Hua',
      title: 'Consultant',
    }),
  );
});
