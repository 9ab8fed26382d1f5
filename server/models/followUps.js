import {
  date,
  flag,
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
  templates: {
    id: key(),
    studioId: id(),
    version: integer(),
    retiredAt: nullable(instant()),
    createdAt: instant(),
  },
  // Never changed, so that an assignment keeps the questions as they were sent.
  templateVersions: {
    templateId: key(),
    version: key(integer()),
    studioId: id(),
    title: string(100),
    questions: json(),
    createdAt: instant(),
  },
  assignments: {
    id: key(),
    studioId: id(),
    patientId: id(),
    templateId: id(),
    templateVersion: integer(),
    seriesId: id(),
    dueDate: date(),
    opensOn: date(),
    recurrenceDays: nullable(integer()),
    state: withDefault(string(9), 'pending'),
    answers: nullable(json()),
    submittedAt: nullable(instant()),
    // The member who filled it in; null when the patient did.
    submittedByName: nullable(string(50)),
    archivedRecordId: nullable(id()),
    needsReview: flag(),
    remindedAt: nullable(instant()),
    createdAt: instant(),
  },
};
