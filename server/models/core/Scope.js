// The one way to the database and to live events. A scope belongs to one request or job and to
// one studio: its tables (`scope.patients`, `scope.tags`…) reach that studio's rows and no other's.
import { DateTime } from 'luxon';
import { Refusal } from '../../../rules/errors/index.js';
import { logFailure } from '../../config/logger.js';
import { Table } from './Table.js';

const DUPLICATE = /^(ER_DUP_ENTRY|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;

function refuseDuplicate(error) {
  throw DUPLICATE.test(error.code) ? new Refusal('id_in_use') : error;
}

class Scope {
  #transaction = null;
  #afterCommit = [];

  constructor(runtime, { studio = null, user = null, patient = null, sessionId = null } = {}) {
    Object.assign(this, {
      runtime,
      studio,
      user,
      patient,
      sessionId,
      studioId: studio?.id ?? null,
    });
  }

  get callerId() {
    return (this.user ?? this.patient)?.id ?? null;
  }

  get isWriting() {
    return this.#transaction !== null;
  }

  now() {
    return new Date(this.runtime.clock()).toISOString();
  }

  /** Now, as a luxon DateTime in the studio's zone. */
  localTime() {
    return DateTime.fromMillis(this.runtime.clock(), { zone: this.studio.timeZone });
  }

  today() {
    return this.localTime().toISODate();
  }

  /**
   * Runs `work` in a transaction, alone among the studio's writes; inside another it just joins.
   * Await each write before starting the next on the same scope.
   */
  async write(work) {
    if (this.#transaction) return work();
    const followers = (this.#afterCommit = []);
    const result = await this.runtime.database.writes
      .run(this.studioId, async transaction => {
        this.#transaction = transaction;
        try {
          return await work();
        } finally {
          this.#transaction = null;
        }
      })
      .catch(refuseDuplicate);
    followers.forEach(follow => follow());
    return result;
  }

  /** Runs `action` once the current write is committed, and never if it fails. */
  afterCommit(action) {
    // The write stands whatever happens here, so a failure is logged rather than reported.
    const follow = () => (async () => action())().catch(error => logFailure('after commit', error));
    if (this.#transaction) this.#afterCommit.push(follow);
    else follow();
  }

  /** Sends a live event, after the commit, to `{studioId}`, `{userIds}` or `{patientIds}`. */
  emit(listeners, event, payload) {
    this.afterCommit(() => this.runtime.realtime.emit(listeners, event, payload));
  }

  emitToStudio(event, payload) {
    this.emit({ studioId: this.studioId }, event, payload);
  }

  /** Tells members' open screens to reload these subjects, for one patient if one is named. */
  changed(subjects, patientId) {
    this.emitToStudio('data:changed', { subjects, patientId });
  }

  /** SQL that a table's methods cannot express. It has to confine itself with `:studioId`. */
  execute(sql, params) {
    if (!sql.includes(':studioId')) throw new Error('Hand-written SQL must use :studioId.');
    return this.write(() => this.send(this.fill(sql, params)));
  }

  /** Puts escaped values at the `:name` marks of our own SQL, before any user's text is in it. */
  fill(sql, params = {}) {
    return sql.replace(/:([a-zA-Z]\w*)/g, (_, name) => {
      const value = name === 'studioId' ? this.studioId : params[name];
      if (value === undefined) throw new Error(`No value for :${name}.`);
      return this.runtime.database.sequelize.escape(value) || 'NULL';
    });
  }

  /** This and `sendChange` are for Table alone: ESLint keeps services from calling them. */
  send(sql) {
    return (this.#transaction ?? this.runtime.database.driver).execute(sql).catch(refuseDuplicate);
  }

  sendChange(sql) {
    return this.write(() => this.#transaction.change(sql).catch(refuseDuplicate));
  }
}

/** Returns the function that opens a scope on this runtime's database. */
export function scopeOpener(runtime) {
  class RuntimeScope extends Scope {}
  for (const [name, description] of Object.entries(runtime.database.tables)) {
    Object.defineProperty(RuntimeScope.prototype, name, {
      get() {
        return new Table(this, description);
      },
    });
  }
  return caller => new RuntimeScope(runtime, caller);
}
