// A migration's work on rows, inside a transaction that its caller commits.
import { refuseIf, requireNoOrphans } from './checks.js';

// MySQL would commit the transaction at a statement of most other kinds.
const ON_ROWS = /^\s*(SELECT|INSERT|UPDATE|DELETE|REPLACE|WITH)\b/i;

const stored = value => (typeof value === 'boolean' ? Number(value) : value);

export async function changeData(database, work) {
  let failure;
  let hasEnded = false;

  async function query(sql, values = []) {
    // A failure may have rolled the transaction back, so catching it must not let work go on.
    if (failure) throw failure;
    try {
      refuseIf(hasEnded, 'A query came after its changeData had ended. Await every query.');
      refuseIf(
        !ON_ROWS.test(sql),
        'changeData takes only SELECT, INSERT, UPDATE, DELETE, REPLACE and WITH. Change tables with the other operations.',
      );
      return await database.query(sql, values.map(stored));
    } catch (error) {
      failure = error;
      throw error;
    }
  }

  try {
    await work({ query, dialect: database.dialect });
  } finally {
    hasEnded = true;
  }
  await requireNoOrphans(database);
  if (failure) throw failure;
}
