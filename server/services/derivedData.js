// What every write brings up to date before it commits, in this order. No service calls these:
// a table notes the rows that change (models/core/ChangeLog.js). See docs/architecture.md.
import { broadcastCounts } from './broadcasts/counts.js';
import { concernEvents, concernsOnThreads } from './concerns/threadView.js';
import { followUpsOfPatients } from './followUps/patientChanges.js';
import { worklistEntries, worklistEvents } from './followUps/worklistEntries.js';
import { copyVersions } from './patientCopy.js';
import { groupOrder } from './patients/groups.js';
import { searchKeys } from './patients/search.js';

export const DERIVATIONS = [
  followUpsOfPatients,
  worklistEntries,
  worklistEvents,
  concernsOnThreads,
  concernEvents,
  searchKeys,
  groupOrder,
  copyVersions,
  broadcastCounts,
];
