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
  withDefault,
} from './core/columns.js';

const link = {
  patientId: key(childOf('patients')),
  studioId: id(),
  patientStatus: string(8),
  patientSortName: string(80),
};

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
  // A keyed hash of each deleted patient's id.
  tombstones: { id: key(), studioId: id() },
  patientCopyParts: { studioId: key(), part: key(string(2)), version: string(8) },
  patientSearchKeys: {
    studioId: key(),
    searchKey: key(string(32)),
    patientId: key(childOf('patients')),
  },
  tags: { id: key(), studioId: id(), name: string(20), nameKey: string(400), color: string(7) },
  diagnoses: {
    id: key(),
    studioId: id(),
    label: string(100),
    labelKey: string(100),
    conceptId: nullable(string(50)),
    source: nullable(string(20)),
  },
  patientTags: { ...link, tagId: key(childOf('tags')) },
  patientDiagnoses: { ...link, diagnosisId: key(childOf('diagnoses')) },
};
