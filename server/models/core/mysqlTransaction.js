// One MySQL transaction. A studio's writes wait in turn, so every round trip holds up the rest:
// changes whose result nobody reads are held back, and travel with the next statement.
import mysql from 'mysql2';

const SAVEPOINT = 'SAVEPOINT job';
const LONGEST_HELD = 32000;

/** `send` runs SQL on the transaction's connection. */
export function mysqlTransaction(send) {
  let held = [];
  let ending;
  let heldFailure;

  const holdsChanges = () => held.some(sql => sql !== SAVEPOINT);

  async function sendWithHeld(...more) {
    // After one of these the server has rolled back. What follows must not be saved on its own.
    if (ending) throw ending;
    const statements = [...held.splice(0), ...more];
    try {
      const result = await send(statements.join(';\n'));
      return statements.length > 1 ? result.at(-1) : result;
    } catch (error) {
      if (error.fatal || /DEADLOCK|TIMEOUT|_FULL/.test(error.code)) ending = error;
      throw error;
    }
  }

  async function execute(sql) {
    const carriesChanges = holdsChanges();
    try {
      const result = await sendWithHeld(sql);
      return Array.isArray(result) ? result : result.affectedRows;
    } catch (error) {
      // The failure may be a held change's, so the job fails even if this caller carries on.
      if (carriesChanges) heldFailure = error;
      throw error;
    }
  }

  async function flush() {
    if (heldFailure) throw heldFailure;
    if (holdsChanges()) await sendWithHeld();
  }

  return {
    execute,
    flush,
    async change(sql) {
      held.push(sql);
      if (held.reduce((length, each) => length + each.length, 0) > LONGEST_HELD) {
        await execute('DO 0');
      }
    },
    savepoint() {
      held = [SAVEPOINT];
    },
    async rollBackToSavepoint() {
      const hasBegun = held[0] !== SAVEPOINT;
      held = [];
      heldFailure = null;
      if (hasBegun) await sendWithHeld(`ROLLBACK TO ${SAVEPOINT}`);
    },
    insertRows: (...values) => execute(mysql.format('INSERT INTO ?? (??) VALUES ?', values)),
  };
}
