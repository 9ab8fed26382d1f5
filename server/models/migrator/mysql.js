// The migrator's connection (see index.js) to MySQL or MariaDB.
import mysql from 'mysql2/promise';
import { SetupError } from '../../config/settings.js';

const catalog = {
  tables:
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  columns: `SELECT column_name AS name, column_type AS type, is_nullable = 'YES' AS allowNull,
      column_key = 'PRI' AS primaryKey, column_default AS defaultSql
    FROM information_schema.columns WHERE table_schema = DATABASE() AND table_name = ?
    ORDER BY ordinal_position`,
  indexes: `SELECT table_name AS tableName, index_name AS name, non_unique = 0 AS isUnique,
      column_name AS field, seq_in_index AS position
    FROM information_schema.statistics WHERE table_schema = DATABASE()`,
  foreignKeys: `SELECT k.table_name AS tableName, k.column_name AS field,
      k.referenced_table_name AS parent, k.referenced_column_name AS parentField,
      r.delete_rule AS onDelete
    FROM information_schema.key_column_usage k
    JOIN information_schema.referential_constraints r ON r.constraint_name = k.constraint_name
    WHERE k.table_schema = DATABASE() AND r.constraint_schema = DATABASE()
      AND k.referenced_table_name IS NOT NULL`,
};

// A strict mode fails where another would cut a value. The wait_timeout frees the lock if the
// machine that held it has vanished.
const SESSION = `SET SESSION sql_mode = 'STRICT_ALL_TABLES,NO_ENGINE_SUBSTITUTION',
  autocommit = 1, foreign_key_checks = 1, wait_timeout = 600`;

export async function connect({ databaseUrl }) {
  const session = await mysql.createConnection({
    uri: databaseUrl,
    charset: 'utf8mb4',
    decimalNumbers: true,
    connectTimeout: 5000,
    maxPreparedStatements: 100,
  });

  async function query(sql, values = []) {
    const [rows] = await (values.length > 0 ? session.execute(sql, values) : session.query(sql));
    return Array.isArray(rows) ? rows : [];
  }

  // The server goes on with a statement whose sender was killed. On the lock's own connection,
  // that statement ends before the next upgrade can begin.
  function createConnection() {
    setImmediate(() => session.connection.emit('connect'));
    return session.connection;
  }

  return {
    dialect: 'mysql',
    catalog,
    query,
    sequelizeOptions: {
      dialectModule: { createConnection },
      // Without these, Sequelize would close the connection once it knew the version, or when idle.
      databaseVersion: '8.0.0',
      pool: { min: 1, max: 1 },
    },

    // Closing the connection frees the lock, and rolls back a transaction that failed.
    async exclusively(work) {
      await query(SESSION);
      const [{ isLocked }] = await query('SELECT GET_LOCK(MD5(DATABASE()), 86400) AS isLocked');
      if (!isLocked) throw new SetupError('Another server is upgrading the database. Try later.');
      await work();
    },

    async transaction(work) {
      await query('SET SESSION foreign_key_checks = 0');
      await query('START TRANSACTION');
      await work();
      await query('COMMIT');
      await query('SET SESSION foreign_key_checks = 1');
    },

    close: () => session.destroy(),
  };
}
