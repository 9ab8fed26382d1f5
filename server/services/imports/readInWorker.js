import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../../rules/errors/index.js';

// A small file can describe a sheet of millions of cells. These stop it, and spare the server.
const MAX_HEAP_MEGABYTES = 256;
const MAX_SECONDS = 60;

async function read(bytes, options) {
  const worker = new Worker(new URL('./listWorker.js', import.meta.url), {
    workerData: { bytes, options },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES, maxYoungGenerationSizeMb: 8 },
  });
  try {
    const signal = AbortSignal.timeout(MAX_SECONDS * 1000);
    const [{ list, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw new Refusal(...refusal);
    return list;
  } catch (error) {
    const isOverLimit = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code);
    throw isOverLimit ? new Refusal('import_too_big_unpacked') : error;
  } finally {
    await worker.terminate();
  }
}

let previous = Promise.resolve();

/** One file at a time. Gives the list with its patients as `slices`, each a JSON text. */
export function readInWorker(bytes, options) {
  const result = previous.then(() => read(bytes, options));
  previous = Promise.allSettled([result]).then(() => {});
  return result;
}
