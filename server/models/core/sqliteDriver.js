// The driver (see database.js) for the embedded database.
import fs from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../../config/dataFolder.js';
import { SqliteScrubber } from './sqliteScrubber.js';
import { bindList, statementRunner } from './sqliteStatements.js';

const LONGEST_TURN_MS = 3;

function open(file) {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  handle.pragma('secure_delete = ON');
  return handle;
}

async function within(handle, begin, work) {
  handle.exec(begin);
  try {
    const result = await work();
    handle.exec('COMMIT');
    return result;
  } finally {
    if (handle.inTransaction) handle.exec('ROLLBACK');
  }
}

function transactionOn(writer, run) {
  let lastFailure;
  let yieldedAt = performance.now();
  async function execute(sql, values) {
    // Reads have a connection of their own, so a long write need not keep them waiting.
    if (performance.now() - yieldedAt > LONGEST_TURN_MS) {
      await nextTurn();
      yieldedAt = performance.now();
    }
    // A full disk makes SQLite roll back by itself. What follows must not be saved on its own.
    if (!writer.inTransaction) throw lastFailure ?? new Error('The transaction has ended.');
    try {
      return run(sql, values);
    } catch (error) {
      lastFailure = error;
      throw error;
    }
  }
  return {
    execute,
    change: execute,
    flush: async () => {},
    insertRows(tableName, columns, rows) {
      const insert = writer.prepare(
        `INSERT INTO "${tableName}" ("${columns.join('","')}") VALUES (${columns.map(() => '?')})`,
      );
      for (const row of rows) insert.run(row);
    },
    suspendForeignKeys: () => writer.pragma('defer_foreign_keys = ON'),
  };
}

export function openSqlite(dataDir) {
  const file = databaseFile(dataDir);
  // Closing any handle of a file drops this process's locks on it, so an existing one is left be.
  if (!fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const reader = open(file);
  const writer = open(file);
  const checkpointer = open(file);
  checkpointer.pragma('busy_timeout = 0');
  const scrubber = new SqliteScrubber(checkpointer, writer);
  const read = statementRunner(reader);
  const write = statementRunner(writer);

  return {
    bindList,
    scrubber,
    execute: async (sql, values) => read(sql, values),
    async transaction(work) {
      // One turn of the event loop per transaction keeps timers and other requests moving.
      await nextTurn();
      // A failed vacuum has changed nothing, and is reported by whoever asked for it.
      while (scrubber.vacuuming) await scrubber.vacuuming.catch(() => {});
      return within(writer, 'BEGIN IMMEDIATE', () => work(transactionOn(writer, write)));
    },
    async snapshot(work) {
      const frozen = open(file);
      try {
        return await within(frozen, 'BEGIN', () =>
          work(sql => frozen.prepare(sql).raw().iterate()),
        );
      } finally {
        frozen.close();
      }
    },
    close: () => [reader, checkpointer, writer].forEach(handle => handle.close()),
  };
}
