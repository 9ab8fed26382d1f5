// One scope's way to the database: to the driver for plain reads, and to its transaction during a
// write. Only Scope and Table hold it, so services cannot send SQL of their own.
import { Refusal } from '../../../rules/errors/index.js';
import { logFailure } from '../../config/logger.js';
import { ChangeLog } from './ChangeLog.js';
import { STANDING_TABLES, Standings } from './Standings.js';

const DUPLICATE = /^(ER_DUP_ENTRY|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;

function refuseDuplicate(error) {
  throw DUPLICATE.test(error.code) ? new Refusal('id_in_use') : error;
}

export class UnitOfWork {
  #write = null;
  #caller = null;
  #refusal = null;

  constructor({ driver, writes }) {
    Object.assign(this, { driver, writes });
  }

  get isWriting() {
    return this.#write !== null;
  }

  get #currentWrite() {
    if (!this.#write) throw new Error('Rows can be changed only inside scope.write.');
    return this.#write;
  }

  get changeLog() {
    return this.#currentWrite.changeLog;
  }

  /** `check(standing)` gives the code to refuse this session with, or false. See Standings.js. */
  guard(sessionId, check) {
    this.#caller = { sessionId, check };
  }

  /** Once its caller is refused, nothing more can be read here either. */
  async #confirmBy(standings) {
    const { sessionId, check } = this.#caller;
    const code = check(await standings.of(sessionId));
    if (code) this.#refusal = new Refusal(code);
    if (this.#refusal) throw this.#refusal;
  }

  async confirmCaller() {
    if (!this.#caller) return;
    await this.#confirmBy(new Standings(this.driver, this.driver, [this.#caller.sessionId]));
  }

  /** This unit as a table uses it. A change of accounts is seen by the next write of the same commit. */
  forTable(tableName) {
    if (!STANDING_TABLES.includes(tableName)) return this;
    const unit = this;
    return {
      driver: this.driver,
      get changeLog() {
        return unit.changeLog;
      },
      read: statement => this.read(statement),
      change: statement => {
        this.#currentWrite.standings.forget();
        return this.change(statement);
      },
    };
  }

  async write(studioId, work) {
    if (this.#write) throw new Error('This scope is already in a write.');
    const callbacks = [];
    const run = async (transaction, standings) => {
      if (this.#caller) await this.#confirmBy(standings);
      const write = { transaction, standings, callbacks, changeLog: new ChangeLog() };
      this.#write = write;
      try {
        const result = await work();
        // Even if the caller caught it: on MySQL it may have been an earlier change that failed.
        if (write.failure) throw write.failure;
        return result;
      } finally {
        this.#write = null;
      }
    };
    const result = await this.writes
      .run(studioId, run, this.#caller?.sessionId)
      .catch(refuseDuplicate);
    callbacks.forEach(callback => callback());
    return result;
  }

  afterCommit(action) {
    // The write stands whatever happens here, so a failure is logged rather than reported.
    const callback = () =>
      (async () => action())().catch(error => logFailure('after commit', error));
    if (this.#write) this.#write.callbacks.push(callback);
    else callback();
  }

  #send(method, { sql, values }) {
    const write = this.#currentWrite;
    return write.transaction[method](sql, values).catch(error => {
      write.failure ??= error;
      throw error;
    });
  }

  read(statement) {
    if (this.#refusal) return Promise.reject(this.#refusal);
    return this.#write
      ? this.#send('execute', statement)
      : this.driver.execute(statement.sql, statement.values);
  }

  change(statement) {
    return this.#send('change', statement);
  }
}
