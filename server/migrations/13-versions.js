import {
  childOf,
  flag,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  text,
} from '../models/core/columns.js';

/** A close filed its record just before it ended the episode, with the same summary. */
async function linkEpisodes({ query }) {
  const episodes = await query(
    "SELECT id, patientId, summary, startedAt, closedAt FROM episodes WHERE summary <> ''",
  );
  for (const episode of episodes) {
    const records = await query(
      `SELECT id, origin FROM records WHERE patientId = ? AND origin IS NOT NULL
       AND createdAt BETWEEN ? AND ? ORDER BY createdAt DESC`,
      [episode.patientId, episode.startedAt, episode.closedAt],
    );
    const filed = records.find(({ origin }) => JSON.parse(origin).summary === episode.summary);
    if (filed) await query('UPDATE episodes SET recordId = ? WHERE id = ?', [filed.id, episode.id]);
  }
}

async function markWithdrawnCopies({ query }) {
  const replies = await query(
    'SELECT patientId, seq, withdrawnAt FROM messages WHERE withdrawnAt IS NOT NULL',
  );
  for (const { patientId, seq, withdrawnAt } of replies) {
    const records = await query(
      'SELECT id, body, origin FROM records WHERE patientId = ? AND origin IS NOT NULL',
      [patientId],
    );
    for (const record of records) {
      const origin = JSON.parse(record.origin);
      const copy = origin.kind === 'consultation' && origin.lines.find(line => line.seq === seq);
      if (!copy || copy.withdrawnAt) continue;
      copy.withdrawnAt = withdrawnAt;
      const said = copy.text || '[image]';
      const body = record.body.replace(
        `${copy.senderName}: ${said}`,
        () => `${copy.senderName}: [withdrawn] ${said}`,
      );
      await query('UPDATE records SET body = ?, origin = ? WHERE id = ?', [
        body,
        JSON.stringify(origin),
        record.id,
      ]);
    }
  }
}

export async function up(schema) {
  await schema.createTable(
    'versions',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      targetId: id(),
      number: integer(),
      kind: string(9),
      byId: nullable(id()),
      byName: nullable(string(80)),
      at: instant(),
      changes: json(),
      content: json(),
      groupNames: json(),
      overtakenByName: nullable(string(80)),
      awaitsWriter: flag(),
    },
    {
      unique: [['targetId', 'number']],
      indexes: [['patientId'], ['studioId', 'byId', 'awaitsWriter', 'at', 'id']],
    },
  );
  await schema.createTable('group_changes', {
    studioId: key(),
    number: key(integer()),
    kind: string(9),
    type: string(9),
    groupId: id(),
    intoId: nullable(id()),
    oldName: json(),
    newName: nullable(json()),
    byId: id(),
    byName: string(80),
    at: instant(),
  });
  await schema.createTable('group_change_members', {
    patientId: key(childOf('patients')),
    number: key(integer()),
    studioId: id(),
    hadBoth: flag(),
  });
  for (const table of ['records', 'readings']) {
    await schema.addColumn(table, 'retractedAt', nullable(instant()));
    await schema.addColumn(table, 'retractedById', nullable(id()));
    await schema.addColumn(table, 'retractedByName', nullable(string(80)));
    await schema.addColumn(table, 'retractionReason', nullable(text()));
  }
  await schema.addColumn('records', 'lastEditedAt', nullable(instant()));
  await schema.addColumn('records', 'lastEditedByName', nullable(string(80)));
  await schema.addColumn('episodes', 'recordId', nullable(id()));
  await schema.changeData(linkEpisodes);
  await schema.changeData(markWithdrawnCopies);
}
