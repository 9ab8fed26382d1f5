import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { statementRunner } from '../models/core/sqliteStatements.js';

const quoted = text => `'${text.replaceAll("'", "''")}'`;
const text = fc.string({ unit: fc.constantFrom(...'\'"`\\?,()=<> 01.e-房💓') });

test('a statement gives the same with its values lifted out as it does when run whole', () => {
  const handle = new Sqlite(':memory:');
  handle.exec('CREATE TABLE t1 (words TEXT, n2 INTEGER)');
  const run = statementRunner(handle);
  fc.assert(
    fc.property(text, text, fc.maxSafeInteger(), fc.nat(9), (words, other, big, small) => {
      run(`INSERT INTO t1 (words, n2) VALUES (${quoted(words)},${big}),(${small},${small})`);
      expect(handle.prepare('SELECT * FROM t1 ORDER BY rowid DESC LIMIT 2').all()).toEqual([
        { words: String(small), n2: small },
        { words, n2: big },
      ]);
      const sql = `SELECT n2, words, ${quoted(other)} AS other, n2 >= 1.5 AS over FROM t1
        WHERE words = ${quoted(words)} OR n2 <= ${small} / 2 OR words = ${small} ORDER BY 1, 2`;
      expect(run(sql)).toEqual(handle.prepare(sql).all());
    }),
    { seed: 1 },
  );
  handle.close();
});
