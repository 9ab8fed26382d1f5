// Makes both phones' production bundles and compiles them, without a release's slow optimising.
// This catches imports and syntax that only the browser accepts, and names that React Native has
// dropped.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { unstable_buildBundleWithConfig as buildBundle } from '@react-native/community-cli-plugin';
import { loadConfig, mergeConfig } from 'metro';
import { ROOT } from './commands.js';
import { isExported, namesTakenBy } from './native/scriptImports.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);

// The icon library asks for this name of a later version, and does without it.
const isOptional = ({ file, name }) => name === 'AssetRegistry' && file.includes('vector-icons');

const namesByFile = new Map();

function noteImports(module) {
  namesByFile.set(path.relative(ROOT, module.path), namesTakenBy(module));
  return true;
}

function checkImports() {
  const taken = [...namesByFile].flatMap(([file, names]) => names.map(name => ({ file, name })));
  namesByFile.clear();
  if (taken.length === 0) throw new Error('No import was found: has Metro’s output changed?');
  for (const { file, name } of taken.filter(use => !isExported(use.name) && !isOptional(use))) {
    console.error(`${file} imports ${name}, which React Native does not export.`);
    process.exitCode = 1;
  }
}

process.chdir(path.join(ROOT, 'mobile'));
const config = mergeConfig(await loadConfig(), {
  // In one process, the second bundle reuses most of the first.
  maxWorkers: 1,
  transformerPath: path.join(ROOT, 'scripts/sharedTransformer.cjs'),
  serializer: { processModuleFilter: noteImports },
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
  checkImports();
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
