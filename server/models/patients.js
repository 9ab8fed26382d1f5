import {
  date,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  withDefault,
} from './core/columns.js';

export default {
  patients: {
    id: key(),
    studioId: id(),
    name: string(80),
    // The name in pinyin, so that Chinese names sort as in a phone book.
    sortName: string(80),
    sex: string(5),
    birthDate: date(),
    phone: string(21),
    idNumber: nullable(string(30)),
    chadsVasc: nullable(integer()),
    linkedPatientUserId: nullable(id()),
    inviteCode: string(6),
    status: withDefault(string(8), 'active'),
    // When each field was last edited.
    fieldTimes: withDefault(json(), {}),
    createdAt: instant(),
    updatedAt: instant(),
  },
  patientCounts: {
    studioId: key(),
    active: withDefault(integer(), 0),
    archived: withDefault(integer(), 0),
  },
  patientSearchKeys: { studioId: key(), searchKey: key(string(32)), patientId: key() },
  tags: { id: key(), studioId: id(), name: string(20), nameKey: string(400), color: string(7) },
  diagnoses: {
    id: key(),
    studioId: id(),
    label: string(100),
    labelKey: string(100),
    conceptId: nullable(string(50)),
    source: nullable(string(20)),
  },
  patientTags: { patientId: key(), tagId: key(), studioId: id() },
  patientDiagnoses: { patientId: key(), diagnosisId: key(), studioId: id() },
};
