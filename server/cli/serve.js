import { startServer } from '../index.js';
import { runUntilStopped } from './runUntilStopped.js';

export async function serve(settings) {
  const { url } = await runUntilStopped(startServer, settings);
  console.log(`AF Doctor is ready. Open ${url}/app/`);
  if (!settings.smtpUrl) {
    console.log('SMTP_URL is not set, so sign-in codes appear here.');
    console.log('Without it, nobody can be woken by e-mail for an urgent concern.');
  } else if (!settings.publicUrl) {
    console.log('PUBLIC_URL is not set, so e-mails about urgent concerns carry no link.');
  }
}
