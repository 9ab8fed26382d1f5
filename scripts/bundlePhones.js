// Makes both phones' production bundles and compiles them, without a release's slow optimising.
// This catches imports and syntax that only the browser accepts.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { unstable_buildBundleWithConfig as buildBundle } from '@react-native/community-cli-plugin';
import { loadConfig, mergeConfig } from 'metro';
import { ROOT } from './commands.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);

process.chdir(path.join(ROOT, 'mobile'));
const config = mergeConfig(await loadConfig(), {
  // In one process, the second bundle reuses most of the first.
  maxWorkers: 1,
  transformerPath: path.join(ROOT, 'scripts/sharedTransformer.cjs'),
  // Errors are thrown, so this only hides the banner.
  reporter: { update() {} },
});

async function bundleFor(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  const options = {
    platform,
    dev: false,
    minify: false,
    unstableTransformProfile: 'default',
    entryFile: 'index.js',
    bundleOutput: bundle,
    assetsDest: path.join(folder, platform),
  };
  // What `react-native bundle` runs.
  await buildBundle(options, config);
  execFileSync(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, bundle], {
    stdio: 'inherit',
  });
  console.log(`${platform}: ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`);
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-bundles-'));
try {
  for (const platform of ['android', 'ios']) await bundleFor(platform, scratch);
} finally {
  fs.rmSync(scratch, { recursive: true });
}
