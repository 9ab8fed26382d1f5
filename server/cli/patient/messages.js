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

const lineOf = message =>
  messageLine(message.withdrawnAt ? { ...message, text: '[withdrawn]' } : message);

/** Prints messages, oldest first, and reports them as read. */
export async function receiveMessages(app, messages) {
  printLines(messages.map(lineOf), 'No messages yet.');
  if (messages.length > 0) await app.post('/companion/messages/read', { seq: messages.at(-1).seq });
}

export async function showMessages(options) {
  const app = appOf(options);
  await receiveMessages(app, (await app.getAll('/companion/messages')).reverse());
}
