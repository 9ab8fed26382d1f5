// A member who follows the link in an escalation mail.
import {
  alertingForThisFile,
  createWard,
  passMinutes,
  PUBLIC_URL,
} from '../server/__tests__/support/escalation.js';
import { phonesForThisFile } from './support/browser.js';

const { server, mail } = alertingForThisFile();
const phones = phonesForThisFile(server);

test('the link opens the concern, whose steps follow live until someone takes it', async () => {
  const { raise, nurse, doctor } = await createWard(server);
  await raise();
  await passMinutes(server, 10);
  const [, path] = mail.acceptedFor(nurse)[0].text.split(`${PUBLIC_URL}/app/`);
  const phone = await phones.of(nurse, { path });
  await phone.sees('Sent to Nurse Wu', 'Next: e-mail to everyone');

  mail.treat(doctor, 'refuse');
  await passMinutes(server, 10);
  await phone.sees('Not sent yet, trying again: Dr He');
  await phone.tap(/^I’m on it/);
  await phone.sees('Not sent, and called off: Dr He', /^Escalation has stopped/);
});
