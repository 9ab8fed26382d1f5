// How many patients a studio has. The figures are stored until a change makes them wrong,
// since every member's list asks for them and counting takes longer as the studio grows.

const storedCounts = scope => scope.patientCounts.findOne({});

async function recount(scope) {
  const rows = await scope.patients.select({
    columns: 'status, COUNT(*) AS total',
    groupBy: 'status',
  });
  return scope.patientCounts.create(
    Object.fromEntries(rows.map(({ status, total }) => [status, total])),
  );
}

export async function countPatients(scope) {
  const { active, archived } =
    (await storedCounts(scope)) ??
    (await scope.write(async () => (await storedCounts(scope)) ?? recount(scope)));
  return { active, archived };
}

/** Call it in every write that adds, archives, restores or deletes a patient. */
export const forgetPatientCounts = scope => scope.patientCounts.destroy({});
