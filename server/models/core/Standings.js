// Where callers stand now: whether their session lasts, and a member's studio and its owner.
// One statement reads this for all the writes that share a commit.
import keyBy from 'lodash/keyBy.js';
import { bind } from './statements.js';

const STANDINGS = `SELECT sessions.id, users.studioId, studios.ownerId FROM sessions
  LEFT JOIN users ON users.id = sessions.userId LEFT JOIN studios ON studios.id = users.studioId
  WHERE sessions.id IN (:sessionIds)`;

export const STANDING_TABLES = ['sessions', 'users', 'studios'];

export class Standings {
  #bySession = null;

  /** `reader` is a transaction, or the driver itself. */
  constructor(driver, reader, sessionIds) {
    Object.assign(this, { driver, reader, sessionIds });
  }

  async load() {
    if (this.#bySession || this.sessionIds.length === 0) return;
    const { sql, values } = bind(STANDINGS, { sessionIds: this.sessionIds }, this.driver);
    this.#bySession = keyBy(await this.reader.execute(sql, values), 'id');
  }

  /** `{studioId, ownerId}`, or nothing if the session has ended. */
  async of(sessionId) {
    await this.load();
    return this.#bySession[sessionId];
  }

  /** For when one of the STANDING_TABLES has changed. */
  forget() {
    this.#bySession = null;
  }
}
