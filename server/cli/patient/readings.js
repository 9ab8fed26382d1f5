import { parseInput } from '../../../rules/problems/index.js';
import { readingSchema } from '../../../rules/schemas/readings.js';
import { SetupError } from '../../config/settings.js';
import { appOf } from './profiles.js';

const describe = ({ kind, systolic, diastolic, spo2, flagged }) =>
  `${kind === 'bp' ? `${systolic}/${diastolic} mmHg` : `SpO₂ ${spo2}%`}${flagged ? ' (flagged)' : ''}`;

export async function uploadReadings({ bp, spo2, pulse, ...options }) {
  if (!bp && !spo2) throw new SetupError('Give --bp, --spo2 or both.');
  const pressures = bp?.normalize('NFKC').split('/');
  if (bp && pressures.length !== 2) throw new SetupError('--bp takes two numbers, such as 128/82.');
  // Both are checked first, so that a mistake in the second does not leave the first uploaded.
  const readings = [
    bp && { kind: 'bp', systolic: pressures[0], diastolic: pressures[1], pulse },
    spo2 && { kind: 'spo2', spo2, pulse },
  ]
    .filter(Boolean)
    .map(reading => parseInput(readingSchema, reading));
  const app = appOf(options);
  for (const reading of readings) {
    console.log(`Uploaded ${describe(await app.post('/companion/readings', reading))}`);
  }
}
