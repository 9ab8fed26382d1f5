// Autolinking and codegen, which both native builds start with, and which need no SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../commands.js';

export const APP = path.join(ROOT, 'mobile');
export const REACT_NATIVE = path.join(ROOT, 'node_modules/react-native');

const CLI = path.join(REACT_NATIVE, 'cli.js');

export const readAutolinking = () =>
  JSON.parse(execFileSync(process.execPath, [CLI, 'config'], { cwd: APP }));

export const filesIn = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name));

/** The folder of each package in the lock file that has a podspec, and so native code. */
export function nativePackages() {
  const { packages } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map(folder => path.join(ROOT, folder))
    .filter(folder => folder !== REACT_NATIVE && fs.existsSync(folder))
    .filter(folder => fs.readdirSync(folder).some(name => name.endsWith('.podspec')));
}

/** Only the app's direct dependencies are linked, and only one copy of each. */
export const unlinked = (folders, { dependencies }) =>
  folders.flatMap(folder => {
    const linked = Object.values(dependencies).find(({ root }) => root === folder);
    return ['android', 'ios']
      .filter(platform => !linked?.platforms[platform])
      .map(platform => `${path.relative(ROOT, folder)} is not linked on ${platform}`);
  });

/** Generates both platforms' code in `folder`, or throws. */
export function runCodegen(autolinking, folder) {
  // Given this file, as by `pod install`, codegen leaves out React Native's own specs. It would
  // write their code into node_modules, whatever output folder it is told.
  const linked = path.join(folder, 'build/generated/autolinking/autolinking.json');
  fs.mkdirSync(path.dirname(linked), { recursive: true });
  fs.writeFileSync(linked, JSON.stringify(autolinking));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [CLI, 'codegen', '--platform', 'all', '--outputPath', folder],
    // It never removes its temporary folders.
    { cwd: APP, env: { ...process.env, TMPDIR: folder }, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`Codegen failed.\n${stdout.slice(-1500)}${stderr}`);
}
