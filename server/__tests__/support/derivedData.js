// Works out afresh, from the rows that they come from, what the derived tables and columns should hold.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { COUNTS, tally } from '../../../rules/broadcasts/receipts.js';
import { CONCERN_LEVELS, threadViewOf } from '../../../rules/concerns.js';
import { inboxKey } from '../../../rules/threadState.js';
import { searchKeysOf, sortNameOf } from '../../services/patients/search.js';

function worklistOf({ patients, assignments }) {
  const entries = [];
  for (const forms of Object.values(groupBy(assignments, 'seriesId'))) {
    const { patientId } = forms[0];
    const missed = forms.filter(({ state, isChased }) => state === 'overdue' && isChased);
    const next = minBy(
      forms.filter(({ state }) => state === 'pending'),
      'ordinal',
    );
    if (next) entries.push(['dueSoon', next.dueDate, next.id, patientId, null]);
    if (missed.length > 0) {
      const since = minBy(missed, 'dueDate').dueDate;
      entries.push(['overdue', since, maxBy(missed, 'ordinal').id, patientId, missed.length]);
    }
  }
  for (const { id, status, createdAt } of patients) {
    if (status === 'active' && !entries.some(entry => entry[3] === id)) {
      entries.push(['unscheduled', createdAt, id, id, null]);
    }
  }
  return entries;
}

// Each gives [what is stored, what should be].
const COMPARISONS = {
  worklistEntries: rows => [
    rows.worklistEntries.map(row => [row.list, row.since, row.id, row.patientId, row.missedCount]),
    worklistOf(rows),
  ],
  searchKeys: ({ patientSearchKeys, patients }) => [
    patientSearchKeys.map(({ patientId, searchKey }) => ({ patientId, searchKey })),
    patients.flatMap(searchKeysOf),
  ],
  groupOrder({ patientTags, patientDiagnoses, patients }) {
    const links = [...patientTags, ...patientDiagnoses];
    const byId = keyBy(patients, 'id');
    return [
      links.map(link => [link.patientId, link.patientStatus, link.patientSortName]),
      links.map(({ patientId: id }) => [id, byId[id].status, sortNameOf(byId[id].name)]),
    ];
  },
  broadcastCounts: ({ broadcasts, receipts }) => [
    broadcasts.map(broadcast => pick(broadcast, 'id', ...COUNTS)),
    broadcasts.map(({ id }) => ({
      id,
      ...tally(receipts.filter(({ broadcastId }) => broadcastId === id).map(one => [one, 1])),
    })),
  ],
  threads({ consultations, messages }) {
    const lengths = countBy(messages, 'threadId');
    const lastOf = id =>
      maxBy(
        messages.filter(one => one.threadId === id && one.kind === 'message'),
        'seq',
      );
    return [
      consultations.map(one => [one.id, one.lastSeq, one.lastMessage?.seq, one.inboxKey]),
      consultations.map(one => [one.id, lengths[one.id] ?? 0, lastOf(one.id)?.seq, inboxKey(one)]),
    ];
  },
  concernsOnThreads({ consultations, concerns }) {
    const openOf = patientId =>
      concerns
        .filter(one => one.isOpen && one.patientId === patientId)
        .map(one => ({ ...one, level: CONCERN_LEVELS[one.priority] }));
    return [
      consultations.map(thread => pick(thread, 'id', 'isUrgent', 'alarms', 'concerns')),
      consultations.map(({ id, patientId }) => ({ id, ...threadViewOf(openOf(patientId)) })),
    ];
  },
  formsOfArchived({ assignments, patients }) {
    const { archived = [] } = groupBy(patients, 'status');
    const isOpen = ({ state }) => ['pending', 'overdue'].includes(state);
    return [
      assignments.filter(form => isOpen(form) && archived.some(({ id }) => id === form.patientId)),
      [],
    ];
  },
};

/** `tables` are a studio's, by name. Resolves with all of their rows. */
export async function expectDerivedDataRight(tables) {
  const rows = {};
  for (const [name, table] of Object.entries(tables)) rows[name] = await table.findAll({});
  for (const [name, compare] of Object.entries(COMPARISONS)) {
    const [stored, expected] = compare(rows).map(list => ({
      [name]: sortBy(list, JSON.stringify),
    }));
    expect(stored).toEqual(expected);
  }
  return rows;
}
