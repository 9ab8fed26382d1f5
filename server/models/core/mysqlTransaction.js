// One MySQL transaction. A studio's writes wait in turn, so every round trip holds up the rest:
// changes whose result nobody reads are held back, and travel with the next statement, even if
// that is the next job's.
import sumBy from 'lodash/sumBy.js';
import mysql from 'mysql2';

const SAVEPOINT = 'SAVEPOINT job';
const ROLL_BACK = `ROLLBACK TO ${SAVEPOINT}`;
const LONGEST_HELD = 32000;

/** `send` runs SQL on the transaction's connection. Its errors say how many statements succeeded. */
export function mysqlTransaction(send) {
  let held = [];
  let heldFailure;
  let ending;
  // The last changes of jobs that have ended, each as {sql, job}.
  let leftBehind = [];

  const holdsChanges = () => held.some(sql => sql !== SAVEPOINT);

  async function sendAfterLeftBehind(own) {
    // After one of these the server has rolled back. What follows must not be saved on its own.
    if (ending) throw ending;
    const earlier = leftBehind.splice(0);
    const statements = [...earlier.map(({ sql }) => sql), ...own];
    try {
      const result = await send(statements.join(';\n'));
      return statements.length > 1 ? result.at(-1) : result;
    } catch (error) {
      const endsAll =
        error.fatal ||
        /DEADLOCK|TIMEOUT|_FULL|INTERRUPTED/.test(error.code) ||
        [SAVEPOINT, ROLL_BACK].includes(statements[error.succeeded]);
      if (endsAll) ending = error;
      const culprit = earlier[error.succeeded]?.job;
      if (endsAll || !culprit) throw error;

      culprit.fail(error);
      const unsent = earlier.slice(error.succeeded).filter(({ job }) => job !== culprit);
      leftBehind = [{ sql: ROLL_BACK }, ...unsent];
      return sendAfterLeftBehind(own);
    }
  }

  async function execute(sql) {
    const carriesChanges = holdsChanges();
    try {
      const result = await sendAfterLeftBehind([...held.splice(0), sql]);
      return Array.isArray(result) ? result : result.affectedRows;
    } catch (error) {
      // The failure may be a held change's, so the job fails even if this caller carries on.
      if (carriesChanges) heldFailure = error;
      throw error;
    }
  }

  return {
    execute,
    async change(sql) {
      held.push(sql);
      if (sumBy(held, 'length') > LONGEST_HELD) await execute('DO 0');
    },
    async commit() {
      if (heldFailure) throw heldFailure;
      await execute('COMMIT');
    },
    beginJob() {
      held = [SAVEPOINT];
    },
    endJob(fail) {
      if (heldFailure) throw heldFailure;
      const job = { fail };
      if (holdsChanges()) leftBehind.push(...held.map(sql => ({ sql, job })));
      held = [];
    },
    async undoJob() {
      const hasBegun = held[0] !== SAVEPOINT;
      held = [];
      heldFailure = null;
      if (hasBegun) await sendAfterLeftBehind([ROLL_BACK]);
    },
    insertRows: (...values) => execute(mysql.format('INSERT INTO ?? (??) VALUES ?', values)),
  };
}
