// Builds the browser app, unless it was built from the same sources.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, runOrExit } from './commands.js';

const SOURCES = [
  'mobile/src',
  'mobile/web',
  'mobile/assets',
  'mobile/index.js',
  'mobile/app.json',
  'rules',
  'package-lock.json',
];
const NOT_SOURCES = ['dist', 'node_modules', '__tests__'];
const STAMP = path.join(ROOT, 'mobile/web/dist/.sources');

function filesIn(source) {
  const location = path.join(ROOT, source);
  if (!fs.statSync(location).isDirectory()) return [source];
  return fs
    .readdirSync(location)
    .filter(name => !NOT_SOURCES.includes(name))
    .sort()
    .flatMap(name => filesIn(`${source}/${name}`));
}

// Contents rather than times, which a checkout changes and a deletion does not.
function fingerprintSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesIn)) {
    hash.update(`${file}\0`).update(fs.readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

export function ensureWebApp() {
  const fingerprint = fingerprintSources();
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === fingerprint) return;
  console.error('Building the browser app.');
  runOrExit('npm run build:web --workspace mobile --global=false', { NODE_ENV: 'production' });
  fs.writeFileSync(STAMP, fingerprint);
}
