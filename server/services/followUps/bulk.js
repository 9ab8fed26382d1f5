// For statements about many assignments at once.
export const PATIENTS_PER_WRITE = 200;

export const idsOf = rows => rows.map(({ id }) => id);

export const patientIdsOf = rows => [...new Set(rows.map(({ patientId }) => patientId))];
