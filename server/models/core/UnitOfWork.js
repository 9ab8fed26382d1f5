// One scope's way to the database: to the driver for plain reads, and to its transaction during a
// write. Only Scope and Table hold it, so services cannot send SQL of their own.
import { Refusal } from '../../../rules/errors/index.js';
import { logFailure } from '../../config/logger.js';
import { ChangeLog } from './ChangeLog.js';

const DUPLICATE = /^(ER_DUP_ENTRY|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;

function refuseDuplicate(error) {
  throw DUPLICATE.test(error.code) ? new Refusal('id_in_use') : error;
}

export class UnitOfWork {
  #write = null;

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

  async write(studioId, work) {
    if (this.#write) throw new Error('This scope is already in a write.');
    const callbacks = [];
    const result = await this.writes.run(studioId, async transaction => {
      this.#write = { transaction, callbacks, changeLog: new ChangeLog() };
      try {
        return await work();
      } finally {
        this.#write = null;
      }
    });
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

  read({ sql, values }) {
    return (this.#write?.transaction ?? this.driver).execute(sql, values);
  }

  change({ sql, values }) {
    return this.#currentWrite.transaction.execute(sql, values).catch(refuseDuplicate);
  }
}
