// Finders for the audit trail, which must not name someone whose request changed nothing.
import { STANDING } from '../../services/common/retraction.js';
import { foundAfter, foundBy } from './audit.js';

/** Nobody, if the edit was a repeat or lost in every field. */
export const PATIENT_IF_EDITED = foundAfter((_scope, _input, { result }) =>
  result.changedFields.length > 0 ? [result.patientId ?? result.id] : [],
);

export const ownerIfStanding = table =>
  foundBy((scope, { id }) => scope[table].distinct('patientId', { id, ...STANDING }));
