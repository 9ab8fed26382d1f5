// What a backup holds, in this order. Nothing in it depends on the kind of database.
//
//   backup.json              the manifest: when, which migrations, and each table's columns
//   secret.key               without which every phone would be signed out
//   tables/NAME/N.json.gz    a page of rows, each an array of stored values
//   images/NAME
import { z } from 'zod';

export const FORMAT = 1;
export const MANIFEST = 'backup.json';
export const SECRET = 'secret.key';

export const pageEntry = (tableName, number) => `tables/${tableName}/${number}.json.gz`;
export const imageEntry = fileName => `images/${fileName}`;

// These become SQL names and file names, so nothing else is taken for one.
export const tableOfEntry = name => /^tables\/(\w+)\/\d+\.json\.gz$/.exec(name)?.[1];
export const imageOfEntry = name => /^images\/(\w[\w.-]*)$/.exec(name)?.[1];
const sqlName = z.string().regex(/^\w+$/);

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  tables: z.record(sqlName, z.array(sqlName)),
});
