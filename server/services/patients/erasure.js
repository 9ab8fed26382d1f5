// Takes a deleted patient's id out of the stored audiences, which no foreign key reaches.
import { randomUUID } from 'node:crypto';

// The JSON columns that list patients.
const LISTS = [
  ['broadcasts', 'audience'],
  ['broadcasts', 'audienceChange'],
  ['audienceSnapshots', 'patientIds'],
  ['enrolmentRules', 'audience'],
];

/** An id that names nobody takes its place, so that each list still says how many were picked. */
export async function eraseFromAudiences(scope, patientId) {
  for (const [table, column] of LISTS) {
    await scope[table].update(
      {},
      {},
      {
        set: { [column]: `REPLACE(${column}, :patientId, :nobody)` },
        where: [`INSTR(${column}, :patientId) > 0`],
        params: { patientId, nobody: randomUUID() },
      },
    );
  }
}
