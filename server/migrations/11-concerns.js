// Urgent threads and unreviewed forms become concerns, none of which escalates. They are built with
// the current rules, so that they read as a new one would.
import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import { DateTime } from 'luxon';
import { CONCERN_LEVELS, priorityOf, threadViewOf } from '../../rules/concerns.js';
import { concernOfForm, noteLines } from '../../rules/followUps/note.js';
import { cutText } from '../../rules/text.js';
import { inboxKey } from '../../rules/threadState.js';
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

const createConcerns = schema =>
  schema.createTable(
    'concerns',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      priority: integer(),
      source: string(7),
      sourceId: nullable(id()),
      detail: json(),
      raisedAt: instant(),
      isOpen: flag(),
      takenBy: nullable(id()),
      takenByName: nullable(string(50)),
      takenAt: nullable(instant()),
      escalatingSince: nullable(instant()),
      escalationStage: integer(),
      outcome: nullable(string(9)),
      resolvedAt: nullable(instant()),
      resolvedBy: nullable(id()),
      resolvedByName: nullable(string(50)),
      replyId: nullable(id()),
      note: nullable(text()),
    },
    {
      indexes: [
        ['studioId', 'isOpen', 'priority', 'raisedAt', 'id', 'patientId'],
        ['patientId', 'isOpen', 'priority', 'raisedAt', 'id'],
        ['sourceId', 'isOpen'],
        ['studioId', 'escalatingSince'],
      ],
    },
  );

const addConcern = (
  query,
  { studioId, patientId },
  { level, source, sourceId, detail, raisedAt },
) =>
  query(
    `INSERT INTO concerns (id, studioId, patientId, priority, source, sourceId, detail, raisedAt, isOpen, escalationStage)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1, 0)`,
    [
      randomUUID(),
      studioId,
      patientId,
      priorityOf(level),
      source,
      sourceId,
      JSON.stringify(detail),
      raisedAt,
    ],
  );

async function convertUrgentThreads({ query }) {
  for (const thread of await query('SELECT * FROM consultations WHERE isUrgent = 1')) {
    const alarms = JSON.parse(thread.alarms) ?? [];
    const [message] = await query(
      `SELECT id, seq, text, sentAt FROM messages WHERE threadId = ? AND seq > ?
      AND senderKind = 'patient' AND INSTR(extras, '"alarms"') > 0 ORDER BY seq DESC LIMIT 1`,
      [thread.id, thread.closedSeq],
    );
    const cause = alarms.length > 0 && message;
    await addConcern(query, thread, {
      level: 'urgent',
      source: 'message',
      sourceId: cause ? cause.id : null,
      detail: {
        threadId: thread.id,
        alarms,
        ...(cause && { seq: cause.seq, text: cutText(cause.text, 200), kinds: ['phrase'] }),
      },
      raisedAt: cause ? cause.sentAt : (thread.waitingSince ?? thread.lastMessageAt),
    });
  }
}

async function convertUnreviewedForms({ query }) {
  const forms =
    await query(`SELECT a.id, a.studioId, patientId, answers, submittedAt, title, questions
    FROM assignments a JOIN template_versions v ON v.templateId = a.templateId AND v.version = a.templateVersion
    WHERE needsReview = 1 AND state = 'submitted'`);
  for (const form of forms) {
    const { title, id: sourceId, submittedAt: raisedAt } = form;
    const lines = noteLines(JSON.parse(form.questions), JSON.parse(form.answers));
    // A form that was corrected to normal answers was still waiting for its review.
    const concern = concernOfForm(title, lines) ?? {
      level: 'review',
      detail: { title, lines: [], lineCount: 0 },
    };
    await addConcern(query, form, { ...concern, source: 'answer', sourceId, raisedAt });
  }
}

async function showOnThreads({ query }) {
  const concerns = (await query('SELECT * FROM concerns')).map(row => ({
    ...row,
    level: CONCERN_LEVELS[row.priority],
    detail: JSON.parse(row.detail),
  }));
  for (const [patientId, own] of Object.entries(groupBy(concerns, 'patientId'))) {
    const [thread] = await query('SELECT * FROM consultations WHERE patientId = ?', [patientId]);
    if (!thread) continue;
    const { isUrgent, concerns: shown } = threadViewOf(own);
    await query('UPDATE consultations SET isUrgent = ?, concerns = ?, inboxKey = ? WHERE id = ?', [
      Number(isUrgent),
      JSON.stringify(shown),
      inboxKey({ ...thread, isUrgent }),
      thread.id,
    ]);
  }
}

/** A form that has yet to open to its patient follows its template's newest version. */
async function updateUnopenedForms({ query }) {
  for (const studio of await query('SELECT id, timeZone FROM studios')) {
    await query(
      `UPDATE assignments SET templateVersion = (SELECT version FROM templates WHERE templates.id = templateId)
      WHERE studioId = ? AND state = 'pending' AND opensOn > ?`,
      [studio.id, DateTime.now().setZone(studio.timeZone).toISODate()],
    );
  }
}

export async function up(schema) {
  await createConcerns(schema);
  await schema.addColumn('consultations', 'concerns', nullable(json()));
  for (const change of [
    convertUrgentThreads,
    convertUnreviewedForms,
    showOnThreads,
    updateUnopenedForms,
  ]) {
    await schema.changeData(change);
  }
  await schema.removeIndex('assignments', 'assignments_review');
  await schema.removeColumn('assignments', 'needsReview');
}
