#!/usr/bin/env node
// The afib-doctor command. Each subcommand loads only what it needs.
import { program } from 'commander';
import { readSettings, SetupError } from '../config/settings.js';
import { addPatientCommands } from './patient/commands.js';

program.name('afib-doctor').description('The Atrial Fibrillation Doctor server');

program
  .command('serve')
  .description('run the server and the browser app')
  .action(async () => (await import('./serve.js')).serve(readSettings(process.env)));

program
  .command('demo')
  .description('run a fictional studio with simulated patients, in a temporary folder')
  .action(async () => (await import('./demo.js')).demo());

addPatientCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
