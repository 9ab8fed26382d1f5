// One table as a scope sees it. Every statement built here carries the scope's studio, and a
// patient's own id when a patient is calling. Rows are plain objects.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import snakeCase from 'lodash/snakeCase.js';
import { Refusal } from '../../../rules/errors/index.js';
import { afterCursor, writeCursor } from './cursor.js';

const ROWS_PER_INSERT = 250;

// People and their sign-ins exist before, and apart from, any studio.
const ACCOUNT_TABLES = ['users', 'studios', 'sessions', 'signInCodes'];

export function describeTable(sequelize, name, columns) {
  const tableName = snakeCase(name);
  const isScoped = !ACCOUNT_TABLES.includes(name);
  if (isScoped && !columns.studioId) throw new Error(`Table ${name} needs a studioId column.`);
  const entries = Object.entries(columns);
  return {
    tableName,
    columns,
    isScoped,
    sequelize,
    insert: `INSERT INTO \`${tableName}\` (\`${Object.keys(columns).join('`,`')}\`) VALUES`,
    defaults: Object.fromEntries(
      entries.map(([column, { defaultValue }]) => [column, defaultValue ?? null]),
    ),
    decoders: entries.filter(([, { decode }]) => decode),
  };
}

export class Table {
  constructor(scope, description) {
    Object.assign(this, description);
    this.scope = scope;
  }

  get #confinement() {
    if (!this.isScoped) return {};
    const { studioId, patient } = this.scope;
    if (!studioId) throw new Refusal('no_studio');
    return patient && this.columns.patientId ? { studioId, patientId: patient.id } : { studioId };
  }

  #decode = row => {
    for (const [column, { decode }] of this.decoders) {
      if (row[column] != null) row[column] = decode(row[column]);
    }
    return row;
  };

  /** Keeps the table's own columns, leaving out what is undefined. */
  #known(values) {
    return Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== undefined && name in this.columns),
    );
  }

  #escape(value) {
    return this.sequelize.escape(value);
  }

  /** A column's value as SQL. */
  #literal(name, value) {
    const { encode } = this.columns[name];
    return this.#escape(encode && value != null ? encode(value) : value);
  }

  #newRow(values, createdAt) {
    const row = { ...this.defaults };
    if ('createdAt' in row) row.createdAt = createdAt;
    for (const name in row) if (values[name] !== undefined) row[name] = values[name];
    if ('id' in row) row.id ??= randomUUID();
    return Object.assign(row, this.#confinement);
  }

  #tupleOf(row) {
    return `(${Object.keys(row).map(name => this.#literal(name, row[name]))})`;
  }

  /** `match` maps columns to a value, null or a list of values. */
  #whereClause(match, where, params) {
    const conditioned = [...Object.entries(match), ...Object.entries(this.#confinement)];
    // The plus sign keeps SQLite from walking a whole studio to find a few rows or patients.
    const isNarrow = conditioned.some(([name]) => name === 'id' || name === 'patientId');
    const matched = conditioned.map(([name, value]) => {
      const column = `${isNarrow && name === 'studioId' ? '+' : ''}${this.tableName}.${name}`;
      if (value === undefined) throw new Error(`No value to match ${column} with.`);
      if (value === null) return `${column} IS NULL`;
      return Array.isArray(value)
        ? `${column} IN (${this.#escape(value) || 'NULL'})`
        : `${column} = ${this.#escape(value)}`;
    });
    const conditions = [
      ...matched,
      ...where.filter(Boolean).map(sql => `(${this.scope.fill(sql, params)})`),
    ];
    return conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
  }

  /**
   * A SELECT on this table. `where` lists SQL conditions (falsy ones are skipped) whose
   * `:name` marks are filled from `params`; user input goes only into `match` and `params`.
   */
  async select({
    columns = `${this.tableName}.*`,
    join = '',
    match = {},
    where = [],
    params,
    groupBy,
    orderBy,
    descending,
    limit,
  }) {
    const clauses = [
      this.scope.fill(`SELECT ${columns} FROM ${this.tableName} ${join}`, params),
      this.#whereClause(match, where, params),
      groupBy && `GROUP BY ${groupBy}`,
      orderBy &&
        `ORDER BY ${orderBy.map(column => (descending ? `${column} DESC` : column)).join()}`,
      limit && `LIMIT ${Number(limit)}`,
    ];
    const rows = await this.scope.send(clauses.filter(Boolean).join(' '));
    return rows.map(this.#decode);
  }

  /** One page of `select`. `orderBy` must end in a unique column, and all of it be selected. */
  async page({ where = [], params, present, ...query }, { cursor, limit }) {
    const after = cursor && afterCursor(cursor, query.orderBy, query.descending);
    const rows = await this.select({
      ...query,
      where: [...where, after?.condition],
      params: { ...params, ...after?.params },
      limit: limit + 1,
    });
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

  async count(match, query) {
    return (await this.findOne(match, { ...query, columns: 'COUNT(*) AS total' })).total;
  }

  /** Refuses a list of distinct ids unless the studio has them all. */
  async requireAll(ids, field) {
    if (ids.length > 0 && (await this.count({ id: ids })) < ids.length) {
      throw new Refusal('not_found', { field });
    }
  }

  /** Fills in `id`, `createdAt` and defaults, and returns the whole rows. */
  async createMany(list) {
    const created = [];
    if (list.length === 0) return created;
    await this.scope.write(async () => {
      const createdAt = this.scope.now();
      for (const slice of chunk(list, ROWS_PER_INSERT)) {
        if (created.length > 0) await nextTurn();
        const rows = slice.map(values => this.#newRow(values, createdAt));
        await this.scope.sendChange(`${this.insert} ${rows.map(row => this.#tupleOf(row))}`);
        created.push(...rows);
      }
    });
    return created;
  }

  async create(values) {
    return (await this.createMany([values]))[0];
  }

  async #change(statement, match, { where = [], params }) {
    await this.scope.sendChange(`${statement} ${this.#whereClause(match, where, params)}`);
  }

  /** Sets columns to values. `query.add` adds to counters; `query.where` narrows as in `select`. */
  async update(match, changes, query = {}) {
    const assignments = [
      ...Object.entries(this.#known(changes)).map(
        ([name, value]) => `\`${name}\` = ${this.#literal(name, value)}`,
      ),
      ...Object.entries(query.add ?? {}).map(
        ([name, amount]) => `${name} = ${name} + ${this.#escape(amount)}`,
      ),
    ];
    if (assignments.length > 0) {
      await this.#change(`UPDATE ${this.tableName} SET ${assignments.join()}`, match, query);
    }
  }

  /** Like `scope.execute`, for a change whose result is not needed: on MySQL it costs no round trip. */
  change(sql, params) {
    if (!sql.includes(':studioId')) throw new Error('Hand-written SQL must use :studioId.');
    return this.scope.sendChange(this.scope.fill(sql, params));
  }

  /** Updates one row, and returns it as it now stands. */
  async save(row, changes) {
    await this.update({ id: row.id }, changes);
    return { ...row, ...this.#known(changes) };
  }

  destroy(match, query = {}) {
    return this.#change(`DELETE FROM ${this.tableName}`, match, query);
  }
}
