import { id, instant, integer, key, nullable, string } from './core/columns.js';

// `fileId` is a patient's id with no foreign key: the trail outlives the file, as the bare id.
export default {
  auditEntries: {
    studioId: key(),
    // Sorts by time.
    id: key(),
    at: instant(),
    userId: id(),
    userName: string(50),
    action: string(10),
    part: nullable(string(20)),
    // Null where the entry is about many files, which auditFiles then lists.
    fileId: nullable(id()),
    fileCount: integer(),
  },
  auditFiles: { entryId: key(), fileId: key(), studioId: id() },
};
