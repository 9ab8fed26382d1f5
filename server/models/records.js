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
  withDefault,
} from './core/columns.js';

const retraction = {
  retractedAt: nullable(instant()),
  retractedByName: nullable(string(80)),
  retractionReason: nullable(text()),
};

export default {
  images: {
    id: key(),
    studioId: id(),
    uploaderId: id(),
    // The patient whose file holds it. A shared image is a notice's, and nobody's in particular.
    ownerPatientId: nullable(childOf('patients')),
    isShared: flag(),
    createdAt: instant(),
  },
  records: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    authorId: nullable(id()),
    authorName: nullable(string(80)),
    date: date(),
    type: string(20),
    rhythm: nullable(string(5)),
    symptoms: withDefault(text(), ''),
    medications: withDefault(text(), ''),
    attachmentUrl: nullable(string(50)),
    title: nullable(string(100)),
    body: nullable(text()),
    // What the record was filed from, such as {kind: 'followUp', assignmentId, lines}.
    origin: nullable(json()),
    fieldTimes: withDefault(json(), {}),
    createdAt: instant(),
    lastEditedAt: nullable(instant()),
    lastEditedByName: nullable(string(80)),
    ...retraction,
  },
  readings: {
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
    ...retraction,
  },
};
