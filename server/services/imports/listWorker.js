// Reads one patient list off the main thread, which a long one would block for seconds.
import { parentPort, workerData } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import { Refusal } from '../../../rules/errors/index.js';
import { readPatientList } from './patientList.js';

const ROWS_PER_SLICE = 50;

try {
  const { patients, ...others } = await readPatientList(workerData.bytes, workerData.options);
  // As text, so that the main thread can unpack each slice when its turn comes.
  const slices = chunk(patients, ROWS_PER_SLICE).map(slice => JSON.stringify(slice));
  parentPort.postMessage({ list: { slices, ...others } });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: [error.code, error.details] });
}
