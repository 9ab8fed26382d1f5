// Takes a deleted patient's id out of the stored audiences, which no foreign key reaches.
import { randomUUID } from 'node:crypto';

// The JSON columns that list patients.
const LISTS = [
  ['broadcasts', 'audience'],
  ['broadcasts', 'audienceChange'],
  ['expected_audiences', 'patientIds'],
  ['enrolment_rules', 'audience'],
];

/** An id that names nobody takes its place, so that each list still says how many were picked. */
export async function eraseFromAudiences(scope, patientId) {
  for (const [table, column] of LISTS) {
    await scope.execute(
      `UPDATE ${table} SET ${column} = REPLACE(${column}, :patientId, :nobody)
      WHERE studioId = :studioId AND INSTR(${column}, :patientId) > 0`,
      { patientId, nobody: randomUUID() },
    );
  }
}
