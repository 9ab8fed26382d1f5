// Makes both phones' production bundles and compiles them, without a release's slow optimising.
// This catches imports and syntax that only the browser accepts.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from './commands.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
const reactNative = path.join(ROOT, 'node_modules/react-native/cli.js');

const run = (program, options) =>
  execFileSync(program, options, { cwd: path.join(ROOT, 'mobile'), stdio: 'inherit' });

function bundleFor(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  run(process.execPath, [
    reactNative,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${path.join(folder, platform)}`,
  ]);
  run(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, bundle]);
  console.log(`${platform}: ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`);
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-bundles-'));
try {
  for (const platform of ['android', 'ios']) bundleFor(platform, scratch);
} finally {
  fs.rmSync(scratch, { recursive: true });
}
