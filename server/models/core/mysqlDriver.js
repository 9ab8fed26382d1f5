// The driver (see database.js) for MySQL and MariaDB.
import { promisify } from 'node:util';
import mysql from 'mysql2';
import { Sequelize } from 'sequelize';
import { mysqlTransaction } from './mysqlTransaction.js';

const STATEMENT_TIMEOUT_MS = 30000;

const SESSION = [
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Our escaping needs backslashes to work, whatever the server's own mode. The wait_timeout frees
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

const send = (connection, sql, timeout) =>
  new Promise((resolve, reject) => {
    let succeeded = 0;
    connection
      .query({ sql, timeout }, (error, result) => {
        if (!error) return resolve(result);
        if (error.code === 'PROTOCOL_SEQUENCE_TIMEOUT') connection.destroy();
        return reject(Object.assign(error, { succeeded }));
      })
      .on('fields', () => (succeeded += 1));
  });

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
  const { commit, ...transaction } = mysqlTransaction(sql =>
    send(connection, sql, STATEMENT_TIMEOUT_MS),
  );
  const { execute } = transaction;
  let areKeysSuspended = false;
  try {
    const result = await work({
      ...transaction,
      suspendForeignKeys() {
        areKeysSuspended = true;
        return execute('SET SESSION foreign_key_checks = 0');
      },
    });
    await commit();
    return result;
  } catch (error) {
    await send(connection, 'ROLLBACK', STATEMENT_TIMEOUT_MS).catch(() => connection.destroy());
    throw error;
  } finally {
    if (areKeysSuspended) connection.destroy();
  }
}

export function openMysql(url, sequelizeOptions) {
  // Two pools, so that writes that wait for a lock never keep a read waiting.
  const readers = createPool(url, SESSION);
  const writers = createPool(url, [...SESSION, 'SET SESSION autocommit = 0'], {
    multipleStatements: true,
  });
  const sequelize = new Sequelize(url.split('?')[0], {
    ...sequelizeOptions,
    // mysql2 reads the URL's options, such as ssl, which Sequelize would pass on as plain text.
    dialectOptions: { charset: POOL.charset, uri: url },
  });

  /** Gives `work` a connection that no request will inherit. */
  const apart = work =>
    readers.use(async connection => {
      try {
        await send(connection, 'SET SESSION wait_timeout = 86400, net_write_timeout = 3600');
        return await work(connection);
      } finally {
        connection.destroy();
      }
    });

  return {
    sequelize,
    execute: sql => readers.use(connection => send(connection, sql, STATEMENT_TIMEOUT_MS)),
    transaction: work => writers.use(connection => transact(connection, work)),
    snapshot: work =>
      apart(async connection => {
        await send(connection, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
        await send(connection, 'START TRANSACTION WITH CONSISTENT SNAPSHOT, READ ONLY');
        return work(sql => {
          const rows = connection.query({ sql, rowsAsArray: true }).stream();
          // A streamed query is not told that its connection has gone.
          const fail = error => rows.destroy(error);
          connection.once('error', fail);
          return rows.once('close', () => connection.off('error', fail));
        });
      }),
    alone: work =>
      apart(async connection => {
        await send(connection, 'SELECT GET_LOCK(MD5(DATABASE()), 86400)');
        return work();
      }),
    close: () => Promise.all([readers.close(), writers.close(), sequelize.close()]),
  };
}
