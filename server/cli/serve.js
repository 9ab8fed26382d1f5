import { startServer } from '../index.js';
import { runUntilStopped } from './runUntilStopped.js';

export async function serve(settings) {
  const { url } = await runUntilStopped(startServer, settings);
  console.log(`AF Doctor is ready. Open ${url}/app/`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes appear here.');
}
