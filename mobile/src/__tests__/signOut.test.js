// Signing out without the server, and answers that arrive after the session has changed.
import { devicesForThisFile } from '../../jest/devices';

const world = devicesForThisFile();

const sessionOn = phone => phone.app.store.getState().session;
const sendSignOuts = () => require('../services/session/signOuts').sendSignOuts();
const refreshStatus = async ({ refreshToken }) =>
  (
    await fetch(`${world.server.url}/auth/refresh`, {
      method: 'POST',
      body: JSON.stringify({ refreshToken }),
    })
  ).status;

test.each(['lost', 'portal', 'fails'])(
  'a sign-out whose request is %s holds after a restart, and reaches the server later',
  async fate => {
    const [phone] = (await world.createClinic(1)).phones;
    const tokens = phone.app.getTokens();
    phone.wifi.fate = () => fate;

    const signingOut = phone.app.signOut();
    expect(sessionOn(phone).user).toBeNull();
    await signingOut;
    await phone.restart();
    await sendSignOuts();

    expect(sessionOn(phone)).toMatchObject({ user: null, notice: null });
    expect(phone.app.getTokens()).toBeNull();
    expect(phone.storedText()).not.toContain(tokens.refreshToken);
    expect(await refreshStatus(tokens)).toBe(200);

    // It goes to the server that it is for, not to the one now in use.
    phone.app.store.dispatch(phone.app.settingsChanged({ serverAddress: `${phone.wifi.url}/x` }));
    phone.wifi.fate = () => 'passes';
    await sendSignOuts();
    expect(await refreshStatus(tokens)).toBe(401);
    expect(phone.disk.keychain.get('signOuts')).toBe('[]');
  },
);

test('a profile that arrives after the sign-out signs nobody in', async () => {
  const [phone] = (await world.createClinic(1)).phones;
  await phone.app.acceptUserFrom(async () => {
    const user = await phone.app.get('/me');
    await phone.app.signOut();
    return user;
  });
  expect(sessionOn(phone).user).toBeNull();
});

test('a device signed out from another says so, even after a restart, and keeps its drafts', async () => {
  const { owner, email, phones } = await world.createClinic(1);
  const [phone] = phones;
  phone.app.store.dispatch({
    type: 'drafts/draftSaved',
    payload: { key: 'thread', value: 'Dear' },
  });
  await owner('POST', '/auth/sign-out-others', {});

  await expect(phone.app.get('/me')).rejects.toMatchObject({ code: 'not_signed_in' });
  await phone.app.flushStore();
  await phone.restart();
  expect(sessionOn(phone)).toMatchObject({ user: null, notice: 'expired' });

  await phone.signIn(email);
  expect(sessionOn(phone).notice).toBeNull();
  expect(phone.app.store.getState().drafts).toEqual({ thread: 'Dear' });
});

test('deleting the studio is not called a removal, even if its first answer is lost', async () => {
  const { owner, file, phones } = await world.createClinic(1);
  const [phone] = phones;
  const deleteStudio = () => phone.app.giveUpStudio(() => phone.app.remove('/studio'));
  await expect(deleteStudio()).rejects.toMatchObject({ code: 'studio_has_patients' });
  await owner('DELETE', `/patients/${file.id}`, { confirmName: file.name });

  phone.wifi.fate = () => 'unanswered';
  await expect(deleteStudio()).rejects.toMatchObject({ code: 'unreachable' });
  phone.wifi.fate = () => 'passes';
  await deleteStudio();

  expect(sessionOn(phone)).toMatchObject({ user: { studioId: null }, notice: null });
});
