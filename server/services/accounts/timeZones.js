// The time zones to pick from. They come from the server, as a phone's JavaScript cannot list them.
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { IANAZone } from 'luxon';

// Intl lists these under names that the cities have given up.
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

// Intl names these zones after their country alone, and people also search by city.
const CITIES = {
  'Asia/Bangkok': '曼谷',
  'Asia/Dubai': '迪拜',
  'Asia/Kolkata': 'Delhi Mumbai 新德里 孟买',
  'Asia/Kuala_Lumpur': '吉隆坡',
  'Asia/Seoul': '首尔',
  'Asia/Shanghai': 'Beijing 北京时间 上海',
  'Asia/Taipei': '台北',
  'Asia/Tokyo': '东京',
  'Europe/Berlin': '柏林',
  'Europe/London': '伦敦',
  'Europe/Paris': '巴黎',
  'Europe/Rome': '罗马',
};

const ZONES_PER_TURN = 5;

const nameIn = (language, timeZone, timeZoneName) =>
  new Intl.DateTimeFormat(language, { timeZone, timeZoneName })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

const namesOf = (timeZone, style) => ({
  en: nameIn('en', timeZone, style),
  zh: nameIn('zh', timeZone, style),
});

/** What people call a zone, as `{en, zh}`. */
export const labelOfZone = memoize(id => namesOf(id, id === 'UTC' ? 'long' : 'longGeneric'));

function describe(id) {
  const places = namesOf(id, 'shortGeneric');
  return {
    id,
    label: labelOfZone(id),
    keywords: [places.en, places.zh, CITIES[id]].filter(Boolean).join(' '),
    zone: IANAZone.create(id),
  };
}

const describeAll = once(async () => {
  const ids = uniq([...Intl.supportedValuesOf('timeZone').map(id => RENAMED[id] ?? id), 'UTC']);
  const zones = [];
  for (const slice of chunk(ids, ZONES_PER_TURN)) {
    zones.push(...slice.map(describe));
    await nextTurn();
  }
  return zones;
});

/** From west to east. */
export async function listTimeZones({ runtime }) {
  const items = (await describeAll()).map(({ zone, ...described }) => ({
    ...described,
    utcOffsetMinutes: zone.offset(runtime.clock()),
  }));
  return { items: sortBy(items, ['utcOffsetMinutes', 'id']), nextCursor: null };
}
