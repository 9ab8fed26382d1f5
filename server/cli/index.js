#!/usr/bin/env node
// The afib-doctor command. Each subcommand loads only what it needs.
import { program } from 'commander';
import { readSettings, SetupError } from '../config/settings.js';

program.name('afib-doctor').description('The Atrial Fibrillation Doctor server');

program
  .command('serve')
  .description('run the server and the browser app')
  .action(async () => (await import('./serve.js')).serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
