// The driver (see database.js) for MySQL and MariaDB.
import { promisify } from 'node:util';
import map from 'lodash/map.js';
import mysql from 'mysql2';
import { bufferChanges } from './changeBuffer.js';
import { expandList } from './statements.js';

const STATEMENT_TIMEOUT_MS = 30000;

const SESSION = [
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // mysql2's escaping needs backslashes to work, whatever the server's own mode. The wait_timeout frees
  // a studio's lock if the machine that held it has vanished.
  `SET SESSION sql_mode = 'STRICT_ALL_TABLES,NO_ENGINE_SUBSTITUTION', group_concat_max_len = 1000000,
     innodb_lock_wait_timeout = 20, wait_timeout = 60`,
];

const POOL = {
  charset: 'utf8mb4',
  decimalNumbers: true,
  trace: false,
  connectTimeout: 5000,
  connectionLimit: 10,
  // Idle connections are closed from this side, before the wait_timeout does it.
  maxIdle: 9,
  idleTimeout: 30000,
};

/**
 * Resolves with the last statement's rows. mysql2 fills in the values: prepared statements could not
 * travel together, and were no faster.
 */
const sendAll = (connection, statements) =>
  new Promise((resolve, reject) => {
    const sql = map(statements, 'sql').join(';');
    const values = statements.flatMap(statement => statement.values);
    connection.query({ sql, values, timeout: STATEMENT_TIMEOUT_MS }, (error, result) => {
      if (!error) return resolve(statements.length > 1 ? result.at(-1) : result);
      if (error.code === 'PROTOCOL_SEQUENCE_TIMEOUT') connection.destroy();
      return reject(error);
    });
  });

const send = (connection, sql, values = []) => sendAll(connection, [{ sql, values }]);

function createPool(uri, session, options) {
  const pool = mysql.createPool({ ...POOL, ...options, uri });
  pool.on('connection', connection =>
    session.forEach(sql => connection.query(sql, error => error && connection.destroy())),
  );
  const acquire = promisify(pool.getConnection.bind(pool));
  return {
    async use(work) {
      const connection = await acquire();
      try {
        return await work(connection);
      } finally {
        connection.release();
      }
    },
    close: () => new Promise(resolve => pool.end(resolve)),
  };
}

async function transact(connection, work) {
  const transaction = bufferChanges(statements => sendAll(connection, statements));
  const { execute } = transaction;
  let areKeysSuspended = false;
  try {
    const result = await work({
      ...transaction,
      insertRows: (...values) => execute(mysql.format('INSERT INTO ?? (??) VALUES ?', values)),
      suspendForeignKeys() {
        areKeysSuspended = true;
        return execute('SET SESSION foreign_key_checks = 0');
      },
    });
    await execute('COMMIT');
    return result;
  } catch (error) {
    await send(connection, 'ROLLBACK').catch(() => connection.destroy());
    throw error;
  } finally {
    if (areKeysSuspended) connection.destroy();
  }
}

async function readSnapshot(connection, work) {
  try {
    await send(connection, 'SET SESSION wait_timeout = 86400, net_write_timeout = 3600');
    await send(connection, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    await send(connection, 'START TRANSACTION WITH CONSISTENT SNAPSHOT, READ ONLY');
    return await work(sql => {
      const rows = connection.query({ sql, rowsAsArray: true }).stream();
      // A streamed query is not told that its connection has gone.
      const fail = error => rows.destroy(error);
      connection.once('error', fail);
      return rows.once('close', () => connection.off('error', fail));
    });
  } finally {
    // No request may inherit these settings.
    connection.destroy();
  }
}

export function openMysql(url) {
  // Two pools, so that writes that wait for a lock never keep a read waiting.
  const readers = createPool(url, SESSION);
  const writers = createPool(url, [...SESSION, 'SET SESSION autocommit = 0'], {
    multipleStatements: true,
  });

  return {
    bindList: expandList,
    execute: (sql, values) => readers.use(connection => send(connection, sql, values)),
    transaction: work => writers.use(connection => transact(connection, work)),
    snapshot: work => readers.use(connection => readSnapshot(connection, work)),
    close: () => Promise.all([readers.close(), writers.close()]),
  };
}
