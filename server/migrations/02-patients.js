import {
  childOf,
  date,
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
    'patients',
    {
      id: key(),
      studioId: id(),
      name: string(80),
      sortName: string(80),
      sex: string(5),
      birthDate: date(),
      phone: string(21),
      idNumber: nullable(string(30)),
      chadsVasc: nullable(integer()),
      linkedPatientUserId: nullable(id()),
      inviteCode: string(6),
      status: string(8),
      fieldTimes: json(),
      createdAt: instant(),
      updatedAt: instant(),
    },
    {
      unique: [['inviteCode']],
      indexes: [
        ['studioId', 'status', 'sortName', 'id'],
        ['studioId', 'status', 'linkedPatientUserId', 'id'],
        ['studioId', 'id'],
        ['studioId', 'idNumber'],
        ['studioId', 'birthDate'],
      ],
    },
  );
  await createTable(
    'patient_search_keys',
    { studioId: key(), searchKey: key(string(32)), patientId: key(childOf('patients')) },
    { indexes: [['patientId', 'searchKey']] },
  );
  await createTable('patient_counts', {
    studioId: key(),
    groupKey: key(string(46)),
    reachable: integer(),
    unlinked: integer(),
    archived: integer(),
  });
  await createTable('patient_copy_parts', {
    studioId: key(),
    part: key(string(2)),
    version: string(8),
  });
  await createTable(
    'tags',
    { id: key(), studioId: id(), name: string(20), nameKey: string(400), color: string(7) },
    { unique: [['studioId', 'nameKey']] },
  );
  await createTable(
    'diagnoses',
    {
      id: key(),
      studioId: id(),
      label: string(100),
      labelKey: string(100),
      conceptId: nullable(string(50)),
      source: nullable(string(20)),
    },
    { unique: [['studioId', 'labelKey']] },
  );
  for (const [table, column, parent] of [
    ['patient_tags', 'tagId', 'tags'],
    ['patient_diagnoses', 'diagnosisId', 'diagnoses'],
  ]) {
    await createTable(
      table,
      {
        patientId: key(childOf('patients')),
        [column]: key(childOf(parent)),
        studioId: id(),
        patientStatus: string(8),
        patientSortName: string(80),
      },
      { indexes: [[column, 'patientStatus', 'patientSortName', 'patientId', 'studioId']] },
    );
  }
}
