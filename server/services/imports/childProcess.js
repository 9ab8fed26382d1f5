// Reads a patient list in a process of its own. A long one would block the server for seconds,
// and a thread would leave the server holding the memory that it took.
import { fork } from 'node:child_process';
import { Refusal } from '../../../rules/errors/index.js';
import { oneAtATime } from '../common/oneAtATime.js';

// A small file can describe a sheet of millions of cells. These stop it, and spare the server.
const MAX_HEAP_MEGABYTES = 256;
const MAX_SECONDS = 60;

const read = (bytes, options) =>
  new Promise((resolve, reject) => {
    const reader = fork(new URL('./listReader.js', import.meta.url), {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--max-semi-space-size=4'],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: MAX_SECONDS * 1000,
    });
    reader.once('message', ({ list, refusal }) => {
      reader.disconnect();
      if (refusal) reject(new Refusal(...refusal));
      else resolve(list);
    });
    // Either limit ends it with a signal.
    reader.once('exit', (_status, signal) =>
      reject(
        signal ? new Refusal('import_too_big_unpacked') : new Error('The list reader failed.'),
      ),
    );
    reader.on('error', reject);
    reader.send({ bytes, options });
  });

/** Gives the list with its patients as `slices`, each a JSON text. */
export const readInChildProcess = oneAtATime(read);
