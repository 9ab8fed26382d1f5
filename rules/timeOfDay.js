// A time on the clock (HH:mm). Which moment it names is for the server to work out.
import { matchKey } from './text.js';

const CLOCK =
  /^(?<before>上午|早上|下午|晚上)?(?:(?<hour>\d{1,2})(?:[:.。点时](?:(?<minute>\d{2})分?|(?<half>半))|(?<onTheHour>[点时]))?|(?<packed>\d{3,4}))(?<after>am|pm)?$/;
const AFTERNOON = ['下午', '晚上', 'pm'];

/** Reads 9:30, 0930, 9点半, 下午3点 and 3 pm. A bare 9 is null: it could be either half of the day. */
export function parseTime(typed) {
  const parts = CLOCK.exec(matchKey(typed))?.groups;
  if (!parts || (parts.before && parts.after)) return null;
  const period = parts.before ?? parts.after;
  const minutes = parts.packed?.slice(-2) ?? parts.minute ?? (parts.half && '30');
  if (!minutes && !period && !parts.onTheHour) return null;
  let hour = Number(parts.packed?.slice(0, -2) ?? parts.hour);
  if (period) {
    const isAfternoon = AFTERNOON.includes(period);
    // 晚上12点 and 上午12点 mean different hours to different people.
    const isUnclear = hour === 12 && parts.before && period !== '下午';
    if (isUnclear || (isAfternoon ? hour === 0 : hour > 12)) return null;
    if (hour <= 12) hour = (hour % 12) + (isAfternoon ? 12 : 0);
  }
  if (hour > 23 || minutes > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
}
