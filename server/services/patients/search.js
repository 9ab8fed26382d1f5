// Finds patients by any part of the name, its pinyin or initials, or the end of the phone number.
// Each is stored as keys that a query must begin, so that a search is a range of an index.
import { pinyin } from 'pinyin-pro';
import { KEY_LENGTH, phoneKey, plain, searchPrefixes } from '../../../rules/patientSearch.js';
import { digitsOf } from '../../../rules/phone.js';
import { cutText, hasChinese } from '../../../rules/text.js';
import { perPatient } from '../common/perPatient.js';

const LAST_CHARACTER = '\u{10FFFF}';

const tails = parts => parts.map((_, start) => parts.slice(start).join(''));

// No query begins with a carriage return, so only namedAnyOf finds this key.
const wholeNameKey = name => cutText(`\r${plain(name)}`, KEY_LENGTH);

const syllablesOf = name =>
  (hasChinese(name)
    ? pinyin(name, {
        type: 'array',
        toneType: 'none',
        surname: 'head',
        v: true,
        nonZh: 'consecutive',
      })
    : name.split(' ')
  )
    .map(plain)
    .filter(Boolean);

export const sortNameOf = name => cutText(syllablesOf(name).join(' '), 80);

export function searchKeysOf({ id, name, phone }) {
  const syllables = syllablesOf(name);
  const keys = [
    ...tails([...plain(name)]),
    ...tails(syllables),
    syllables.map(([initial]) => initial).join(''),
    phoneKey(digitsOf(phone)),
  ];
  // No query holds a space, so what follows one only puts equal keys in order of name.
  const ordered = keys.map(key => cutText([key, ...syllables].join(' '), KEY_LENGTH).trimEnd());
  return [wholeNameKey(name), ...new Set(ordered)].map(searchKey => ({ patientId: id, searchKey }));
}

export const searchKeys = perPatient({ patients: ['name', 'phone'] }, async (scope, ids) => {
  const patients = await scope.patients.findAll({ id: ids }, { columns: 'id, name, phone' });
  await scope.patientSearchKeys.destroy({ patientId: ids });
  await scope.patientSearchKeys.createMany(patients.flatMap(searchKeysOf));
});

/** An SQL condition, with its params: the name is one of these, but for case, spaces and accents. */
export const namedAnyOf = names => ({
  condition: `patients.id IN (SELECT patientId FROM patient_search_keys
    WHERE studioId = :studioId AND searchKey IN (:nameKeys))`,
  params: { nameKeys: names.map(wholeNameKey) },
});

/** The keys that begin with a prefix: `within(column)` is the SQL condition that takes `params`. */
function keyRanges(prefixes) {
  return {
    within: (column, also = '') =>
      prefixes
        .map((_, index) => `(${also} ${column} BETWEEN :from${index} AND :to${index})`)
        .join(' OR '),
    params: Object.fromEntries(
      prefixes.flatMap((prefix, index) => [
        [`from${index}`, prefix],
        [`to${index}`, prefix + LAST_CHARACTER],
      ]),
    ),
  };
}

const IN_STUDIO = 'patient_search_keys.studioId = :studioId AND';

/** Digits could begin a name but hardly ever do, and SQLite walks only a lone range in order. */
async function prefixesInUse(scope, query) {
  const [name, phone] = searchPrefixes(query);
  if (!phone) return [name];
  const { within, params } = keyRanges([name]);
  const isInName = await scope.patientSearchKeys.findOne(
    {},
    { where: [within('searchKey')], params },
  );
  return isInName ? [name, phone] : [phone];
}

/**
 * A query on `patientSearchKeys`, joined to `patients`, that meets each match once, at its first
 * key. It walks the index in order, so a page costs the same however many patients match.
 */
export async function matchesInKeyOrder(scope, query) {
  const { within, params } = keyRanges(await prefixesInUse(scope, query));
  return {
    join: 'CROSS JOIN patients ON patients.id = patient_search_keys.patientId',
    where: [
      within('patient_search_keys.searchKey', IN_STUDIO),
      `NOT EXISTS (SELECT 1 FROM patient_search_keys AS earlier
        WHERE earlier.patientId = patient_search_keys.patientId
        AND earlier.searchKey < patient_search_keys.searchKey AND (${within('earlier.searchKey')}))`,
    ],
    params,
    orderBy: ['patient_search_keys.searchKey', 'patient_search_keys.patientId'],
  };
}

/** An SQL condition, with its params, on a column that holds a patient's id. */
export function matchingPatients(column, query) {
  const { within, params } = keyRanges(searchPrefixes(query));
  return {
    condition: `${column} IN (SELECT patientId FROM patient_search_keys WHERE ${within('searchKey', IN_STUDIO)})`,
    params,
  };
}
