// The one way to the database and to live events. A scope belongs to one request or job and to
// one studio: its tables (`scope.patients`, `scope.members`…) reach that studio's rows and no
// other's. Accounts exist apart from any studio, and are under `scope.unscoped`.
import { DateTime } from 'luxon';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { checkSubject } from '../../../rules/subjects.js';
import { watchersOf } from './ChangeLog.js';
import { Table } from './Table.js';
import { UnitOfWork } from './UnitOfWork.js';

class Scope {
  #unit;
  #isReadOnly = false;

  constructor(runtime, { studio = null, user = null, patient = null, sessionId = null } = {}) {
    this.#unit = new UnitOfWork(runtime.database);
    Object.assign(this, {
      runtime,
      studio,
      user,
      patient,
      sessionId,
      studioId: studio?.id ?? null,
    });
  }

  /** A subclass that has these tables and derivations. */
  static with(tables, derivations) {
    class RuntimeScope extends Scope {}
    const define = (name, get) => Object.defineProperty(RuntimeScope.prototype, name, { get });
    const open = (scope, description) =>
      new Table(scope, scope.#unit.forTable(description.tableName), description);

    const scoped = { ...pickBy(tables, 'isScoped'), members: { ...tables.users, isScoped: true } };
    for (const [name, description] of Object.entries(scoped)) {
      define(name, function () {
        return open(this, description);
      });
    }
    const unscoped = pickBy(tables, ({ isScoped }) => !isScoped);
    define('unscoped', function () {
      return mapValues(unscoped, description => open(this, description));
    });
    define('derivations', () => derivations);
    return RuntimeScope;
  }

  get callerId() {
    return (this.user ?? this.patient)?.id ?? null;
  }

  get isWriting() {
    return this.#unit.isWriting;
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

  /** The studio's date at an instant. */
  dateOf(instant) {
    return DateTime.fromISO(instant, { zone: this.studio.timeZone }).toISODate();
  }

  /**
   * From now on each write begins with `check(standing)`, which gives the code to refuse the caller
   * with, or false. See Standings.js.
   */
  guardWith(check) {
    this.#unit.guard(this.sessionId, check);
  }

  /** The same check, outside a write. */
  confirmCaller() {
    return this.#unit.confirmCaller();
  }

  /**
   * Runs `work` in a transaction, while no other write of the studio runs, and updates the derived
   * data before the commit. Writes do not nest, and no row can be changed outside one.
   */
  async write(work) {
    if (this.#isReadOnly) throw new Error('This route is declared read-only.');
    return this.#unit.write(this.studioId, async () => {
      const result = await work();
      await this.updateDerivedData();
      return result;
    });
  }

  /** Needed only by a write that goes on to read what is derived from its own changes. */
  updateDerivedData() {
    return this.#unit.changeLog.apply(this.derivations, this);
  }

  async readOnly(work) {
    this.#isReadOnly = true;
    try {
      return await work();
    } finally {
      this.#isReadOnly = false;
    }
  }

  /** Runs `action` once the current write is committed, and never if it fails. */
  afterCommit(action) {
    this.#unit.afterCommit(action);
  }

  /** Sends a live event, after the commit, to `{studioId}`, `{userIds}` or `{patientIds}`. */
  emit(listeners, event, payload) {
    this.afterCommit(() => this.runtime.realtime.emit(listeners, event, payload));
  }

  emitToStudio(event, payload) {
    this.emit({ studioId: this.studioId }, event, payload);
  }

  /** Tells members' open screens to reload these subjects, for one patient if one is named. */
  changed(subjects, patientId, listeners = { studioId: this.studioId }) {
    this.emit(listeners, 'data:changed', { subjects: subjects.map(checkSubject), patientId });
  }

  /** Several counts in one statement. `counts` maps each name to [table, query], as for `select`. */
  countEach(counts) {
    return Table.countEach(this.#unit, counts);
  }
}

/** Returns the function that opens a scope on this runtime's database. See ChangeLog.js. */
export function scopeOpener(runtime, derivations) {
  const tables = mapValues(runtime.database.tables, (description, name) => ({
    ...description,
    watchers: watchersOf(name, derivations),
  }));
  const RuntimeScope = Scope.with(tables, derivations);
  return caller => new RuntimeScope(runtime, caller);
}
