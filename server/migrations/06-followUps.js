import {
  childOf,
  date,
  flag,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
} from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable(
    'templates',
    {
      id: key(),
      studioId: id(),
      version: integer(),
      retiredAt: nullable(instant()),
      createdAt: instant(),
    },
    { indexes: [['studioId', 'createdAt', 'id']] },
  );
  await createTable('template_versions', {
    templateId: key(childOf('templates')),
    version: key(integer()),
    studioId: id(),
    title: string(100),
    questions: json(),
    createdAt: instant(),
  });
  await createTable(
    'assignments',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      templateId: id(),
      templateVersion: integer(),
      seriesId: id(),
      dueDate: date(),
      opensOn: date(),
      recurrenceDays: nullable(integer()),
      state: string(9),
      answers: nullable(json()),
      submittedAt: nullable(instant()),
      submittedByName: nullable(string(50)),
      archivedRecordId: nullable(id()),
      needsReview: flag(),
      remindedAt: nullable(instant()),
      createdAt: instant(),
    },
    {
      indexes: [
        ['patientId', 'dueDate', 'id'],
        ['studioId', 'state', 'dueDate', 'id'],
        ['studioId', 'dueDate', 'id'],
      ],
    },
  );
}
