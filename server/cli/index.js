#!/usr/bin/env node
// The afib-doctor command. Each subcommand loads only what it needs.
import { createRequire } from 'node:module';
import { program } from 'commander';
import { readSettings } from '../config/settings.js';
import { explain } from './explain.js';
import { addPatientCommands } from './patient/commands.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const withSettings =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](readSettings(process.env), ...args);

program.name('afib-doctor').description('The Atrial Fibrillation Doctor server').version(version);

program
  .command('serve')
  .description('run the server and the browser app')
  .action(withSettings('./serve.js', 'serve'));

program
  .command('demo')
  .description('run a fictional studio with simulated patients, in a temporary folder')
  .action(async () => (await import('./demo.js')).demo());

program
  .command('backup <file>')
  .description('write all data and images to one new file; the server may be running')
  .action(withSettings('./backup.js', 'backUpTo'));

program
  .command('restore <file>')
  .description('check a backup, and load it into an empty database of either kind')
  .option('--check', 'only check it')
  .action(withSettings('./backup.js', 'restoreFrom'));

program
  .command('studios')
  .description('list the studios and their owners')
  .action(withSettings('./studios.js', 'printStudios'));

program
  .command('owner <email>')
  .description('make a member the owner of their studio')
  .option('--studio <id>', 'for someone who is in no studio: the one to join and own')
  .action(withSettings('./studios.js', 'changeOwner'));

addPatientCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const advice = explain(error);
  if (!advice) throw error;
  program.error(advice);
}
