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
  text,
} from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable(
    'images',
    {
      id: key(),
      studioId: id(),
      uploaderId: id(),
      ownerPatientId: nullable(childOf('patients')),
      isShared: flag(),
      createdAt: instant(),
    },
    { indexes: [['ownerPatientId']] },
  );
  await createTable(
    'records',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      authorId: nullable(id()),
      authorName: nullable(string(80)),
      date: date(),
      type: string(20),
      rhythm: nullable(string(5)),
      symptoms: text(),
      medications: text(),
      attachmentUrl: nullable(string(50)),
      title: nullable(string(100)),
      body: nullable(text()),
      origin: nullable(json()),
      fieldTimes: json(),
      createdAt: instant(),
    },
    { indexes: [['patientId', 'date', 'createdAt', 'id']] },
  );
  await createTable(
    'readings',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      kind: string(4),
      systolic: nullable(integer()),
      diastolic: nullable(integer()),
      pulse: nullable(integer()),
      spo2: nullable(integer()),
      measuredAt: instant(),
      source: string(7),
      flagged: flag(),
      assignmentId: nullable(id()),
    },
    { indexes: [['patientId', 'kind', 'measuredAt', 'id']] },
  );
}
