// The child process that parses a list. It exits once the server has the result, or has gone.
import chunk from 'lodash/chunk.js';
import { Refusal } from '../../../rules/errors/index.js';
import { readPatientList } from './patientList.js';
import { inSavingOrder } from './savingOrder.js';

const ROWS_PER_SLICE = 50;

process.on('message', async ({ bytes, options }) => {
  try {
    const { patients, ...others } = await readPatientList(bytes, options);
    // As text, so that the server can unpack each slice when its turn comes.
    const slices = chunk(inSavingOrder(patients), ROWS_PER_SLICE).map(slice =>
      JSON.stringify(slice),
    );
    process.send({ list: { slices, ...others } });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    process.send({ refusal: [error.code, error.details] });
  }
});
