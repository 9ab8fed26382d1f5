// The duty roster and the settings of escalation.
import { randomUUID } from 'node:crypto';
import reject from 'lodash/reject.js';
import { DEFAULT_ROSTER, hasEnded, whoIsOnDuty } from '../../../rules/duty.js';
import { Refusal } from '../../../rules/errors/index.js';
import { MAX_SHIFTS } from '../../../rules/schemas/duty.js';
import { listTeam } from './team.js';

function wallClock(scope) {
  const now = scope.localTime();
  return { date: now.toISODate(), weekday: now.weekday, time: now.toISOTime().slice(0, 5) };
}

export async function getRoster(scope) {
  const columns = Object.keys(DEFAULT_ROSTER).join();
  return (await scope.dutyRosters.findOne({}, { columns })) ?? DEFAULT_ROSTER;
}

export async function getDuty(scope) {
  const now = wallClock(scope);
  const roster = await getRoster(scope);
  const members = await listTeam(scope);
  const { ownerId } = await scope.unscoped.studios.get(scope.studioId);
  return {
    ...roster,
    changes: roster.changes.filter(change => !hasEnded(change, now)),
    members,
    onDuty: whoIsOnDuty({ ...roster, members, ownerId }, now),
    hasMailServer: Boolean(scope.runtime.settings.smtpUrl),
    hasGateway: Boolean(scope.runtime.settings.pushUrl),
  };
}

/** A concern shows who will be mailed next, and when, so it reloads with the duty. */
export const announceDuty = scope => scope.changed(['studio', 'duty', 'concerns']);

async function changeRoster(scope, changesTo) {
  const before = await getDuty(scope);
  const roster = { ...before, ...changesTo(before) };
  await scope.dutyRosters.destroy({});
  await scope.dutyRosters.create(roster);
  announceDuty(scope);
  return getDuty(scope);
}

export const updateEscalation = (scope, changes) => changeRoster(scope, () => changes);

/**
 * An edit gets a new id, so that one made from an outdated copy finds nothing to replace.
 * `originalId` stays the same through edits.
 */
async function addShift(scope, list, { id = randomUUID(), replaces, ...fields }) {
  await scope.members.requireAll([fields.userId], 'userId');
  const duty = await changeRoster(scope, ({ [list]: shifts }) => {
    if (!replaces) {
      if (shifts.length >= MAX_SHIFTS) throw new Refusal('too_many_shifts', { max: MAX_SHIFTS });
      return { [list]: [...shifts, { id, originalId: id, ...fields }] };
    }
    const index = shifts.findIndex(one => one.id === replaces);
    if (index < 0) throw new Refusal('shift_changed');
    return { [list]: shifts.with(index, { ...shifts[index], id, ...fields }) };
  });
  return duty[list].find(one => one.id === id);
}

export const addPeriod = (scope, period) => addShift(scope, 'periods', period);

export function addChange(scope, change) {
  if (hasEnded(change, wallClock(scope))) throw new Refusal('already_over', { field: 'toDate' });
  return addShift(scope, 'changes', change);
}

export async function deleteShift(scope, list, id) {
  await changeRoster(scope, ({ [list]: shifts }) => {
    if (!shifts.some(one => one.id === id)) throw new Refusal('not_found');
    return { [list]: reject(shifts, { id }) };
  });
}

export const deleteShiftsOf = (scope, userId) =>
  changeRoster(scope, ({ periods, changes }) => ({
    periods: reject(periods, { userId }),
    changes: reject(changes, { userId }),
  }));
