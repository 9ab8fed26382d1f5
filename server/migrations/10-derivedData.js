// Drops stored figures that an index gives quickly, keeps unread state once, and separates tombstones
// from idempotency keys.
import {
  childOf,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  withDefault,
} from '../models/core/columns.js';

async function splitRequests(schema) {
  await schema.createTable('tombstones', { id: key(), studioId: id() });
  await schema.createTable(
    'idempotency_keys',
    {
      id: key(),
      studioId: id(),
      fingerprint: string(43),
      result: nullable(json()),
      createdAt: instant(),
    },
    { indexes: [['studioId', 'createdAt']] },
  );
  await schema.changeData(async ({ query }) => {
    await query(`INSERT INTO tombstones (id, studioId)
      SELECT id, studioId FROM requests WHERE fingerprint = ''`);
    await query(
      `INSERT INTO idempotency_keys (id, studioId, fingerprint, result, createdAt)
      SELECT id, studioId, fingerprint, result, ? FROM requests WHERE fingerprint <> ''`,
      [new Date().toISOString()],
    );
  });
  await schema.dropTable('requests');
}

const ofSeries = condition =>
  `FROM assignments other WHERE other.seriesId = a.seriesId AND ${condition}`;
const CHASED = ofSeries("other.state = 'overdue' AND other.isChased = 1");

const WORKLIST_ENTRIES = [
  `studioId, 'overdue', (SELECT MIN(other.dueDate) ${CHASED}), id, patientId, (SELECT COUNT(*) ${CHASED})
    FROM assignments a WHERE state = 'overdue' AND isChased = 1
    AND NOT EXISTS (SELECT 1 ${CHASED} AND other.ordinal > a.ordinal)`,
  `studioId, 'dueSoon', dueDate, id, patientId, NULL FROM assignments a WHERE state = 'pending'
    AND NOT EXISTS (SELECT 1 ${ofSeries("other.state = 'pending' AND other.ordinal < a.ordinal")})`,
  `studioId, 'unscheduled', createdAt, id, id, NULL FROM patients WHERE status = 'active'
    AND NOT EXISTS (SELECT 1 FROM assignments a WHERE a.patientId = patients.id
      AND (a.state = 'pending' OR a.state = 'overdue' AND a.isChased = 1))`,
];

async function rebuildWorklist(schema) {
  await schema.createTable(
    'worklist_entries',
    {
      studioId: key(),
      list: key(string(12)),
      since: key(string(24)),
      id: key(),
      patientId: childOf('patients'),
      missedCount: nullable(integer()),
    },
    { indexes: [['patientId']] },
  );
  await schema.changeData(async ({ query }) => {
    for (const entries of WORKLIST_ENTRIES) {
      await query(`INSERT INTO worklist_entries (studioId, list, since, id, patientId, missedCount)
        SELECT ${entries}`);
    }
  });
  await schema.addIndex('assignments', ['studioId', 'needsReview', 'submittedAt', 'id'], {
    name: 'assignments_review',
  });
  await schema.addIndex('awaited_dates', ['studioId', 'createdAt', 'id'], {
    name: 'awaited_dates_oldest',
  });
  await schema.dropTable('worklist_rows');
  await schema.dropTable('worklist_counts');
}

// `unreadMarks` held "userId fromSeq countBefore mentionSeq" for each member, joined by commas.
async function unpackUnreads(schema) {
  for (const column of ['fromSeq', 'messageCount', 'mentionSeq']) {
    await schema.addColumn('unreads', column, withDefault(integer(), 0));
  }
  await schema.changeData(async ({ query }) => {
    const threads = await query(
      "SELECT id, unreadMarks, patientMessageCount FROM consultations WHERE unreadMarks <> ''",
    );
    for (const thread of threads) {
      for (const packed of thread.unreadMarks.split(',')) {
        const [userId, fromSeq, countBefore, mentionSeq] = packed.split(' ');
        await query(
          'UPDATE unreads SET fromSeq = ?, messageCount = ?, mentionSeq = ? WHERE threadId = ? AND userId = ?',
          [+fromSeq, thread.patientMessageCount - countBefore, +mentionSeq, thread.id, userId],
        );
      }
    }
  });
  for (const column of ['unreadMarks', 'patientMessageCount', 'lastPatientSeq']) {
    await schema.removeColumn('consultations', column);
  }
}

export async function up(schema) {
  await splitRequests(schema);
  await rebuildWorklist(schema);
  await unpackUnreads(schema);
  await schema.dropTable('patient_counts');
  await schema.renameTable('expected_audiences', 'audience_snapshots');
  await schema.renameTable('thread_sieves', 'search_filters');
  await schema.renameColumn('search_filters', 'sievedSeq', 'indexedSeq');
  await schema.renameColumn('search_filters', 'sieve', 'bits');
}
