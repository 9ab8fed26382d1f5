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

export default {
  templates: {
    id: key(),
    studioId: id(),
    version: integer(),
    // The starter form that it was copied from, such as "ablation zh".
    starter: nullable(string(30)),
    retiredAt: nullable(instant()),
    createdAt: instant(),
  },
  // Never changed, so that an assignment keeps the questions as they were sent.
  templateVersions: {
    templateId: key(childOf('templates')),
    version: key(integer()),
    studioId: id(),
    title: string(100),
    questions: json(),
    createdAt: instant(),
  },
  plans: {
    id: key(),
    studioId: id(),
    title: string(100),
    startLabel: string(40),
    steps: json(),
    retiredAt: nullable(instant()),
    createdAt: instant(),
  },
  assignments: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    templateId: id(),
    templateVersion: integer(),
    // A series is one form for one patient: sent once, recurring, or as steps of a plan.
    seriesId: id(),
    // Its place in the series, which holds however the dates are moved.
    ordinal: withDefault(integer(), 0),
    planId: nullable(id()),
    // Shared by what was scheduled together for the patient: a series, or all of a plan's.
    scheduleId: id(),
    dueDate: date(),
    opensOn: date(),
    recurrenceDays: nullable(integer()),
    endsOn: nullable(date()),
    state: withDefault(string(9), 'pending'),
    // It has been overdue, and so has had its successor.
    wasMissed: flag(),
    // Missed, and nothing in its series has been answered, skipped or moved since.
    isChased: flag(),
    // The last automatic notice, as counted in services/followUps/reminders.js.
    noticeStage: withDefault(integer(), 0),
    remindedAt: nullable(instant()),
    answers: nullable(json()),
    // How often the answers have been corrected.
    revision: withDefault(integer(), 0),
    submittedAt: nullable(instant()),
    // The member who filled it in; null when the patient did.
    submittedByName: nullable(string(50)),
    archivedRecordId: nullable(id()),
    // What its worklist row says: the last attempt at contact.
    headline: nullable(json()),
    // Why it was cancelled: skipped, stopped, archived or voided.
    endedAs: nullable(string(8)),
    createdAt: instant(),
  },
  // What members did about an assignment.
  assignmentEvents: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    assignmentId: id(),
    seriesId: id(),
    kind: string(12),
    byId: id(),
    byName: string(50),
    note: nullable(text()),
    detail: nullable(json()),
    createdAt: instant(),
  },
  // A form or plan that follows an audience.
  enrolmentRules: {
    id: key(),
    studioId: id(),
    audience: json(),
    templateId: nullable(id()),
    planId: nullable(id()),
    recurrenceDays: nullable(integer()),
    endsOn: nullable(date()),
    daysToAnswer: nullable(integer()),
    createdAt: instant(),
  },
  // Whom a rule has dealt with, so that a series which staff stopped is not started again.
  enrolments: {
    patientId: key(childOf('patients')),
    ruleId: key(childOf('enrolment_rules')),
    studioId: id(),
  },
  awaitedDates: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    planId: id(),
    ruleId: nullable(id()),
    createdAt: instant(),
  },
  // What services/followUps/backlog.js has accepted and not yet done.
  backlogSlices: {
    studioId: key(),
    id: key(),
    work: string(30),
    patientIds: json(),
    detail: json(),
  },
  // Derived by services/followUps/worklistEntries.js.
  worklistEntries: {
    studioId: key(),
    list: key(string(12)),
    since: key(string(24)),
    // An assignment's, or the patient's where nothing is scheduled.
    id: key(),
    patientId: childOf('patients'),
    missedCount: nullable(integer()),
  },
};
