// A linked patient's server and tokens, kept in a file that only its owner can read.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseServerAddress } from '../../../rules/serverAddress.js';
import { addressOf, readHostAndPort } from '../../config/address.js';
import { SetupError } from '../../config/settings.js';
import { createApiClient, createApiClientOver } from '../apiClient.js';

function fileOf(profile) {
  if (!/^[\p{L}\p{N}_-]{1,40}$/u.test(profile)) {
    throw new SetupError('--profile takes up to 40 letters, digits, "-" and "_".');
  }
  const home = process.env.XDG_CONFIG_HOME || path.join(os.homedir(), '.config');
  return path.join(home, 'afib-doctor', 'patients', `${profile}.json`);
}

function save(file, url, tokens) {
  // Renamed into place, so that a command in another terminal never reads half of it.
  const draft = `${file}.${randomUUID()}`;
  fs.writeFileSync(draft, JSON.stringify({ url, tokens }), { mode: 0o600 });
  fs.renameSync(draft, file);
}

function serverUrl(typed) {
  if (typed !== undefined) return parseServerAddress(typed);
  const { host, port } = readHostAndPort(process.env);
  return addressOf(host, port);
}

export async function link({ profile, server }, inviteCode, birthDate) {
  const url = serverUrl(server);
  if (!url) throw new SetupError('--server must be an address, such as http://127.0.0.1:3000.');
  const file = fileOf(profile);
  // Before the code is spent: it works once.
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  save(file, url, await createApiClient(url).post('/companion/link', { inviteCode, birthDate }));
  console.log(`Linked to ${url} as profile "${profile}".`);
}

/** The API client of a linked profile. */
export function appOf({ profile }) {
  const file = fileOf(profile);
  if (!fs.existsSync(file)) {
    throw new SetupError(
      `Profile "${profile}" is not linked. Run: afib-doctor patient link <invite-code> <birth-date>`,
    );
  }
  const read = () => JSON.parse(fs.readFileSync(file, 'utf8'));
  const { url } = read();
  // Tokens are read afresh, as a command in another terminal may have renewed them.
  return createApiClientOver(url, {
    getTokens: () => read().tokens,
    saveTokens: tokens => save(file, url, tokens),
  });
}
