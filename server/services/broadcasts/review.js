// What a sender is shown before a broadcast is sent or scheduled.
import intersection from 'lodash/intersection.js';
import pick from 'lodash/pick.js';
import { matchKey } from '../../../rules/text.js';
import { pageByReach } from '../audiences.js';
import { countAudience } from '../patients/counts.js';
import { snapshotIds, saveSnapshot, sentIds } from './audienceSnapshots.js';
import { groupNamesOf } from './groupNames.js';
import { countSelection, recipientIdsOf, recipientsOf, selectionFor } from './selection.js';
import { findSlot, placesLeft } from './slots.js';

const SAMPLED = ['name', 'sex', 'birthDate', 'phone'];
const REPEAT_DAYS = 7;
const REPEATS_COMPARED = 10;

/** A real recipient, the first by name, to show the notice as they will see it. */
async function sampleOf(scope, selection) {
  const query = { ...recipientsOf(selection), columns: SAMPLED.join(), orderBy: ['sortName'] };
  if (!selection.soleGroup) return scope.patients.findOne({}, query);
  const [first] = (await pageByReach(scope, selection, 'reachable', { limit: 1 })).items;
  return first ? pick(first, SAMPLED) : null;
}

export async function previewBroadcast(scope, input) {
  const selection = await selectionFor(scope, input);
  const { reachable, ...excluded } = await (input.audience
    ? countAudience(scope, input.audience)
    : countSelection(scope, selection));

  return {
    recipientCount: reachable,
    excluded,
    remainingToday: await placesLeft(scope, scope.today()),
    sample: await sampleOf(scope, selection),
  };
}

/** The latest broadcast of this text that went, or is to go, to any of these patients. */
async function findRepeat(scope, { id, text }, patientIds) {
  const candidates = await scope.broadcasts.findAll(
    { state: ['sent', 'scheduled'], textKey: matchKey(text) },
    {
      columns: 'id, state, senderName, listedAt',
      where: ['listedAt >= :since', id && 'id <> :id'],
      params: { id, since: scope.localTime().minus({ days: REPEAT_DAYS }).toUTC().toISO() },
      orderBy: ['listedAt'],
      descending: true,
      limit: REPEATS_COMPARED,
    },
  );
  for (const other of candidates) {
    const theirs = await (other.state === 'sent'
      ? sentIds(scope, other.id)
      : snapshotIds(scope, other.id, 'scheduled'));
    const sharedCount = intersection(theirs, patientIds).length;
    if (sharedCount > 0) return { ...other, sharedCount };
  }
  return null;
}

/**
 * Refuses whatever the send would, and changes no broadcast. `earlier` is the one that already
 * has this id: a scheduled one under edit, or a try whose answer was lost.
 */
export async function reviewBroadcast(scope, input) {
  const stored = input.id && (await scope.broadcasts.findOne({ id: input.id }));
  const earlier = stored ? pick(stored, ['id', 'state', 'text']) : null;
  if (earlier && earlier.state !== 'scheduled') return { earlier };

  const selection = await selectionFor(scope, input);
  const { sendDay, remaining } = await findSlot(scope, input);
  const patientIds = await recipientIdsOf(scope, selection);
  if (input.id) await scope.write(() => saveSnapshot(scope, input.id, 'reviewed', patientIds));
  return {
    earlier,
    recipientCount: patientIds.length,
    groupNames: input.audience && (await groupNamesOf(scope, input.audience)),
    sample: await sampleOf(scope, selection),
    sendDay,
    remaining,
    repeat: await findRepeat(scope, input, patientIds),
  };
}
