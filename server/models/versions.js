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
    // created, edited, overtaken, or the kind of a group's change.
    kind: string(9),
    byId: nullable(id()),
    byName: nullable(string(80)),
    at: instant(),
    // The fields that its writer set, or a group's {type, oldName, newName}.
    changes: json(),
    // The whole of it afterwards. For an overtaken edit, that is what stood in its place.
    content: json(),
    // What its tags and diagnoses were called then, by id, as {en, zh}.
    groupNames: json(),
    overtakenByName: nullable(string(80)),
    // An overtaken edit that its writer has not dismissed.
    awaitsWriter: flag(),
  },
  // What was done to a tag or diagnosis that patients had.
  groupChanges: {
    studioId: key(),
    // Counts from 1 in each studio.
    number: key(integer()),
    // renamed, merged or deleted.
    kind: string(9),
    // tag or diagnosis.
    type: string(9),
    groupId: id(),
    intoId: nullable(id()),
    oldName: json(),
    newName: nullable(json()),
    byId: id(),
    byName: string(80),
    at: instant(),
  },
  // Those patients, each until the change is stored among their versions.
  groupChangeMembers: {
    patientId: key(childOf('patients')),
    number: key(integer()),
    studioId: id(),
    // They already had the diagnosis that this one was merged into.
    hadBoth: flag(),
  },
};
