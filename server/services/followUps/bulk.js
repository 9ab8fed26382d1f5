// For statements about many assignments at once.
import { randomUUID } from 'node:crypto';

/** SQL: an id for each selected row. They count up from a random stem, which keeps indexes tidy. */
export const newIdColumn = () =>
  `CONCAT('${randomUUID().slice(0, -12)}', 100000000000 + ROW_NUMBER() OVER ())`;

export const idsOf = rows => rows.map(({ id }) => id);

export const patientIdsOf = rows => [...new Set(rows.map(({ patientId }) => patientId))];
