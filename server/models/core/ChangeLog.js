// The rows that one write has changed, kept for the derivations that depend on them.
//
// A derivation keeps some stored data right. It has
//   sources   {table: {reads, columns}}. `reads` lists what it needs to know of a changed row. With
//             `columns`, updates that set none of them are passed over
//   update    (scope, changes), run before the commit. Each change is {before, after}, of which an
//             insert has no `before` and a delete no `after`

/** The sources that name this table, each with its `derivation`. */
export const watchersOf = (tableName, derivations) =>
  derivations
    .filter(({ sources }) => sources[tableName])
    .map(derivation => ({ ...derivation.sources[tableName], derivation }));

export class ChangeLog {
  #pending = new Map();

  record(watchers, changes) {
    if (changes.length === 0) return;
    for (const { derivation } of watchers) {
      if (!this.#pending.has(derivation)) this.#pending.set(derivation, []);
      this.#pending.get(derivation).push(changes);
    }
  }

  /** Earlier derivations go first, so that one runs once even if they change its sources. */
  async apply(derivations, scope) {
    while (this.#pending.size > 0) {
      const derivation = derivations.find(one => this.#pending.has(one));
      const changes = this.#pending.get(derivation).flat();
      this.#pending.delete(derivation);
      await derivation.update(scope, changes);
    }
  }
}
