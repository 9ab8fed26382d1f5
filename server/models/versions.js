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
} from './core/columns.js';

export default {
  // The history of a record or of a patient's details. What was never edited has no rows.
  versions: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    // The record or the patient.
    targetId: id(),
    // Counts from 1, in order of arrival.
    number: integer(),
    // created, edited or overtaken.
    kind: string(9),
    byId: nullable(id()),
    byName: nullable(string(80)),
    at: instant(),
    // The fields that its writer set.
    changes: json(),
    // The whole of it afterwards. For an overtaken edit, that is what stood in its place.
    content: json(),
    overtakenByName: nullable(string(80)),
    // An overtaken edit that its writer has not dismissed.
    awaitsWriter: flag(),
  },
};
