// Anything from or about a patient that needs a person. Concerns order the work; they are no triage.
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

/** The more pressing first. */
export const CONCERN_LEVELS = ['urgent', 'review'];

export const priorityOf = level => CONCERN_LEVELS.indexOf(level);

/** The more pressing of these levels, or null if there is none. */
export const highestLevel = levels => CONCERN_LEVELS.find(level => levels.includes(level)) ?? null;

const TOPICS = {
  // An urgent pulse must not hide behind a later urgent pressure.
  reading: ({ urgentVitals = [] }) =>
    uniq(urgentVitals.map(vital => vital.replace('diastolic', 'systolic'))),
  message: ({ kinds }) => kinds,
  answer: ({ title, lines }) => [title, map(lines, 'questionId')],
};

/** Equal for concerns that say the same thing again. */
export const repeatKeyOf = ({ level, source, detail }) =>
  JSON.stringify([level, source, TOPICS[source](detail)]);

/**
 * One patient's concerns with the repeats folded: urgent first, and then oldest. Each group has
 * the `detail` of its latest concern, whose id is the last of its `ids`.
 */
export function foldConcerns(concerns) {
  const ordered = sortBy(concerns, [({ level }) => priorityOf(level), 'raisedAt', 'id']);
  return Object.values(groupBy(ordered, repeatKeyOf)).map(repeats => {
    const { level, source, sourceId, detail } = repeats.at(-1);
    const since = repeats[0].raisedAt;
    return {
      level,
      source,
      sourceId,
      detail,
      since,
      count: repeats.length,
      ids: map(repeats, 'id'),
    };
  });
}

// Every inbox row would carry these, and none needs them.
const NOT_ON_THREAD = ['threadId', 'seq', 'kinds', 'alarms'];

/** What a thread shows of its patient's open concerns. */
export function threadViewOf(concerns) {
  const [first] = foldConcerns(concerns);
  if (!first) return { isUrgent: false, alarms: null, concerns: null };
  const { level, source, detail, since, count } = first;
  const alarms = uniq(sortBy(concerns, 'raisedAt', 'id').flatMap(one => one.detail.alarms ?? []));
  return {
    isUrgent: level === 'urgent',
    alarms: alarms.length > 0 ? alarms : null,
    concerns: {
      total: concerns.length,
      first: { level, source, detail: omit(detail, NOT_ON_THREAD), since, count },
    },
  };
}
