// A process that upgrades with everyOperation.js, and kills itself as soon as the database has run
// a change that is not yet listed in the file that it is given. So each run gets one change further.
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import mysql from 'mysql2';
import { readSettings } from '../../../config/settings.js';
import { migrate } from '../../../models/migrator/index.js';
import { up } from './everyOperation.js';
import { followedBy } from './followedBy.js';

const [log] = process.argv.slice(2);
const seen = fs.readFileSync(log, 'utf8').split('\n');

function dieIfNew(sql, values) {
  const line = JSON.stringify([sql, values]);
  if (/^(SELECT|SET|START|BEGIN|PRAGMA)/.test(sql) || seen.includes(line)) return;
  fs.appendFileSync(log, `${line}\n`);
  process.kill(process.pid, 'SIGKILL');
}

const statement = Object.getPrototypeOf(new Sqlite().prepare('SELECT 1'));
const { run } = statement;
statement.run = function (...values) {
  const result = run.apply(this, values);
  dieIfNew(this.source, values);
  return result;
};

const connection = Object.getPrototypeOf(mysql.Connection.prototype);
for (const method of ['query', 'execute']) {
  const send = connection[method];
  connection[method] = function (sql, ...rest) {
    const done = rest.pop();
    return send.call(this, sql, ...rest, (...outcome) => {
      dieIfNew(sql.sql ?? sql, rest);
      done(...outcome);
    });
  };
}

await migrate(readSettings(process.env), followedBy(up));
