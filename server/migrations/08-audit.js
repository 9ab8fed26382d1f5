import { id, instant, integer, key, nullable, string } from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable(
    'audit_entries',
    {
      studioId: key(),
      id: key(),
      at: instant(),
      userId: id(),
      userName: string(50),
      action: string(10),
      part: nullable(string(20)),
      fileId: nullable(id()),
      fileCount: integer(),
    },
    {
      indexes: [
        ['studioId', 'fileId', 'id'],
        ['studioId', 'action', 'id'],
      ],
    },
  );
  await createTable('audit_files', { entryId: key(), fileId: key(), studioId: id() });
}
