// Runs programs from the repository's root. It needs no package, as it runs before any is there.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../', import.meta.url));

/** Runs a command line on this terminal, and ends this process if it fails. */
export function runOrExit(command, environment = {}) {
  // Through a shell, because on Windows npm is a batch file.
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    // On standard error, which leaves `npm pack` alone to print its file's name.
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...environment },
  });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}
