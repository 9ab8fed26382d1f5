import { STANDING } from '../../services/common/retraction.js';
import { foundBy } from './audit.js';

/** The audit trail's finder for a retraction. A repeat changes nothing, and so names no file. */
export const ownerIfStanding = table =>
  foundBy((scope, { id }) => scope[table].distinct('patientId', { id, ...STANDING }));
