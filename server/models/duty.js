import { date, flag, id, integer, json, key, nullable } from './core/columns.js';

export default {
  // Without a row, a studio has the DEFAULT_ROSTER of rules/duty.js.
  dutyRosters: {
    studioId: key(),
    isEscalationOn: flag(),
    escalationMinutes: integer(),
    periods: json(),
    changes: json(),
  },
  absences: {
    userId: key(),
    studioId: id(),
    // The last day away. After it the row means nothing.
    lastDay: date(),
    // Null once the colleague who covered has been removed.
    coverId: nullable(id()),
  },
};
