import fs from 'node:fs/promises';
import { SetupError } from '../../config/settings.js';
import { messageLine, printLines } from './lines.js';
import { appOf } from './profiles.js';

async function uploadImage(app, file) {
  const bytes = await fs.readFile(file).catch(({ code }) => {
    throw new SetupError(`Cannot read ${file} (${code}).`);
  });
  return (await app.upload('/companion/images', bytes)).url;
}

export async function write(options, words) {
  const app = appOf(options);
  const imageUrl = options.image && (await uploadImage(app, options.image));
  console.log(
    messageLine(await app.post('/companion/messages', { text: words.join(' '), imageUrl })),
  );
}

export async function showMessages(options) {
  const messages = await appOf(options).getAll('/companion/messages');
  printLines(messages.reverse().map(messageLine), 'No messages yet.');
}
