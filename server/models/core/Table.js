// One table as a scope sees it. Every statement is built here, so each one carries the scope's
// studio, and a patient's own id when a patient is calling. Rows are plain objects.
//
// `match` maps columns to a value, null or a list of values. A query's `where` lists SQL conditions
// (falsy ones are skipped), whose `:name` parameters are bound to its `params`. User input goes
// only into `match` and `params`.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { Refusal } from '../../../rules/errors/index.js';
import { afterCursor, leadingAfter, writeCursor } from './cursor.js';
import { bind, placeholders } from './statements.js';

const ROWS_PER_INSERT = 250;

const columnsReadBy = watchers => uniq(watchers.flatMap(({ reads }) => reads));

export class Table {
  #unit;
  #description;

  constructor(scope, unit, description) {
    this.scope = scope;
    this.tableName = description.tableName;
    this.#unit = unit;
    this.#description = description;
  }

  get #confinement() {
    const { isScoped, columns } = this.#description;
    if (!isScoped) return {};
    const { studioId, patient } = this.scope;
    if (!studioId) throw new Refusal('no_studio');
    return patient && columns.patientId ? { studioId, patientId: patient.id } : { studioId };
  }

  /** Keeps the table's own columns, leaving out what is undefined. */
  #known(values) {
    const { columns } = this.#description;
    return Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== undefined && name in columns),
    );
  }

  #encode(name, value) {
    const { encode } = this.#description.columns[name];
    return encode && value != null ? encode(value) : value;
  }

  /** `head`, the WHERE clause and `tail`, with their values bound. */
  #statement(head, { match = {}, where = [], params }, tail = '') {
    const conditioned = [...Object.entries(match), ...Object.entries(this.#confinement)];
    // The plus sign keeps SQLite from walking a whole studio to find a few rows or patients.
    const isNarrow = conditioned.some(([name]) => name === 'id' || name === 'patientId');
    const values = { ...params, studioId: this.scope.studioId };
    const conditions = conditioned.map(([name, value], index) => {
      const column = `${isNarrow && name === 'studioId' ? '+' : ''}${this.tableName}.${name}`;
      if (value === undefined) throw new Error(`No value to match ${column} with.`);
      if (value === null) return `${column} IS NULL`;
      values[`match_${index}`] = value;
      return `${column} ${Array.isArray(value) ? `IN (:match_${index})` : `= :match_${index}`}`;
    });
    conditions.push(...where.filter(Boolean).map(sql => `(${sql})`));
    const clause = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
    return bind(`${head} ${clause} ${tail}`, values, this.#unit.driver);
  }

  #selectStatement(query) {
    const { columns = `${this.tableName}.*`, join = '', groupBy, orderBy, descending } = query;
    const tail = [
      groupBy && `GROUP BY ${groupBy}`,
      orderBy && `ORDER BY ${orderBy.map(name => (descending ? `${name} DESC` : name)).join()}`,
      query.limit && `LIMIT ${Number(query.limit)}`,
    ];
    const head = `SELECT ${columns} FROM ${this.tableName} ${join}`;
    return this.#statement(head, query, tail.filter(Boolean).join(' '));
  }

  async select(query) {
    const rows = await this.#unit.read(this.#selectStatement(query));
    for (const [column, { decode }] of this.#description.decoders) {
      for (const row of rows) if (row[column] != null) row[column] = decode(row[column]);
    }
    return rows;
  }

  /**
   * One page of `select`. `orderBy` must end in a unique column, and all of it be selected.
   * `leading` are rows that are not stored, and that sort ahead of those that are.
   */
  async page({ where = [], params, present, leading = [], ...query }, { cursor, limit }) {
    const after = cursor && afterCursor(cursor, query.orderBy, query.descending);
    const stored = await this.select({
      ...query,
      where: [...where, after?.condition],
      params: { ...params, ...after?.params },
      limit: limit + 1,
    });
    const rows = [...leadingAfter(cursor, leading, query.orderBy), ...stored];
    const items = rows.slice(0, limit);
    const nextCursor = rows.length > limit ? writeCursor(items.at(-1), query.orderBy) : null;
    return { items: present ? items.map(item => present(item)) : items, nextCursor };
  }

  findAll(match, query) {
    return this.select({ match, ...query });
  }

  async findOne(match, query) {
    const [row] = await this.select({ match, ...query, limit: 1 });
    return row ?? null;
  }

  /** The row with this id, or a 404: another studio's row looks just like a missing one. */
  async get(id, query) {
    const row = await this.findOne({ id }, query);
    if (!row) throw new Refusal('not_found');
    return row;
  }

  /** One column of the matching rows, each value once. */
  async distinct(column, match, query) {
    const rows = await this.findAll(match, { ...query, columns: `DISTINCT ${column} AS value` });
    return map(rows, 'value');
  }

  async count(match, query) {
    return (await this.findOne(match, { ...query, columns: 'COUNT(*) AS total' })).total;
  }

  /** For Scope's method of this name. A query's `limit` is where its count stops. */
  static async countEach(unit, counts) {
    const statements = Object.entries(counts).map(([name, [table, query]]) => {
      const { sql, values } = table.#selectStatement({ ...query, columns: '1' });
      return { sql: `(SELECT COUNT(*) FROM (${sql}) counted) AS \`${name}\``, values };
    });
    const [row] = await unit.read({
      sql: `SELECT ${map(statements, 'sql').join()}`,
      values: statements.flatMap(({ values }) => values),
    });
    return row;
  }

  /** Refuses a list of distinct ids unless the studio has them all. */
  async requireAll(ids, field) {
    if (ids.length > 0 && (await this.count({ id: ids })) < ids.length) {
      throw new Refusal('not_found', { field });
    }
  }

  #newRow(values, createdAt) {
    const row = { ...this.#description.defaults };
    if ('createdAt' in row) row.createdAt = createdAt;
    for (const name in row) if (values[name] !== undefined) row[name] = values[name];
    if ('id' in row) row.id ??= randomUUID();
    return Object.assign(row, this.#confinement);
  }

  /** Fills in `id`, `createdAt` and defaults, and returns the whole rows. */
  async createMany(list) {
    const { insert, columns, watchers } = this.#description;
    const names = Object.keys(columns);
    const tuple = `(${placeholders(names.length)})`;
    const createdAt = this.scope.now();
    const created = [];
    for (const slice of chunk(list, ROWS_PER_INSERT)) {
      if (created.length > 0) await nextTurn();
      const rows = slice.map(values => this.#newRow(values, createdAt));
      const values = [];
      for (const row of rows) for (const name of names) values.push(this.#encode(name, row[name]));
      await this.#unit.change({ sql: `${insert} ${rows.map(() => tuple)}`, values });
      this.#unit.changeLog.record(
        watchers,
        rows.map(after => ({ after })),
      );
      created.push(...rows);
    }
    return created;
  }

  async create(values) {
    return (await this.createMany([values]))[0];
  }

  /** `knownRows` are the matching ones, if the caller has them. */
  async #update(changes, { set = {}, ...query }, knownRows) {
    const known = this.#known(changes);
    const changed = [...Object.keys(known), ...Object.keys(set)];
    if (changed.length === 0) return;
    const watchers = this.#description.watchers.filter(
      ({ columns }) => !columns || columns.some(name => changed.includes(name)),
    );
    const reads = columnsReadBy(watchers);
    if (reads.some(name => name in set)) throw new Error('Derived data needs this as a value.');
    const rows = knownRows?.every(row => reads.every(name => name in row))
      ? knownRows
      : reads.length > 0 && (await this.select({ ...query, columns: reads.join() }));
    if (rows.length === 0) return;

    const params = { ...query.params };
    const assignments = Object.entries(set).map(([name, sql]) => `\`${name}\` = ${sql}`);
    for (const [name, value] of Object.entries(known)) {
      params[`new_${name}`] = this.#encode(name, value);
      assignments.push(`\`${name}\` = :new_${name}`);
    }
    const head = `UPDATE ${this.tableName} SET ${assignments.join()}`;
    await this.#unit.change(this.#statement(head, { ...query, params }));
    if (watchers.length === 0) return;
    this.#unit.changeLog.record(
      watchers,
      rows.map(before => ({ before, after: { ...before, ...known } })),
    );
  }

  /** Sets columns to values. `query.set` maps other columns to SQL expressions. */
  update(match, changes, query) {
    return this.#update(changes, { ...query, match });
  }

  /** Updates one row, and returns it as it now stands. */
  async save(row, changes) {
    await this.#update(changes, { match: { id: row.id } }, [row]);
    return { ...row, ...this.#known(changes) };
  }

  get #watchedChildren() {
    return this.#description.children
      .map(({ name, column }) => ({ table: this.scope[name], column }))
      .filter(({ table }) => table?.#isDeletionWatched);
  }

  get #isDeletionWatched() {
    return this.#description.watchers.length > 0 || this.#watchedChildren.length > 0;
  }

  /** Includes the rows that the database will delete with these. */
  async #recordDeletion(query) {
    const { watchers } = this.#description;
    const children = this.#watchedChildren;
    const reads = columnsReadBy([...watchers, ...children.map(() => ({ reads: ['id'] }))]);
    const rows = await this.select({ ...query, columns: reads.join() });
    this.#unit.changeLog.record(
      watchers,
      rows.map(before => ({ before })),
    );
    for (const { table, column } of children) {
      await table.#recordDeletion({ match: { [column]: map(rows, 'id') } });
    }
  }

  async destroy(match, query) {
    if (this.#isDeletionWatched) await this.#recordDeletion({ ...query, match });
    await this.#unit.change(this.#statement(`DELETE FROM ${this.tableName}`, { ...query, match }));
  }
}
