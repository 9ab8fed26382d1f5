import { createClinic } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { enterThread } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('times that are already drawn follow a change of the studio’s zone', async () => {
  server.setTime('2027-03-01T02:15:00Z');
  const { owner, addLinkedPatient } = await createClinic(server, { timeZone: 'Asia/Shanghai' });
  const { app } = await addLinkedPatient();
  await app.post('/companion/messages', { text: 'Hello' });
  const phone = await phones.of(owner);
  await phone.sees(/10:15/);

  await owner.patch('/studio', { timeZone: 'Asia/Tokyo' });
  await phone.sees(/11:15/);

  await enterThread(phone);
  await phone.sees(/11:15/);
  await owner.patch('/studio', { timeZone: 'Asia/Kathmandu' });
  await phone.sees(/08:00/);
  await phone.seesNo(/11:15/);
});
