import { loadMigrations } from '../../../models/migrator/index.js';

const firstMigrations = (await loadMigrations()).filter(({ name }) => name < '10');

/** The options of `migrate` or `restore` for a release that follows 0.1.0 with these `up`s. */
export const followedBy = (...ups) => ({
  migrations: [...firstMigrations, ...ups.map((up, index) => ({ name: `${10 + index}-next`, up }))],
});
